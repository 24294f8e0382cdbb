import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { FIRST_PAGE_SIZE } from '../../constants/limits.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { findQueryAmount } from '../../rules/queryAmount.rule';
import type { LastAmounts } from '../../services/recent.service';
import type { FoodListEntry } from '../../types/foodList.type';
import type { AmountRequest } from '../AmountPicker/AmountPicker';
import { CardSegment } from '../CardSegment';
import { FavoriteResult } from './FavoriteResult';
import { FoodResult } from './FoodResult';

interface ResultListProps {
  /** The query that `entries` answer. */
  query: string;
  entries: FoodListEntry[] | undefined;
  lastAmounts: LastAmounts | undefined;
  header: ReactElement;
  emptyState: ReactElement | null;
  onAdded: () => void;
  onPickAmount: (request: AmountRequest) => void;
  onEndReached: () => void;
}

export const ResultList = memo(function ResultList(props: ResultListProps) {
  const { query, entries, lastAmounts, header, emptyState, onAdded, onPickAmount, onEndReached } =
    props;
  const { getUnitNames } = useFormatter();
  const listRef = useRef<FlatList<FoodListEntry>>(null);
  const scrollOffsetRef = useRef(0);
  const rowCount = entries?.length ?? 0;

  useEffect(() => {
    if (scrollOffsetRef.current > 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);

  function renderEntry({ item: entry, index }: { item: FoodListEntry; index: number }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
        {entry.kind === 'food' ? (
          <FoodResult
            food={entry.food}
            lastAmount={lastAmounts?.[entry.key]}
            queryAmount={findQueryAmount(query, entry.food, getUnitNames)}
            onAdded={onAdded}
            onPickAmount={onPickAmount}
          />
        ) : (
          <FavoriteResult favorite={entry.favorite} onAdded={onAdded} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlatList
      ref={listRef}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      data={entries}
      initialNumToRender={FIRST_PAGE_SIZE}
      // Rows hold no state, so a keystroke reuses their views instead of mounting new ones.
      keyExtractor={(_entry, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      renderItem={renderEntry}
      windowSize={5}
      onEndReached={onEndReached}
      // The first page just fills the screen, and must not load the second while the user types.
      onEndReachedThreshold={rowCount > FIRST_PAGE_SIZE ? 1 : 0.05}
      onScroll={event => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { findQueryAmount } from '../../rules/queryAmount.rule';
import type { FoodListEntry, SearchScope } from '../../types/foodList.type';
import { AmountPicker, type AmountRequest } from '../AmountPicker/AmountPicker';
import { CardSegment } from '../CardSegment';
import { QueryFallback } from '../QueryFallback';
import { FavoriteResult } from './FavoriteResult';
import { FoodResult } from './FoodResult';
import { NoResults } from './NoResults';

interface ResultListProps {
  header: ReactElement;
  query: string;
  scope: SearchScope;
  /** Called when the user has finished with a row and may type the next query. */
  onAdded: () => void;
  onSearchAll: () => void;
}

export function ResultList({ header, query, scope, onAdded, onSearchAll }: ResultListProps) {
  const { getUnitNames } = useFormatter();
  const listRef = useRef<FlatList<FoodListEntry>>(null);
  const search = useFoodSearch(query, scope);
  const { entries, answeredQuery, lastAmounts } = search;
  const picker = useSheet<AmountRequest>();
  const { open: openPicker } = picker;

  const pickAmount = useCallback(
    (request: AmountRequest) => {
      Keyboard.dismiss();
      openPicker(request);
    },
    [openPicker],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [answeredQuery]);

  function renderEntry({ item: entry, index }: { item: FoodListEntry; index: number }) {
    return (
      <CardSegment isFirst={index === 0} isLast={entry === entries?.at(-1)}>
        {entry.kind === 'food' ? (
          <FoodResult
            food={entry.food}
            lastAmount={lastAmounts?.[entry.key]}
            queryAmount={findQueryAmount(answeredQuery, entry.food, getUnitNames)}
            onAdded={onAdded}
            onPickAmount={pickAmount}
          />
        ) : (
          <FavoriteResult favorite={entry.favorite} onAdded={onAdded} />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        ListEmptyComponent={
          entries ? (
            <NoResults query={answeredQuery} scope={scope} onSearchAll={onSearchAll} />
          ) : (
            <QueryFallback query={search} />
          )
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        data={entries}
        initialNumToRender={7}
        keyExtractor={entry => entry.key}
        keyboardShouldPersistTaps="handled"
        renderItem={renderEntry}
        windowSize={3}
        onEndReached={search.loadNextPage}
        onEndReachedThreshold={0.5}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      <AmountPicker sheet={picker} onHidden={onAdded} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

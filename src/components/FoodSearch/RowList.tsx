import { range } from 'es-toolkit';
import {
  createContext,
  memo,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { FIRST_PAGE_SIZE } from '../../constants/limits.constant';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { RowFrame } from './RowFrame';

export const EntryRowsContext = createContext<EntryRowProps[]>([]);

export interface RowListHandle {
  scrollToTop: () => void;
}

export interface RowListProps {
  ref: Ref<RowListHandle>;
  rowCount: number;
  header: ReactElement;
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

/** The virtualized list of `EntryRowsContext`. New content in the same rows does not render it. */
export const RowList = memo(function RowList({
  ref,
  rowCount,
  header,
  emptyState,
  onEndReached,
}: RowListProps) {
  const flatListRef = useRef<FlatList<number>>(null);
  const scrollOffsetRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      if (scrollOffsetRef.current > 0) {
        flatListRef.current?.scrollToOffset({ offset: 0, animated: false });
      }
    },
  }));

  return (
    <FlatList
      ref={flatListRef}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      data={range(rowCount)}
      initialNumToRender={FIRST_PAGE_SIZE}
      keyExtractor={String}
      keyboardShouldPersistTaps="handled"
      renderItem={({ index }) => (
        <RowFrame isFirst={index === 0} isLast={index === rowCount - 1}>
          <IndexedRow index={index} />
        </RowFrame>
      )}
      windowSize={5}
      onEndReached={onEndReached}
      // The first page just fills the screen, and must not load the second while the user types.
      onEndReachedThreshold={rowCount > FIRST_PAGE_SIZE ? 1 : 0.05}
      onScroll={event => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

function IndexedRow({ index }: { index: number }) {
  const row = useContext(EntryRowsContext)[index];
  return row ? <EntryRow {...row} /> : null;
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

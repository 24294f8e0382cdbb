import { memo, useEffect, useRef } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { findQueryAmount } from '../../rules/queryAmount.rule';
import type { LastAmounts } from '../../services/recent.service';
import type { FoodListEntry } from '../../types/foodList.type';
import type { AmountRequest } from '../AmountPicker/AmountPicker';
import type { EntryRowProps } from './EntryRow';
import { EntryRowsContext, RowList, type RowListHandle, type RowListProps } from './RowList';

interface ResultListProps extends Omit<RowListProps, 'ref' | 'rowCount'> {
  /** The query that `entries` answer. */
  query: string;
  entries: FoodListEntry[] | undefined;
  lastAmounts: LastAmounts | undefined;
  onAdded: () => void;
  onPickAmount: (request: AmountRequest) => void;
}

/** The rows read their content from a context, so a keystroke reuses the list and its views. */
export const ResultList = memo(function ResultList(props: ResultListProps) {
  const { query, entries = [], lastAmounts, onAdded, onPickAmount, ...listProps } = props;
  const { getUnitNames } = useFormatter();
  const listRef = useRef<RowListHandle>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const rows = entries.map((entry, index): EntryRowProps => ({
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
    lastAmount: lastAmounts?.[entry.key],
    queryAmount:
      entry.kind === 'food' ? findQueryAmount(query, entry.food, getUnitNames) : undefined,
    onAdded,
    onPickAmount,
  }));

  return (
    <EntryRowsContext value={rows}>
      <RowList ref={listRef} rowCount={rows.length} {...listProps} />
    </EntryRowsContext>
  );
});

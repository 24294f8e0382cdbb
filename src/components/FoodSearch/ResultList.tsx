import { memo, useEffect, useMemo, useRef } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { findQueryAmount } from '../../rules/queryAmount.rule';
import type { LastAmounts } from '../../services/recent.service';
import type { FoodListEntry } from '../../types/foodList.type';
import type { AmountRequest } from '../AmountPicker/AmountPicker';
import type { EntryRowProps } from './EntryRow';
import { EntryRowsContext, RowList, type RowListHandle, type RowListProps } from './RowList';

/** While the user types, the keyboard covers any further rows. They update a frame later. */
const URGENT_ROW_COUNT = 6;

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
  const { query, entries, lastAmounts, onAdded, onPickAmount, ...listProps } = props;
  const { getUnitNames } = useFormatter();
  const listRef = useRef<RowListHandle>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const latestRows = useMemo(
    () =>
      (entries ?? []).map((entry): EntryRowProps => ({
        entry,
        lastAmount: lastAmounts?.[entry.key],
        queryAmount:
          entry.kind === 'food' ? findQueryAmount(query, entry.food, getUnitNames) : undefined,
        onAdded,
        onPickAmount,
      })),
    [entries, getUnitNames, lastAmounts, onAdded, onPickAmount, query],
  );
  const paintedRows = useValueAfterPaint(latestRows);
  const rows = latestRows.map((row, index) =>
    index < URGENT_ROW_COUNT ? row : (paintedRows[index] ?? row),
  );

  return (
    <EntryRowsContext value={rows}>
      <RowList ref={listRef} rowCount={rows.length} {...listProps} />
    </EntryRowsContext>
  );
});

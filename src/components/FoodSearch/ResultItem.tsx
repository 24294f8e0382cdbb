import { isEqual } from 'es-toolkit';
import { createContext, memo, useContext, useDeferredValue } from 'react';
import type { FoodListEntry } from '../../types/foodList.type';
import { CardSegment } from '../CardSegment';
import { FavoriteResult } from './FavoriteResult';
import { FoodResult, type FoodResultProps } from './FoodResult';

/** While the user types, the keyboard covers any further rows. They update at low priority. */
const URGENT_ROW_COUNT = 6;

export interface EntryRowProps extends Omit<FoodResultProps, 'food'> {
  entry: FoodListEntry;
  isFirst: boolean;
  isLast: boolean;
}

export const EntryRowsContext = createContext<EntryRowProps[]>([]);

/** The row at `index` of `EntryRowsContext`. */
export function ResultItem({ index }: { index: number }) {
  const currentRow = useContext(EntryRowsContext)[index];
  const deferredRow = useDeferredValue(currentRow);
  const row = index < URGENT_ROW_COUNT ? currentRow : deferredRow;
  return row ? <EntryRow {...row} /> : null;
}

/** Each search decodes its foods again, so an unchanged row is recognized by value. */
const EntryRow = memo(function EntryRow({ entry, isFirst, isLast, ...props }: EntryRowProps) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {entry.kind === 'food' ? (
        <FoodResult food={entry.food} {...props} />
      ) : (
        <FavoriteResult favorite={entry.favorite} onAdded={props.onAdded} />
      )}
    </CardSegment>
  );
}, isEqual);

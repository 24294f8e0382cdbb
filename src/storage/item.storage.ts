import { memoize, uniq } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import type { Food, Unit } from '../types/food.type';
import type { MealItem } from '../types/meal.type';
import { CorruptionError, parseJsonColumn } from './corruption.storage';

/**
 * A meal's items are always read and written together, so they are one JSON column. Each item
 * points to an immutable row of `food_snapshots`, which all items with the same food values share.
 */
interface StoredItem {
  id: string;
  snapshotId: number;
  quantity: number;
  unit: Unit;
}

interface SnapshotRow {
  id: number;
  food: string;
}

export type WithItems<Owner, Items> = Omit<Owner, 'items'> & { items: Items };

/** Stores the food snapshots of `owners`, and returns them with `items` as JSON. */
export async function encodeItems<Owner extends { items: MealItem[] }>(
  sql: SqlExecutor,
  owners: Owner[],
): Promise<WithItems<Owner, string>[]> {
  const serializeFood = memoize((food: Food) => JSON.stringify(food));
  const foods = uniq(owners.flatMap(owner => owner.items.map(item => serializeFood(item.food))));
  const parameters = [JSON.stringify(foods)];
  await sql.execute(
    'INSERT OR IGNORE INTO food_snapshots (food) SELECT value FROM json_each(?)',
    parameters,
  );
  const rows = await sql.execute<SnapshotRow>(
    'SELECT id, food FROM food_snapshots WHERE food IN (SELECT value FROM json_each(?))',
    parameters,
  );
  const snapshotIds = new Map(rows.map(row => [row.food, row.id]));
  const encodeItem = ({ id, food, amount }: MealItem): StoredItem => ({
    id,
    snapshotId: getSnapshotEntry(snapshotIds, serializeFood(food), id),
    quantity: amount.quantity,
    unit: amount.unit,
  });
  return owners.map(owner => ({ ...owner, items: JSON.stringify(owner.items.map(encodeItem)) }));
}

/** The inverse of `encodeItems`. Items with the same snapshot share one `Food` object. */
export async function decodeItems<Row extends { items: string }>(
  sql: SqlExecutor,
  rows: Row[],
): Promise<WithItems<Row, MealItem[]>[]> {
  if (rows.length === 0) {
    return [];
  }
  const owners = rows.map(row => ({
    row,
    items: parseJsonColumn<StoredItem[]>('items', row.items),
  }));
  const snapshotIds = uniq(owners.flatMap(({ items }) => items.map(item => item.snapshotId)));
  const snapshots = await sql.execute<SnapshotRow>(
    'SELECT id, food FROM food_snapshots WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(snapshotIds)],
  );
  const foods = new Map(snapshots.map(({ id, food }) => [id, parseJsonColumn<Food>('food', food)]));
  const decodeItem = ({ id, snapshotId, quantity, unit }: StoredItem): MealItem => ({
    id,
    food: getSnapshotEntry(foods, snapshotId, id),
    amount: { quantity, unit },
  });
  return owners.map(({ row, items }) => ({ ...row, items: items.map(decodeItem) }));
}

function getSnapshotEntry<Key, Value>(entries: Map<Key, Value>, key: Key, itemId: string): Value {
  const value = entries.get(key);
  if (value === undefined) {
    throw new CorruptionError(`food_snapshots has no row for item id "${itemId}"`);
  }
  return value;
}

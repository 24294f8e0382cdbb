import type { SqlExecutor } from '../platform/database.interface';
import { getFoodKey } from '../rules/food.rule';
import type { Amount, FoodRef } from '../types/food.type';
import type { Recent } from '../types/meal.type';
import { parseJsonColumn } from './corruption.storage';
import { defineTable } from './table.storage';

interface RecentRow {
  foodKey: string;
  foodKind: FoodRef['kind'];
  foodId: string;
  amount: string;
  usedAt: string;
}

const table = defineTable<RecentRow>('recents', [
  'foodKey',
  'foodKind',
  'foodId',
  'amount',
  'usedAt',
]);

function decodeRow({ foodKind, foodId, amount, usedAt }: RecentRow): Recent {
  return {
    foodRef: { kind: foodKind, id: foodId },
    amount: parseJsonColumn<Amount>('amount', amount),
    usedAt,
  };
}

function encodeRow({ foodRef, amount, usedAt }: Recent): RecentRow {
  return {
    foodKey: getFoodKey(foodRef),
    foodKind: foodRef.kind,
    foodId: foodRef.id,
    amount: JSON.stringify(amount),
    usedAt,
  };
}

/** Returns all recents, most recently used first. */
export async function selectRecents(sql: SqlExecutor): Promise<Recent[]> {
  const rows = await table.selectRows(sql, 'ORDER BY used_at DESC, food_key');
  return rows.map(decodeRow);
}

export async function findRecents(sql: SqlExecutor, refs: FoodRef[]): Promise<Recent[]> {
  const rows = await table.findRows(sql, refs.map(getFoodKey));
  return rows.map(decodeRow);
}

export function upsertRecents(sql: SqlExecutor, recents: Recent[]): Promise<void> {
  return table.upsertRows(sql, recents.map(encodeRow));
}

export function deleteRecents(sql: SqlExecutor, refs: FoodRef[]): Promise<void> {
  return table.deleteRows(sql, refs.map(getFoodKey));
}

import type { SqlExecutor } from '../platform/database.interface';
import type { DateKey, DateRange } from '../types/date.type';
import type { Meal } from '../types/meal.type';
import { decodeItems, encodeItems, type WithItems } from './item.storage';
import { defineTable } from './table.storage';

export const ALL_DATES: DateRange = { start: '0000-01-01', end: '9999-12-31' };

const table = defineTable<WithItems<Meal, string>>('meals', [
  'id',
  'date',
  'minuteOfDay',
  'period',
  'name',
  'items',
  'sourceSavedMealId',
  'servings',
  'createdAt',
  'updatedAt',
]);

export async function selectMealsInRange(sql: SqlExecutor, range: DateRange): Promise<Meal[]> {
  const clauses = 'WHERE date BETWEEN ? AND ? ORDER BY date, created_at';
  return decodeItems(sql, await table.selectRows(sql, clauses, [range.start, range.end]));
}

/** Returns the last `limit` meals up to `lastDate`, oldest first. */
export async function selectLatestMeals(
  sql: SqlExecutor,
  lastDate: DateKey,
  limit: number,
): Promise<Meal[]> {
  const clauses = 'WHERE date <= ? ORDER BY date DESC, created_at DESC LIMIT ?';
  const rows = await table.selectRows(sql, clauses, [lastDate, limit]);
  return decodeItems(sql, rows.reverse());
}

/** Returns each date that has a meal, oldest first. */
export async function selectLoggedDates(sql: SqlExecutor): Promise<DateKey[]> {
  const rows = await sql.execute<{ date: DateKey }>(
    'SELECT DISTINCT date FROM meals ORDER BY date',
  );
  return rows.map(row => row.date);
}

export async function findMeal(sql: SqlExecutor, id: string): Promise<Meal | undefined> {
  const [meal] = await decodeItems(sql, await table.findRows(sql, [id]));
  return meal;
}

export async function upsertMeals(sql: SqlExecutor, meals: Meal[]): Promise<void> {
  await table.upsertRows(sql, await encodeItems(sql, meals));
}

export const deleteMeals = table.deleteRows;

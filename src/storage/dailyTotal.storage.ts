import type { SqlExecutor } from '../platform/database.interface';
import type { DateKey } from '../types/date.type';
import type { DailyTotal } from '../types/insights.type';
import type { Meal } from '../types/meal.type';
import { decodeItems } from './item.storage';
import { defineTable } from './table.storage';

/**
 * `daily_totals` caches each logged day's grams, so that streaks do not decode the whole diary.
 * Any write to a meal deletes its day's row. It holds no user data.
 */
const table = defineTable<DailyTotal>('daily_totals', ['date', 'protein', 'fiber']);

/** Returns the meals of up to `dayLimit` days that have no cached total. */
export async function selectUncachedMeals(
  sql: SqlExecutor,
  dayLimit: number,
): Promise<Pick<Meal, 'date' | 'items'>[]> {
  const rows = await sql.execute<{ date: DateKey; items: string }>(
    `SELECT date, items FROM meals
     WHERE date IN (SELECT DISTINCT date FROM meals EXCEPT SELECT date FROM daily_totals LIMIT ?)`,
    [dayLimit],
  );
  return decodeItems(sql, rows);
}

/** Returns the cached totals up to `lastDate`, oldest first. */
export async function selectDailyTotals(
  sql: SqlExecutor,
  lastDate: DateKey,
): Promise<DailyTotal[]> {
  // One JSON value crosses the driver faster than thousands of rows.
  const [row] = await sql.execute<{ totals: string }>(
    `SELECT json_group_array(
       json_object('date', date, 'protein', protein, 'fiber', fiber) ORDER BY date
     ) AS totals
     FROM daily_totals WHERE date <= ?`,
    [lastDate],
  );
  return JSON.parse(row?.totals ?? '[]') as DailyTotal[];
}

export const upsertDailyTotals = table.upsertRows;

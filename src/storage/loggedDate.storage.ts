import type { SqlExecutor } from '../platform/database.interface';
import type { DateKey } from '../types/date.type';

/** Returns each date that has a meal, oldest first. */
export async function selectLoggedDates(sql: SqlExecutor): Promise<DateKey[]> {
  const rows = await sql.execute<{ date: DateKey }>(
    'SELECT DISTINCT date FROM meals ORDER BY date',
  );
  return rows.map(row => row.date);
}

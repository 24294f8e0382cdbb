import type { SqlExecutor } from '../platform/database.interface';
import { getItemNutrients, listUnits } from '../rules/amount.rule';
import type { DateKey } from '../types/date.type';
import type { Food } from '../types/food.type';
import type { DailyTotal } from '../types/insights.type';

/** Returns each date that has a meal, oldest first. */
export async function selectLoggedDates(sql: SqlExecutor): Promise<DateKey[]> {
  const rows = await sql.execute<{ date: DateKey }>(
    'SELECT DISTINCT date FROM meals ORDER BY date',
  );
  return rows.map(row => row.date);
}

/**
 * Returns the known grams of every logged day up to `lastDate`, oldest first, without loading any
 * meal. `getItemNutrients` gives the grams in one unit of each food, and SQLite adds them up. Like
 * `sumNutrients`, SUM skips unknown values and is unknown only if all of them are.
 */
export async function selectDailyTotals(
  sql: SqlExecutor,
  lastDate: DateKey,
): Promise<DailyTotal[]> {
  return sql.execute<DailyTotal>(
    `WITH unit_values (snapshot_id, unit, protein, fiber) AS MATERIALIZED (
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
     )
     SELECT date,
       SUM((item.value ->> '$.quantity') * unit_values.protein) AS protein,
       SUM((item.value ->> '$.quantity') * unit_values.fiber) AS fiber
     FROM meals
     CROSS JOIN json_each(meals.items) AS item
     CROSS JOIN unit_values
       ON snapshot_id = item.value ->> '$.snapshotId' AND unit = item.value ->> '$.unit'
     WHERE date <= ?
     GROUP BY date
     ORDER BY date`,
    [JSON.stringify(await selectUnitValues(sql)), lastDate],
  );
}

async function selectUnitValues(sql: SqlExecutor) {
  const snapshots = await sql.execute<{ id: number; food: string }>(
    'SELECT id, food FROM food_snapshots',
  );
  return snapshots.flatMap(snapshot => {
    const food = JSON.parse(snapshot.food) as Food;
    return listUnits(food).map(unit => {
      const { protein, fiber } = getItemNutrients({ food, amount: { quantity: 1, unit } });
      return [snapshot.id, unit, protein, fiber];
    });
  });
}

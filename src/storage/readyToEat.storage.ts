import type { SqlExecutor } from '../platform/database.interface';

/** Returns the `readyToEat` flag of each everyday food among `ids`. Table records have none. */
export async function selectReadyToEatFlags(
  catalog: SqlExecutor,
  ids: string[],
): Promise<Map<string, boolean>> {
  const rows = await catalog.execute<{ id: string; is_ready_to_eat: number }>(
    `SELECT food.id, everyday_food.is_ready_to_eat
     FROM json_each(?) AS requested
     CROSS JOIN food ON food.id = requested.value
     CROSS JOIN everyday_food USING (food_number)`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, row.is_ready_to_eat === 1]));
}

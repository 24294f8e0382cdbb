import type { SqlExecutor } from '../platform/database.interface';
import type { Food } from '../types/food.type';

export interface FoodRow {
  /** A serialized `Food`. */
  data: string;
}

export interface FoodKeyRow {
  id: string;
  foodNumber: number;
  /** `null` for a table record that is not an everyday food. */
  rank: number | null;
}

export function parseFoodRow(row: FoodRow): Food {
  return JSON.parse(row.data);
}

/** Returns the foods in the order of `ids`, without those that the catalog lacks. */
export function selectFoodsByIds(catalog: SqlExecutor, ids: string[]): Promise<Food[]> {
  return selectFoods(catalog, 'id', ids);
}

export function selectFoodsByNumbers(catalog: SqlExecutor, foodNumbers: number[]): Promise<Food[]> {
  return selectFoods(catalog, 'food_number', foodNumbers);
}

export function selectFoodKeys(catalog: SqlExecutor, ids: string[]) {
  return catalog.execute<FoodKeyRow>(
    `SELECT id, food_number AS foodNumber, rank FROM food LEFT JOIN everyday_food USING (food_number)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export async function selectReadyToEatFoods(catalog: SqlExecutor, maxRank: number) {
  const rows = await catalog.execute<FoodRow & { rank: number }>(
    `SELECT data, rank FROM everyday_food CROSS JOIN food USING (food_number)
     WHERE is_ready_to_eat AND rank <= ? ORDER BY rank, food_number`,
    [maxRank],
  );
  return rows.map(row => ({ food: parseFoodRow(row), rank: row.rank }));
}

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

async function selectFoods(
  catalog: SqlExecutor,
  column: 'id' | 'food_number',
  values: string[] | number[],
): Promise<Food[]> {
  const rows = await catalog.execute<FoodRow>(
    `SELECT data FROM json_each(?) AS requested CROSS JOIN food ON food.${column} = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(values)],
  );
  return rows.map(parseFoodRow);
}

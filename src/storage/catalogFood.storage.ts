import type { SqlExecutor } from '../platform/database.interface';
import type { BaseUnit, Food, FoodGroup, PortionUnit, SourceTable, Unit } from '../types/food.type';

export const FOOD_COLUMNS = `
  food.id, food.source, food.food_group, food.base_unit, food.protein, food.fiber, food.kcal,
  food.is_fiber_lower_bound, food.names, food.portions, food.default_quantity, food.default_unit`;

export interface FoodRow {
  id: string;
  source: SourceTable;
  food_group: FoodGroup;
  base_unit: BaseUnit;
  protein: number | null;
  fiber: number | null;
  kcal: number | null;
  is_fiber_lower_bound: number;
  /** JSON: an object of names by language. */
  names: string;
  /** JSON: an array of `[unit, size]`. */
  portions: string;
  default_quantity: number;
  default_unit: Unit;
}

export function parseFoodRow(row: FoodRow): Food {
  const portions: [PortionUnit, number][] = JSON.parse(row.portions);
  return {
    ref: { kind: 'catalog', id: row.id },
    names: JSON.parse(row.names),
    source: row.source,
    group: row.food_group,
    baseUnit: row.base_unit,
    nutrients: {
      protein: row.protein,
      fiber: row.fiber,
      kcal: row.kcal,
      lowerBounds: row.is_fiber_lower_bound ? ['fiber'] : [],
    },
    portions: portions.map(([unit, size]) => ({ unit, size })),
    defaultAmount: { quantity: row.default_quantity, unit: row.default_unit },
  };
}

export async function selectFoodsByIds(catalog: SqlExecutor, ids: string[]): Promise<Food[]> {
  const rows = await catalog.execute<FoodRow>(
    `SELECT ${FOOD_COLUMNS}
     FROM json_each(?) AS requested CROSS JOIN food ON food.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseFoodRow);
}

export async function selectReadyToEatFoods(catalog: SqlExecutor) {
  const rows = await catalog.execute<FoodRow & { rank: number }>(
    `SELECT ${FOOD_COLUMNS}, everyday_food.rank
     FROM everyday_food CROSS JOIN food USING (food_number)
     WHERE everyday_food.is_ready_to_eat
     ORDER BY everyday_food.rank, food_number`,
  );
  return rows.map(row => ({ food: parseFoodRow(row), rank: row.rank }));
}

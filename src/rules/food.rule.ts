import type { Food, FoodAmount, FoodRef } from '../types/food.type';
import { hasUnit } from './amount.rule';

/** Foods by `getFoodKey`. */
export type FoodIndex = Map<string, Food>;

export function getFoodKey({ kind, id }: FoodRef): string {
  return `${kind}:${id}`;
}

export function indexFoods(foods: Food[]): FoodIndex {
  return new Map(foods.map(food => [getFoodKey(food.ref), food]));
}

export function listFoodIds(refs: FoodRef[], kind: FoodRef['kind']): string[] {
  return refs.filter(ref => ref.kind === kind).map(ref => ref.id);
}

/**
 * Replaces an item's snapshot with the current version of its food. The snapshot stays if the
 * food was deleted or no longer has the item's unit.
 */
export function refreshItem<Item extends FoodAmount>(item: Item, currentFoods: FoodIndex): Item {
  const food = currentFoods.get(getFoodKey(item.food.ref));
  return food && hasUnit(food, item.amount.unit) ? { ...item, food } : item;
}

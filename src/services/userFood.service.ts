import { isEqual, uniq } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { indexFoods, listFoodIds, refreshItem } from '../rules/food.rule';
import { convertLabelToFood } from '../rules/labelFood.rule';
import { convertBatchToFood } from '../rules/savedMeal.rule';
import { findLabelFoods } from '../storage/labelFood.storage';
import { findSavedMeals, selectSavedMeals, upsertSavedMeals } from '../storage/savedMeal.storage';
import type { Food, FoodAmount, FoodRef } from '../types/food.type';
import type { SavedMeal } from '../types/savedMeal.type';

// Logged meals keep their snapshots. Whatever is about to be logged takes the current values of
// the user's label foods and batches, through the functions here.

/** Returns the label foods and batches among `refs` that still exist. */
export async function findUserFoods(sql: SqlExecutor, refs: FoodRef[]): Promise<Food[]> {
  const batches = await findSavedMeals(sql, uniq(listFoodIds(refs, 'recipe')));
  const labelIds = uniq(listFoodIds([...refs, ...listItemRefs(batches)], 'label'));
  const labelFoods = (await findLabelFoods(sql, labelIds)).map(convertLabelToFood);
  return [...labelFoods, ...applyUserFoods(batches, labelFoods).map(convertBatchToFood)];
}

export async function refreshItems(sql: SqlExecutor, items: FoodAmount[]): Promise<FoodAmount[]> {
  const userFoods = indexFoods(await findUserFoods(sql, listItemRefs([{ items }])));
  return items.map(item => refreshItem(item, userFoods));
}

export async function refreshSavedMeals(
  sql: SqlExecutor,
  savedMeals: SavedMeal[],
): Promise<SavedMeal[]> {
  return applyUserFoods(savedMeals, await findUserFoods(sql, listItemRefs(savedMeals)));
}

/**
 * Stores the current values of a food in the saved meals that use it. Call it before deleting the
 * food, or those meals would fall back to the values from before its last edit.
 */
export async function pinUserFood(sql: SqlExecutor, ref: FoodRef): Promise<void> {
  const savedMeals = await selectSavedMeals(sql);
  const dependents = savedMeals.filter(({ items }) =>
    items.some(item => isEqual(item.food.ref, ref)),
  );
  await upsertSavedMeals(sql, await refreshSavedMeals(sql, dependents));
}

function listItemRefs(owners: { items: FoodAmount[] }[]): FoodRef[] {
  return owners.flatMap(({ items }) => items.map(item => item.food.ref));
}

/** A batch inside a batch keeps its snapshot, so that recipes cannot form a cycle. */
function applyUserFoods(savedMeals: SavedMeal[], userFoods: Food[]): SavedMeal[] {
  const foodsByMealKind = {
    favorite: indexFoods(userFoods),
    batch: indexFoods(userFoods.filter(food => food.ref.kind === 'label')),
  };
  return savedMeals.map(savedMeal => ({
    ...savedMeal,
    items: savedMeal.items.map(item => refreshItem(item, foodsByMealKind[savedMeal.kind])),
  }));
}

import { uniqBy } from 'es-toolkit';
import type { Food } from '../types/food.type';
import type { CatalogMatches, FoodListEntry, SearchScope } from '../types/foodList.type';
import type { LabelFood } from '../types/labelFood.type';
import type { SavedMeal } from '../types/savedMeal.type';
import { getFoodKey } from './food.rule';
import { convertLabelToFood } from './labelFood.rule';
import { convertBatchToFood } from './savedMeal.rule';
import { filterByName } from './search.rule';

export type UserEntries = Record<Exclude<SearchScope, 'all'>, FoodListEntry[]>;

export function createUserEntries(
  recentFoods: Food[],
  savedMeals: SavedMeal[],
  labelFoods: LabelFood[],
): UserEntries {
  return {
    recent: recentFoods.map(createFoodEntry),
    saved: savedMeals.map(createSavedMealEntry),
    label: labelFoods.map(convertLabelToFood).map(createFoodEntry),
  };
}

/** Lists the user's recent and own foods before the catalog's. A blank query lists recents. */
export function listEntries(
  scope: SearchScope,
  userEntries: UserEntries,
  matches: CatalogMatches,
): FoodListEntry[] {
  if (matches.query === '') {
    return userEntries[scope === 'all' ? 'recent' : scope];
  }
  const matchingEntries: UserEntries = {
    recent: filterRecents(userEntries.recent, matches),
    saved: filterByName(userEntries.saved, matches.query, getUserEntryName),
    label: filterByName(userEntries.label, matches.query, getUserEntryName),
  };
  if (scope !== 'all') {
    return matchingEntries[scope];
  }
  const { recent, label, saved } = matchingEntries;
  const entries = [...recent, ...label, ...saved, ...matches.foods.map(createFoodEntry)];
  return uniqBy(entries, entry => entry.key);
}

function filterRecents(recents: FoodListEntry[], matches: CatalogMatches): FoodListEntry[] {
  const catalogKeys = matches.recentIds.map(id => getFoodKey({ kind: 'catalog', id }));
  const ownRecents = recents.filter(
    entry => entry.kind === 'food' && entry.food.ref.kind !== 'catalog',
  );
  return [
    ...catalogKeys.flatMap(key => recents.filter(entry => entry.key === key)),
    ...filterByName(ownRecents, matches.query, getUserEntryName),
  ];
}

function createFoodEntry(food: Food): FoodListEntry {
  return { kind: 'food', key: getFoodKey(food.ref), food };
}

function createSavedMealEntry(savedMeal: SavedMeal): FoodListEntry {
  return savedMeal.kind === 'batch'
    ? createFoodEntry(convertBatchToFood(savedMeal))
    : { kind: 'favorite', key: `favorite:${savedMeal.id}`, favorite: savedMeal };
}

function getUserEntryName(entry: FoodListEntry): string {
  return entry.kind === 'food' ? entry.food.names.en : entry.favorite.name;
}

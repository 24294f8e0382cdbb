import type { Food } from './food.type';
import type { SavedMeal } from './savedMeal.type';

export type SearchScope = 'all' | 'recent' | 'saved' | 'label';

/** A row of Food Search. */
export type FoodListEntry =
  | { kind: 'food'; key: string; food: Food }
  | { kind: 'favorite'; key: string; favorite: SavedMeal };

export interface CatalogMatches {
  query: string;
  /** The number of rows that was requested. */
  limit: number;
  foods: Food[];
  /** The ids of the user's recent catalog foods that match, best first. */
  recentIds: string[];
}

import type { SAVED_MEAL_KINDS } from '../constants/meal.constant';
import type { Timestamps } from './date.type';
import type { MealItem } from './meal.type';

export type SavedMealKind = (typeof SAVED_MEAL_KINDS)[number];

export interface SavedMeal extends Timestamps {
  id: string;
  kind: SavedMealKind;
  name: string;
  items: MealItem[];
  /** How many portions `items` make. Always 1 for a favorite. */
  portions: number;
  folderId: string | null;
  tags: string[];
  coverFileName: string | null;
}

export interface Folder {
  id: string;
  name: string;
  updatedAt: string;
}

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

/** What a saved meal's menu changes without opening the editor. */
export type SavedMealChanges = Partial<
  Pick<SavedMeal, 'name' | 'folderId' | 'tags' | 'coverFileName'>
>;

/** The typed fields of the saved-meal editor. */
export type SavedMealField = 'name' | 'portions';

/** One list of the Saved tab. */
export type SavedSection = SavedMealKind | 'label';

export interface SavedFilter {
  query: string;
  folderId: string | null;
  tag: string | null;
}

/** What deleting a folder removed, so that it can be undone. */
export interface RemovedFolder {
  folder: Folder;
  savedMealIds: string[];
}

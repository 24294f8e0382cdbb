import type { Meal } from './meal.type';
import type { SavedMeal } from './savedMeal.type';

export interface MealDraft {
  kind: 'meal';
  record: Meal;
  isNew: boolean;
}

interface SavedMealDraft {
  kind: 'savedMeal';
  record: SavedMeal;
  isNew: boolean;
}

/** A record being edited. It has its final id from the start, so saving twice writes one row. */
export type Draft = MealDraft | SavedMealDraft;

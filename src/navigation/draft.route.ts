import type { Draft } from '../types/draft.type';

/** The screen that lists the items of each kind of draft. */
export const EDITOR_SCREENS = {
  meal: 'MealBuilder',
  savedMeal: 'SavedMealEditor',
} as const satisfies Record<Draft['kind'], string>;

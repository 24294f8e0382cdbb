import type { DateKey } from './date.type';
import type { GoalNutrient } from './nutrient.type';

/** Grams a day. A source is the id of a citation, or `null` for a goal set by hand. */
export interface Goals {
  protein: number;
  fiber: number;
  proteinSource: string | null;
  fiberSource: string | null;
}

export interface DatedGoals extends Goals {
  effectiveFrom: DateKey;
  updatedAt: string;
}

/** `Goals`, with each figure as it was typed. */
export type GoalForm = Omit<Goals, GoalNutrient> & Record<GoalNutrient, string>;

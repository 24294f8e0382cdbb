import type { Goals } from './goal.type';
import type { GoalNutrient } from './nutrient.type';

/** `Goals`, with each figure as it was typed. */
export type GoalForm = Omit<Goals, GoalNutrient> & Record<GoalNutrient, string>;

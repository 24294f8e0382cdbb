import type { GOAL_NUTRIENTS, NUTRIENTS } from '../constants/food.constant';

export type Nutrient = (typeof NUTRIENTS)[number];

export type GoalNutrient = (typeof GOAL_NUTRIENTS)[number];

/** Protein and fiber in grams, energy in kcal. `null` is unknown and never counts as zero. */
export interface Nutrients {
  protein: number | null;
  fiber: number | null;
  kcal: number | null;
  /** The nutrients whose true value may be higher than the given one, in `NUTRIENTS` order. */
  lowerBounds: Nutrient[];
}

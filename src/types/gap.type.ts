import type { Amount, Food, FoodAmount } from './food.type';
import type { Goals } from './goal.type';
import type { GoalNutrient, Nutrients } from './nutrient.type';

export type GapOrigin = 'recent' | 'label' | 'everyday';

export interface RankedFood {
  food: Food;
  rank: number;
}

/** An amount of a food that a person would eat at once. */
export interface GapPortion {
  amount: Amount;
  /** `amount` as a multiple of the food's usual amount. */
  multiplier: number;
  nutrients: Nutrients;
}

/** A portion qualifies if it provides `minGrams` to `maxGrams` of `nutrient`. */
export interface PortionCriteria {
  nutrient: GoalNutrient;
  minGrams: number;
  maxGrams: number;
  /** The multiples of a food's usual amount to try. */
  multipliers: number[];
}

export interface GapCandidate {
  food: Food;
  origin: GapOrigin;
  /** The catalog's everyday rank, where 1 is a staple. It is 0 for recents and label foods. */
  rank: number;
  /** Lazy, because most foods are ruled out by their nutrients alone. */
  getUsualAmounts: () => Amount[];
}

/** The grams of a nutrient that are missing from its goal. */
export interface GapTarget {
  nutrient: GoalNutrient;
  grams: number;
}

export interface GapSuggestion extends FoodAmount {
  origin: GapOrigin;
  nutrients: Nutrients;
  reachesGoal: boolean;
}

export interface OpenGap {
  status: 'open';
  /** Rounded as on Today. It is an upper bound if the day's total includes an unknown. */
  remainingGrams: number;
  /** The portions that provide 80–150% of the gap. */
  matches: GapSuggestion[];
  /** The nearest smaller portions, listed when there are too few matches. */
  partialMatches: GapSuggestion[];
}

export interface ClosedGap {
  status: 'reached' | 'almostReached';
}

export type Gap = OpenGap | ClosedGap;

export interface DayGaps {
  totals: Nutrients;
  goals: Goals;
  gaps: Record<GoalNutrient, Gap>;
}

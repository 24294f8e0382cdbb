import type { Nutrient, Nutrients } from '../types/nutrient.type';
import { isGoalMet } from './goal.rule';
import { FLOAT_TOLERANCE, isLowerBound } from './nutrient.rule';

export interface RoundingOptions {
  /** Pass the goal wherever the value is a day's total or an average. */
  goal?: number;
  /** Defaults to 1 for grams and 0 for kcal. */
  fractionDigits?: 0 | 1;
}

/** Rounds for display. A lower bound is never rounded up, and a missed goal never reads as met. */
export function roundNutrient(
  nutrients: Nutrients,
  nutrient: Nutrient,
  { goal, fractionDigits = nutrient === 'kcal' ? 0 : 1 }: RoundingOptions = {},
): number | null {
  const value = nutrients[nutrient];
  if (value === null) {
    return null;
  }
  const scale = 10 ** fractionDigits;
  const scaledValue = (value + FLOAT_TOLERANCE) * scale;
  const nearest = Math.round(scaledValue) / scale;
  const wouldReadAsMet = goal !== undefined && nearest >= goal && !isGoalMet(value, goal);
  return isLowerBound(nutrients, nutrient) || wouldReadAsMet
    ? Math.floor(scaledValue) / scale
    : nearest;
}

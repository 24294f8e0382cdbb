import { GOAL_RANGES } from '../constants/limits.constant';
import type { DateKey } from '../types/date.type';
import type { DatedGoals } from '../types/goal.type';
import type { GoalNutrient } from '../types/nutrient.type';
import { FLOAT_TOLERANCE } from './nutrient.rule';

interface NutrientGoal {
  nutrient: GoalNutrient;
  grams: number;
}

export function isGoalMet(total: number | null, goal: number): boolean {
  return total !== null && total + FLOAT_TOLERANCE >= goal;
}

/** Returns a value from 0 to 1, which is 1 only when the goal is met. */
export function getGoalProgress(total: number | null, goal: number): number {
  return isGoalMet(total, goal) ? 1 : (total ?? 0) / goal;
}

/** `history` is sorted by `effectiveFrom`. Its first entry also covers all earlier days. */
export function findGoalsForDate(history: DatedGoals[], date: DateKey): DatedGoals | null {
  return history.filter(goals => goals.effectiveFrom <= date).at(-1) ?? history[0] ?? null;
}

export function isInGoalRange({ nutrient, grams }: NutrientGoal): boolean {
  const { min, max } = GOAL_RANGES[nutrient];
  return grams >= min && grams <= max;
}

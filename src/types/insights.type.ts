import type { DateKey, DateRange } from './date.type';
import type { Goals } from './goal.type';
import type { GoalNutrient, Nutrients } from './nutrient.type';
import type { DaysSummary, FoodTally, MealTally } from './summary.type';

export type TrendInterval = 'day' | 'week';

export interface TrendPoint {
  range: DateRange;
  summary: DaysSummary;
}

export interface Trend {
  range: DateRange;
  summary: DaysSummary;
  interval: TrendInterval;
  points: TrendPoint[];
  /** The goals in force on each day of `range`. */
  dailyGoals: (Goals | null)[];
}

export interface Insights {
  trend: Trend;
  rankings: Record<GoalNutrient, { foods: FoodTally[]; meals: MealTally[] }>;
}

/** A logged day's known grams. */
export interface DailyTotal extends Pick<Nutrients, GoalNutrient> {
  date: DateKey;
}

/** Lengths in days. */
export interface Streaks {
  current: number;
  best: number;
}

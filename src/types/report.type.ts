import type { DateKey, DateRange } from './date.type';
import type { FoodSource } from './food.type';
import type { Trend } from './insights.type';
import type { Day } from './meal.type';
import type { GoalNutrient } from './nutrient.type';
import type { FoodTally, MealTally } from './summary.type';

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

/** Consecutive days with the same goals, in grams. */
export type GoalPeriod = DateRange & Record<GoalNutrient, number>;

/** One logged day, or a run of unlogged days, for which `day` is `null`. */
export interface ReportRow extends DateRange {
  day: Day | null;
}

export interface Report extends Pick<Trend, 'range' | 'summary' | 'interval' | 'points'> {
  createdOn: DateKey;
  goalPeriods: GoalPeriod[];
  rows: ReportRow[];
  foods: FoodTally[];
  meals: MealTally[];
  sources: FoodSource[];
}

import type { Food } from './food.type';
import type { Meal, MealItem } from './meal.type';
import type { GoalNutrient, Nutrients } from './nutrient.type';

export interface DaysSummary {
  dayCount: number;
  loggedDayCount: number;
  /** Daily averages over the logged days. Each is unknown if no day is logged. */
  averages: Nutrients;
  /** What `averages` compare with: the mean goal of the logged days, if they have goals. */
  averageGoals: Partial<Record<GoalNutrient, number>>;
  /** The number of days that met the goal in force on that day. */
  metDayCounts: Record<GoalNutrient | 'both', number>;
  /** The number of logged days whose protein or fiber is unknown or a lower bound. */
  incompleteDayCount: number;
}

/** Every time that one food was logged. */
export interface FoodTally {
  key: string;
  /** The latest snapshot. */
  food: Food;
  items: MealItem[];
  count: number;
  totals: Nutrients;
}

/** Every time that one meal was logged. */
export interface MealTally {
  key: string;
  /** The latest occurrence. */
  meal: Meal;
  count: number;
  totals: Nutrients;
}

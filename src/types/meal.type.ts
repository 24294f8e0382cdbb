import type { MEAL_PERIODS } from '../constants/meal.constant';
import type { DateKey, Timestamps } from './date.type';
import type { Amount, FoodAmount, FoodRef } from './food.type';
import type { Goals } from './goal.type';
import type { Nutrients } from './nutrient.type';

export type MealPeriod = (typeof MEAL_PERIODS)[number];

/** `food` is a snapshot from the time of logging, so later edits to the food do not affect it. */
export interface MealItem extends FoodAmount {
  id: string;
}

export interface Meal extends Timestamps {
  id: string;
  date: DateKey;
  /** The local time of logging, or `null` for a meal that was logged on another day. */
  minuteOfDay: number | null;
  period: MealPeriod;
  /** `null` shows the name of `period` in the current language. */
  name: string | null;
  items: MealItem[];
  sourceSavedMealId: string | null;
  /** A label only: `items` already hold the final amounts. */
  servings: number;
}

export type MealTitle = Pick<Meal, 'name' | 'period'>;

export interface Day {
  date: DateKey;
  meals: Meal[];
  totals: Nutrients;
  /** The goals in force on `date`. */
  goals: Goals | null;
}

export interface Recent {
  foodRef: FoodRef;
  amount: Amount;
  usedAt: string;
}

/** What a one-tap log wrote, so that it can be undone. */
export interface LogReceipt {
  meal: Meal;
  addedItems: MealItem[];
  previousRecents: Recent[];
}

export type LogAgainSuggestion =
  | { kind: 'food'; key: string; foodAmount: FoodAmount }
  | { kind: 'favorite'; key: string; savedMealId: string; name: string }
  | { kind: 'meal'; key: string; meal: Meal };

import { maxBy } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { getMinuteOfDay, toDateKey } from '../helpers/date.helper';
import type { DateKey } from '../types/date.type';
import type { FoodAmount, FoodGroup } from '../types/food.type';
import type { InputError } from '../types/input.type';
import type { Meal, MealItem, MealPeriod } from '../types/meal.type';
import { getItemNutrients, validateAmount } from './amount.rule';

const JOIN_WINDOW_MS = 30 * 60_000;

const PERIOD_HOURS: [period: MealPeriod, startHour: number, endHour: number][] = [
  ['breakfast', 4, 11],
  ['lunch', 11, 15],
  ['dinner', 17.5, 22.5],
];

const TYPICAL_HOURS: Record<MealPeriod, number> = {
  breakfast: 8,
  lunch: 13,
  snack: 16,
  dinner: 19,
};

function getMealPeriod(minuteOfDay: number): MealPeriod {
  const hour = minuteOfDay / 60;
  return PERIOD_HOURS.find(([, start, end]) => hour >= start && hour < end)?.[0] ?? 'snack';
}

/** Returns the meal's time, or the typical time of its period if it has none. */
export function getMealMinute(meal: Meal): number {
  return meal.minuteOfDay ?? TYPICAL_HOURS[meal.period] * 60;
}

export function createMeal(date: DateKey, now: Date): Meal {
  const minuteOfDay = getMinuteOfDay(now);
  return {
    id: createId(),
    date,
    minuteOfDay: date === toDateKey(now) ? minuteOfDay : null,
    period: getMealPeriod(minuteOfDay),
    name: null,
    items: [],
    sourceSavedMealId: null,
    servings: 1,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Makes new items from `foodAmounts`, with each quantity multiplied by `factor`. */
export function createItems(foodAmounts: FoodAmount[], factor = 1): MealItem[] {
  return foodAmounts.map(({ food, amount }) => ({
    id: createId(),
    food,
    amount: { quantity: amount.quantity * factor, unit: amount.unit },
  }));
}

/** Returns the newest of `meals` that was logged in the 30 minutes before `now`. */
export function findJoinableMeal(meals: Meal[], now: Date): Meal | undefined {
  const candidates = meals.filter(meal => {
    const ageMs = now.getTime() - Date.parse(meal.createdAt);
    return ageMs >= 0 && ageMs <= JOIN_WINDOW_MS;
  });
  return maxBy(candidates, meal => Date.parse(meal.createdAt));
}

/** Returns the group of the item that contributes most protein and fiber. */
export function getDominantGroup(items: FoodAmount[]): FoodGroup {
  const dominantItem = maxBy(items, item => {
    const { protein, fiber } = getItemNutrients(item);
    return (protein ?? 0) + (fiber ?? 0);
  });
  return dominantItem?.food.group ?? 'other';
}

export function validateItems(items: FoodAmount[]): InputError | null {
  if (items.length === 0) {
    return { code: 'noItems' };
  }
  return items.map(validateAmount).find(error => error !== null) ?? null;
}

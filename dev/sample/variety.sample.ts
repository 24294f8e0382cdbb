import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import type { SqlExecutor } from '../../src/platform/database.interface';
import { createItems, createMeal } from '../../src/rules/meal.rule';
import { listReadyToEatFoods } from '../../src/services/catalog.service';
import type { Food } from '../../src/types/food.type';
import type { Meal, MealItem } from '../../src/types/meal.type';
import { pickBySeed } from './random.sample';

const FOOD_COUNT = 600;
const AMOUNT_FACTORS = [0.5, 1, 1, 1.5, 2];
const REPLACED_ITEM_COUNT = 2;
const EXTRA_MEAL_INTERVAL = 20;
const EXTRA_MEAL_DELAY_MINUTES = 90;

/**
 * Replaces the first items of each meal with common catalog foods, and adds an occasional extra
 * meal. Seeds count back from the last meal, so diaries of any length end with the same foods.
 */
export async function varyMeals(catalog: SqlExecutor, meals: Meal[]): Promise<Meal[]> {
  const rankedFoods = await listReadyToEatFoods(catalog);
  const foods = rankedFoods.slice(0, FOOD_COUNT).map(({ food }) => food);

  return meals.flatMap((meal, index) => {
    const seed = meals.length - index;
    const items = [...pickItems(foods, seed), ...meal.items.slice(REPLACED_ITEM_COUNT)];
    if (seed % EXTRA_MEAL_INTERVAL !== 0) {
      return { ...meal, items };
    }
    const extraMeal = createMeal(meal.date, addMinutes(meal.createdAt, EXTRA_MEAL_DELAY_MINUTES));
    return [
      { ...meal, items },
      { ...extraMeal, items: pickItems(foods, seed + 1) },
    ];
  });
}

function pickItems(foods: Food[], mealSeed: number): MealItem[] {
  return range(REPLACED_ITEM_COUNT).flatMap(itemIndex => {
    const seed = mealSeed * REPLACED_ITEM_COUNT + itemIndex;
    const food = pickBySeed(foods, seed);
    const factor = pickBySeed(AMOUNT_FACTORS, mealSeed + itemIndex);
    return createItems([{ food, amount: food.defaultAmount }], factor);
  });
}

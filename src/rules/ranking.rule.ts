import { groupBy, orderBy, uniq } from 'es-toolkit';
import type { Meal } from '../types/meal.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import type { FoodTally, MealTally } from '../types/summary.type';
import { getTotals } from './amount.rule';
import { getFoodKey } from './food.rule';

const TOP_COUNT = 5;

/** Groups the items of `meals` by food, in order of first appearance. `meals` is oldest first. */
export function tallyFoods(meals: Meal[]): FoodTally[] {
  const allItems = meals.flatMap(meal => meal.items);
  const itemsByFood = groupBy(allItems, item => getFoodKey(item.food.ref));
  return Object.entries(itemsByFood).flatMap(([key, items]) => {
    const food = items.at(-1)?.food;
    return food ? [{ key, food, items, count: items.length, totals: getTotals(items) }] : [];
  });
}

/** Groups named meals by name, and unnamed ones by their foods. `meals` is oldest first. */
export function tallyMeals(meals: Meal[]): MealTally[] {
  return Object.entries(groupBy(meals, getMealKey)).flatMap(([key, group]) => {
    const meal = group.at(-1);
    const totals = getTotals(group.flatMap(({ items }) => items));
    return meal ? [{ key, meal, count: group.length, totals }] : [];
  });
}

/** Returns the tallies that contributed most of `nutrient`, largest first. */
export function listTopTallies<Tally extends { totals: Nutrients }>(
  tallies: Tally[],
  nutrient: GoalNutrient,
  limit = TOP_COUNT,
): Tally[] {
  const getGrams = (tally: Tally) => tally.totals[nutrient] ?? 0;
  const contributors = tallies.filter(tally => getGrams(tally) > 0);
  return orderBy(contributors, [getGrams], ['desc']).slice(0, limit);
}

function getMealKey({ name, items }: Meal): string {
  if (name !== null) {
    return `name:${name.toLowerCase()}`;
  }
  const foodKeys = uniq(items.map(item => getFoodKey(item.food.ref)));
  return foodKeys.sort().join('+');
}

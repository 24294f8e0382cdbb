import { GOAL_RANGES } from '../../src/constants/limits.constant';
import { getDayGaps } from '../../src/services/gap.service';
import { saveGoals } from '../../src/services/goal.service';
import { buildGoals, buildItem, logMeal, TODAY } from '../support/diary.support';

const YESTERDAY = '2027-01-06';

/** Sets the highest goals and logs enough today that `grams` of `nutrient` are left. */
export async function getGapOfSize(context, nutrient, grams, { weightUnit = 'g' } = {}) {
  await saveGoals(context, buildGoals(GOAL_RANGES.protein.max, GOAL_RANGES.fiber.max));
  const loggedGrams = GOAL_RANGES[nutrient].max - grams;
  await logMeal(context, [
    buildItem({ name: 'Eaten today', basis: 'serving', [nutrient]: loggedGrams }),
  ]);
  const { gaps } = await getDayGaps(context, { date: TODAY, weightUnit });
  return gaps[nutrient];
}

export function addRecent(context, food, amount = food.defaultAmount) {
  return logMeal(context, [{ food, amount }], { date: YESTERDAY });
}

export function listSuggestions(gap) {
  return [...gap.matches, ...gap.partialMatches];
}

export function findSuggestion(gap, food) {
  return listSuggestions(gap).find(suggestion => suggestion.food.ref.id === food.ref.id);
}

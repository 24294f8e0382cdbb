import { compact, uniq } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { getInitialAmount } from '../rules/amountInput.rule';
import { getFoodKey, indexFoods } from '../rules/food.rule';
import { rankLogAgainSuggestions } from '../rules/logAgain.rule';
import { selectLatestMeals } from '../storage/meal.storage';
import { findRecents } from '../storage/recent.storage';
import { selectFavoriteNames } from '../storage/savedMeal.storage';
import { toDateKey } from '../helpers/date.helper';
import type { LogAgainSuggestion } from '../types/meal.type';
import type { ServiceContext } from './context.service';
import { indexLastAmounts } from './recent.service';
import { findUserFoods } from './userFood.service';

/** About three weeks of meals, so the cost does not grow with the diary. */
const HISTORY_MEAL_COUNT = 80;
const NEWEST_FAVORITE_COUNT = 3;
const MAX_SUGGESTION_COUNT = 8;

export function getLogAgainSuggestions(context: ServiceContext): Promise<LogAgainSuggestion[]> {
  const now = context.platform.clock.getNow();
  return context.diary.read(async sql => {
    const meals = await selectLatestMeals(sql, toDateKey(now), HISTORY_MEAL_COUNT);
    const favoriteIds = uniq(compact(meals.map(meal => meal.sourceSavedMealId)));
    const favorites = await selectFavoriteNames(sql, favoriteIds, NEWEST_FAVORITE_COUNT);
    const suggestions = await refreshFoods(sql, rankLogAgainSuggestions(meals, favorites, now));
    return suggestions.slice(0, MAX_SUGGESTION_COUNT);
  });
}

/** Gives each food its current values and last amount, and drops the user's deleted foods. */
async function refreshFoods(sql: SqlExecutor, suggestions: LogAgainSuggestion[]) {
  const refs = suggestions.flatMap(entry =>
    entry.kind === 'food' ? entry.foodAmount.food.ref : [],
  );
  const userFoods = indexFoods(await findUserFoods(sql, refs));
  const lastAmounts = indexLastAmounts(await findRecents(sql, refs));
  return suggestions.flatMap((suggestion): LogAgainSuggestion[] => {
    if (suggestion.kind !== 'food') {
      return [suggestion];
    }
    const { food: snapshot, amount: loggedAmount } = suggestion.foodAmount;
    const foodKey = getFoodKey(snapshot.ref);
    const food = snapshot.ref.kind === 'catalog' ? snapshot : userFoods.get(foodKey);
    if (!food) {
      return [];
    }
    const amount = getInitialAmount(food, lastAmounts[foodKey] ?? loggedAmount, 'g');
    return [{ ...suggestion, foodAmount: { food, amount } }];
  });
}

import { minutesInDay } from 'date-fns/constants';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { getMinuteOfDay, toDateKey } from '../helpers/date.helper';
import type { LogAgainSuggestion, Meal } from '../types/meal.type';
import type { SavedMeal } from '../types/savedMeal.type';
import { getFoodKey } from './food.rule';
import { getMealMinute } from './meal.rule';

type FavoriteName = Pick<SavedMeal, 'id' | 'name'>;

interface Occurrence {
  suggestion: LogAgainSuggestion;
  weight: number;
}

/** A meal eaten this many minutes from the current time of day counts half. */
const HALF_WEIGHT_MINUTES = 90;

/** A favorite that was never logged ranks like a food eaten once at this hour. */
const FAVORITE_BASE_WEIGHT = 1;

/**
 * Ranks foods, favorites and repeated meals by how often they were eaten around the time of `now`.
 * `meals` is sorted oldest first.
 */
export function rankLogAgainSuggestions(
  meals: Meal[],
  favorites: FavoriteName[],
  now: Date,
): LogAgainSuggestion[] {
  const occurrences: Occurrence[] = [
    ...favorites.map(favorite => ({
      suggestion: suggestFavorite(favorite),
      weight: FAVORITE_BASE_WEIGHT,
    })),
    ...meals.flatMap(meal => {
      const weight = getMealWeight(meal, now);
      return listSuggestions(meal, favorites).map(suggestion => ({ suggestion, weight }));
    }),
  ];
  const groups = Object.values(groupBy(occurrences, ({ suggestion }) => suggestion.key));
  const candidates = groups.flatMap(group => {
    const latest = group.at(-1)?.suggestion;
    const isOneOffMeal = latest?.kind === 'meal' && group.length === 1;
    return latest && !isOneOffMeal ? [{ latest, score: sumBy(group, ({ weight }) => weight) }] : [];
  });
  return orderBy(candidates, ['score'], ['desc']).map(({ latest }) => latest);
}

/** Today's meals weigh nothing, so that the chips do not reorder while the user taps them. */
function getMealWeight(meal: Meal, now: Date): number {
  if (meal.date === toDateKey(now)) {
    return 0;
  }
  const difference = Math.abs(getMealMinute(meal) - getMinuteOfDay(now));
  const distanceMinutes = Math.min(difference, minutesInDay - difference);
  return 1 / (1 + (distanceMinutes / HALF_WEIGHT_MINUTES) ** 3);
}

function listSuggestions(meal: Meal, favorites: FavoriteName[]): LogAgainSuggestion[] {
  const favorite = favorites.find(({ id }) => id === meal.sourceSavedMealId);
  const foods = meal.items.map(({ food, amount }): LogAgainSuggestion => {
    return { kind: 'food', key: getFoodKey(food.ref), foodAmount: { food, amount } };
  });
  if (favorite) {
    return [suggestFavorite(favorite), ...foods];
  }
  if (foods.length > 1) {
    const foodKeys = foods.map(({ key }) => key).sort();
    return [{ kind: 'meal', key: foodKeys.join('+'), meal }, ...foods];
  }
  return foods;
}

function suggestFavorite({ id, name }: FavoriteName): LogAgainSuggestion {
  return { kind: 'favorite', key: `favorite:${id}`, savedMealId: id, name };
}

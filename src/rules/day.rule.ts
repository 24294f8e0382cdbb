import { sortBy } from 'es-toolkit';
import type { DateKey } from '../types/date.type';
import type { DatedGoals } from '../types/goal.type';
import type { Day, Meal } from '../types/meal.type';
import { getTotals } from './amount.rule';
import { findGoalsForDate } from './goal.rule';
import { getMealMinute } from './meal.rule';

export function upsertMealInDay({ date, meals, goals }: Day, meal: Meal): Day {
  const otherMeals = meals.filter(({ id }) => id !== meal.id);
  return { ...buildDay(date, [...otherMeals, meal], []), goals };
}

/** The single source of a day's totals, for every screen, the widget, the PDF and the cards. */
export function buildDay(date: DateKey, meals: Meal[], goalHistory: DatedGoals[]): Day {
  const sortedMeals = sortBy(meals, [getMealMinute, 'createdAt']);
  return {
    date,
    meals: sortedMeals,
    totals: getTotals(sortedMeals.flatMap(meal => meal.items)),
    goals: findGoalsForDate(goalHistory, date),
  };
}

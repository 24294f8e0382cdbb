import { groupBy } from 'es-toolkit';
import { listDates } from '../helpers/date.helper';
import { buildDay } from '../rules/day.rule';
import { selectGoalHistory } from '../storage/goal.storage';
import { selectMealsInRange } from '../storage/meal.storage';
import type { DateKey, DateRange } from '../types/date.type';
import type { Day } from '../types/meal.type';
import type { ServiceContext } from './context.service';

function readRange({ diary }: ServiceContext, range: DateRange) {
  return diary.read(async sql => ({
    meals: await selectMealsInRange(sql, range),
    goalHistory: await selectGoalHistory(sql),
  }));
}

export async function getDay(context: ServiceContext, date: DateKey): Promise<Day> {
  const { meals, goalHistory } = await readRange(context, { start: date, end: date });
  return buildDay(date, meals, goalHistory);
}

/** Returns every day of `range`. An unlogged day has no meals. */
export async function getDays(context: ServiceContext, range: DateRange): Promise<Day[]> {
  const { meals, goalHistory } = await readRange(context, range);
  const mealsByDate = groupBy(meals, meal => meal.date);
  return listDates(range).map(date => buildDay(date, mealsByDate[date] ?? [], goalHistory));
}

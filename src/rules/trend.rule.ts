import { chunk, partition } from 'es-toolkit';
import { MAX_DAILY_TREND_LENGTH } from '../constants/insights.constant';
import { getWeekRange, isDateInRange } from '../helpers/date.helper';
import type { DateKey, DateRange } from '../types/date.type';
import type { Trend, TrendPoint } from '../types/insights.type';
import type { Day } from '../types/meal.type';
import type { GoalNutrient } from '../types/nutrient.type';
import { isGoalMet } from './goal.rule';
import { summarizeDays } from './summary.rule';

/** `days` has every day of `range`. The first and last weeks of a weekly trend may be partial. */
export function buildTrend(range: DateRange, days: Day[], regionCode: string): Trend {
  const interval = days.length > MAX_DAILY_TREND_LENGTH ? 'week' : 'day';
  const groups =
    interval === 'week' ? groupByWeek(days, getWeekRange(range.start, regionCode)) : chunk(days, 1);
  return {
    range,
    summary: summarizeDays(days),
    interval,
    points: buildPoints(groups),
    dailyGoals: days.map(day => day.goals),
  };
}

/** Returns the index of the point that contains `date`, or else of the last logged point. */
export function findPointIndex(points: TrendPoint[], date: DateKey | undefined): number {
  const index = points.findIndex(({ range }) => date !== undefined && isDateInRange(date, range));
  return index >= 0
    ? index
    : points.map(({ summary }) => summary.loggedDayCount > 0).lastIndexOf(true);
}

export function isPointAtGoal({ summary }: TrendPoint, nutrient: GoalNutrient): boolean {
  const goal = summary.averageGoals[nutrient];
  return goal !== undefined && isGoalMet(summary.averages[nutrient], goal);
}

function groupByWeek(days: Day[], firstWeek: DateRange): Day[][] {
  const [firstDays, laterDays] = partition(days, day => day.date <= firstWeek.end);
  return [firstDays, ...chunk(laterDays, 7)];
}

function buildPoints(groups: Day[][]): TrendPoint[] {
  return groups.flatMap(days => {
    const start = days[0]?.date;
    const end = days.at(-1)?.date;
    return start && end ? [{ range: { start, end }, summary: summarizeDays(days) }] : [];
  });
}

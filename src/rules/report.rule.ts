import { FOOD_SOURCES } from '../constants/food.constant';
import { LETTER_REGION_CODES, PAGE_SIZES } from '../constants/report.constant';
import type { DateKey, DateRange } from '../types/date.type';
import type { FoodSource } from '../types/food.type';
import type { Day, Meal } from '../types/meal.type';
import type { GoalPeriod, PageSize, Report, ReportRow } from '../types/report.type';
import { tallyFoods, tallyMeals } from './ranking.rule';
import { isDayLogged } from './summary.rule';
import { buildTrend } from './trend.rule';

export function getPageSize(regionCode: string): PageSize {
  return LETTER_REGION_CODES.includes(regionCode) ? PAGE_SIZES.letter : PAGE_SIZES.a4;
}

interface ReportOptions {
  range: DateRange;
  regionCode: string;
  createdOn: DateKey;
}

/** `days` holds every day of `range`, oldest first. */
export function buildReport(days: Day[], { range, regionCode, createdOn }: ReportOptions): Report {
  const { summary, interval, points } = buildTrend(range, days, regionCode);
  const meals = days.flatMap(day => day.meals);
  return {
    range,
    createdOn,
    summary,
    interval,
    points,
    goalPeriods: listGoalPeriods(days),
    rows: listRows(days),
    foods: tallyFoods(meals),
    meals: tallyMeals(meals),
    sources: listSources(meals),
  };
}

/** Omits each goal's source: a protein goal beside its factor reveals the body weight. */
function listGoalPeriods(days: Day[]): GoalPeriod[] {
  const periods: GoalPeriod[] = [];
  for (const { date, goals } of days) {
    if (goals === null) {
      continue;
    }
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.protein === goals.protein && lastPeriod.fiber === goals.fiber) {
      lastPeriod.end = date;
    } else {
      periods.push({ start: date, end: date, protein: goals.protein, fiber: goals.fiber });
    }
  }
  return periods;
}

function listRows(days: Day[]): ReportRow[] {
  const rows: ReportRow[] = [];
  for (const day of days) {
    const lastRow = rows.at(-1);
    if (!isDayLogged(day) && lastRow?.day === null) {
      lastRow.end = day.date;
    } else {
      rows.push({ start: day.date, end: day.date, day: isDayLogged(day) ? day : null });
    }
  }
  return rows;
}

function listSources(meals: Meal[]): FoodSource[] {
  const usedSources = new Set(meals.flatMap(meal => meal.items.map(item => item.food.source)));
  return FOOD_SOURCES.filter(source => usedSources.has(source));
}

import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { getTotals } from '../rules/amount.rule';
import { countStreaks } from '../rules/streak.rule';
import {
  selectDailyTotals,
  selectUncachedMeals,
  upsertDailyTotals,
} from '../storage/dailyTotal.storage';
import type { Diary } from '../storage/diary.storage';
import { selectGoalHistory } from '../storage/goal.storage';
import { ALL_DATES, selectMealsInRange } from '../storage/meal.storage';
import type { DateKey } from '../types/date.type';
import type { DailyTotal, Streaks } from '../types/insights.type';
import type { Meal } from '../types/meal.type';
import type { ServiceContext } from './context.service';

/** Each batch is its own transaction, so filling the cache does not block other reads or saves. */
const DAYS_PER_BATCH = 200;

/** Covers the whole diary up to `today`. Resolves to `null` if no goals have been set. */
export async function getStreaks(
  { diary }: ServiceContext,
  today: DateKey,
): Promise<Streaks | null> {
  const goalHistory = await diary.read(selectGoalHistory);
  if (goalHistory.length === 0) {
    return null;
  }
  // On a full disk the cache cannot be written, so the totals come from the meals.
  const dailyTotals = await loadCachedTotals(diary, today).catch(() => computeTotals(diary, today));
  return countStreaks(dailyTotals, goalHistory, today);
}

async function loadCachedTotals(diary: Diary, lastDate: DateKey): Promise<DailyTotal[]> {
  let dailyTotals: DailyTotal[] | null = null;
  while (dailyTotals === null) {
    dailyTotals = await diary.write(async sql => {
      const isCacheComplete = (await cacheNextBatch(sql)) < DAYS_PER_BATCH;
      return isCacheComplete ? selectDailyTotals(sql, lastDate) : null;
    });
  }
  return dailyTotals;
}

/** Adds up days that are new or have changed, and resolves to their count. */
async function cacheNextBatch(sql: SqlExecutor): Promise<number> {
  const dailyTotals = sumMealsByDate(await selectUncachedMeals(sql, DAYS_PER_BATCH));
  await upsertDailyTotals(sql, dailyTotals);
  return dailyTotals.length;
}

async function computeTotals(diary: Diary, lastDate: DateKey): Promise<DailyTotal[]> {
  const range = { ...ALL_DATES, end: lastDate };
  return sumMealsByDate(await diary.read(sql => selectMealsInRange(sql, range)));
}

function sumMealsByDate(meals: Pick<Meal, 'date' | 'items'>[]): DailyTotal[] {
  return Object.entries(groupBy(meals, meal => meal.date)).map(([date, dayMeals]) => {
    const { protein, fiber } = getTotals(dayMeals.flatMap(meal => meal.items));
    return { date, protein, fiber };
  });
}

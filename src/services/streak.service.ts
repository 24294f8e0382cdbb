import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { getTotals } from '../rules/amount.rule';
import { countStreaks } from '../rules/streak.rule';
import {
  selectDailyTotals,
  selectUncachedMeals,
  upsertDailyTotals,
} from '../storage/dailyTotal.storage';
import { selectGoalHistory } from '../storage/goal.storage';
import type { DateKey } from '../types/date.type';
import type { DailyTotal, Streaks } from '../types/insights.type';
import type { ServiceContext } from './context.service';

/** Each batch is its own transaction, so filling the cache does not hold up other reads or saves. */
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
  let dailyTotals: DailyTotal[] | null = null;
  while (dailyTotals === null) {
    dailyTotals = await diary.write(async sql => {
      const isCacheComplete = (await cacheNextBatch(sql)) < DAYS_PER_BATCH;
      return isCacheComplete ? selectDailyTotals(sql, today) : null;
    });
  }
  return countStreaks(dailyTotals, goalHistory, today);
}

/** Adds up days that are new or have changed, and resolves to their count. */
async function cacheNextBatch(sql: SqlExecutor): Promise<number> {
  const mealsByDate = groupBy(await selectUncachedMeals(sql, DAYS_PER_BATCH), meal => meal.date);
  const dailyTotals = Object.entries(mealsByDate).map(([date, meals]) => {
    const { protein, fiber } = getTotals(meals.flatMap(meal => meal.items));
    return { date, protein, fiber };
  });
  await upsertDailyTotals(sql, dailyTotals);
  return dailyTotals.length;
}

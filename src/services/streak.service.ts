import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { getTotals } from '../rules/amount.rule';
import { countStreaks } from '../rules/streak.rule';
import {
  createDailyTotalCache,
  selectDailyTotals,
  selectUncachedMeals,
  upsertDailyTotals,
} from '../storage/dailyTotal.storage';
import { selectGoalHistory } from '../storage/goal.storage';
import type { DateKey } from '../types/date.type';
import type { Streaks } from '../types/insights.type';
import type { ServiceContext } from './context.service';

/** Covers the whole diary up to `today`. Resolves to `null` if no goals have been set. */
export function getStreaks({ diary }: ServiceContext, today: DateKey): Promise<Streaks | null> {
  return diary.write(async sql => {
    const goalHistory = await selectGoalHistory(sql);
    if (goalHistory.length === 0) {
      return null;
    }
    await refreshDailyTotals(sql);
    return countStreaks(await selectDailyTotals(sql, today), goalHistory, today);
  });
}

/** Adds up only the days whose meals have changed since the last call. */
async function refreshDailyTotals(sql: SqlExecutor): Promise<void> {
  await createDailyTotalCache(sql);
  const mealsByDate = groupBy(await selectUncachedMeals(sql), meal => meal.date);
  const dailyTotals = Object.entries(mealsByDate).map(([date, meals]) => {
    const { protein, fiber } = getTotals(meals.flatMap(meal => meal.items));
    return { date, protein, fiber };
  });
  await upsertDailyTotals(sql, dailyTotals);
}

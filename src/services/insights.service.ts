import { listTopTallies, tallyFoods, tallyMeals } from '../rules/ranking.rule';
import { countStreaks } from '../rules/streak.rule';
import { buildTrend } from '../rules/trend.rule';
import { selectDailyTotals } from '../storage/dailyTotal.storage';
import { selectGoalHistory } from '../storage/goal.storage';
import type { DateKey, DateRange } from '../types/date.type';
import type { Insights, Streaks } from '../types/insights.type';
import type { GoalNutrient } from '../types/nutrient.type';
import type { ServiceContext } from './context.service';
import { getDays } from './day.service';

export async function getInsights(
  context: ServiceContext,
  { range, regionCode }: { range: DateRange; regionCode: string },
): Promise<Insights> {
  const days = await getDays(context, range);
  const meals = days.flatMap(day => day.meals);
  const foodTallies = tallyFoods(meals);
  const mealTallies = tallyMeals(meals);
  const rankTallies = (nutrient: GoalNutrient) => ({
    foods: listTopTallies(foodTallies, nutrient),
    meals: listTopTallies(mealTallies, nutrient),
  });
  return {
    trend: buildTrend(range, days, regionCode),
    rankings: { protein: rankTallies('protein'), fiber: rankTallies('fiber') },
  };
}

/** Covers the whole diary up to `today`. Resolves to `null` if no goals have been set. */
export function getStreaks({ diary }: ServiceContext, today: DateKey): Promise<Streaks | null> {
  return diary.read(async sql => {
    const goalHistory = await selectGoalHistory(sql);
    return goalHistory.length === 0
      ? null
      : countStreaks(await selectDailyTotals(sql, today), goalHistory, today);
  });
}

import { listTopTallies, tallyFoods, tallyMeals } from '../rules/ranking.rule';
import { buildTrend } from '../rules/trend.rule';
import type { DateRange } from '../types/date.type';
import type { Insights } from '../types/insights.type';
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

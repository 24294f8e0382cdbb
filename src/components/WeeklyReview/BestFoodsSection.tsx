import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { listTopTallies, tallyFoods } from '../../rules/ranking.rule';
import type { Day } from '../../types/meal.type';
import { FoodRanking } from '../Ranking/Ranking';

export function BestFoodsSection({ days }: { days: Day[] }) {
  const { t } = useFormatter();
  const tallies = tallyFoods(days.flatMap(day => day.meals));
  return GOAL_NUTRIENTS.map(nutrient => (
    <FoodRanking
      key={nutrient}
      nutrient={nutrient}
      tallies={listTopTallies(tallies, nutrient)}
      title={t(`review.bestFoods.${nutrient}`)}
    />
  ));
}

import { useTranslation } from 'react-i18next';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { listTopTallies, tallyFoods } from '../../rules/ranking.rule';
import type { Day } from '../../types/meal.type';
import { FoodRanking } from '../Ranking/Ranking';

export function BestFoodsSection({ days }: { days: Day[] }) {
  const { t } = useTranslation();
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

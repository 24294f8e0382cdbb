import { useFormatter } from '../../hooks/useFormatter';
import { listTopTallies, tallyFoods } from '../../rules/ranking.rule';
import type { Day } from '../../types/meal.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { DeferredContent } from '../DeferredContent';
import { FoodRanking } from '../Ranking/Ranking';

export function BestFoodsSection({ days }: { days: Day[] }) {
  const { t } = useFormatter();
  const tallies = tallyFoods(days.flatMap(day => day.meals));

  function renderRanking(nutrient: GoalNutrient) {
    return (
      <FoodRanking
        nutrient={nutrient}
        tallies={listTopTallies(tallies, nutrient)}
        title={t(`review.bestFoods.${nutrient}`)}
      />
    );
  }

  return (
    <>
      {renderRanking('protein')}
      <DeferredContent>{renderRanking('fiber')}</DeferredContent>
    </>
  );
}

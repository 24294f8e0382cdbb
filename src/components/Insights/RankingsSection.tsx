import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout.constant';
import type { Insights } from '../../types/insights.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Box } from '../Box';
import { NutrientSwitch } from '../NutrientSwitch';
import { FoodRanking, MealRanking } from '../Ranking/Ranking';

export function RankingsSection({ rankings }: Pick<Insights, 'rankings'>) {
  const { t } = useTranslation();
  const [nutrient, setNutrient] = useState<GoalNutrient>('protein');
  const { foods, meals } = rankings[nutrient];
  return (
    <Box gap="sm" style={{ marginTop: SPACING.sm }}>
      <NutrientSwitch label={t('insights.ranking.title')} value={nutrient} onChange={setNutrient} />
      <FoodRanking nutrient={nutrient} tallies={foods} title={t('insights.ranking.foods')} />
      <MealRanking nutrient={nutrient} tallies={meals} title={t('insights.ranking.meals')} />
    </Box>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import type { Insights } from '../../types/insights.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Box } from '../Box';
import { PillSwitch } from '../PillSwitch';
import { FoodRanking, MealRanking } from './Ranking';

export function RankingsSection({ rankings }: Pick<Insights, 'rankings'>) {
  const { t } = useTranslation();
  const [nutrient, setNutrient] = useState<GoalNutrient>('protein');
  const { foods, meals } = rankings[nutrient];
  return (
    <Box gap="sm" style={{ marginTop: SPACING.sm }}>
      <PillSwitch
        label={t('insights.ranking.title')}
        options={GOAL_NUTRIENTS.map(value => ({ value, label: t(`nutrients.${value}.name`) }))}
        value={nutrient}
        onChange={setNutrient}
      />
      <FoodRanking nutrient={nutrient} tallies={foods} title={t('insights.ranking.foods')} />
      <MealRanking nutrient={nutrient} tallies={meals} title={t('insights.ranking.meals')} />
    </Box>
  );
}

import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { getDominantGroup } from '../../rules/meal.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import type { FoodTally, MealTally } from '../../types/summary.type';
import { Banner } from '../Banner';
import { Box } from '../Box';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';
import { RankingRow } from './RankingRow';

interface RankingProps<Tally> {
  title: string;
  nutrient: GoalNutrient;
  tallies: Tally[];
}

function RankingList({ title, children }: { title: string; children: ReactElement[] }) {
  const { t } = useFormatter();
  return (
    <Box gap="sm" testID="ranking">
      <SectionTitle title={title} />
      {children.length > 0 ? (
        <RuledCard>{children}</RuledCard>
      ) : (
        <Banner message={t('insights.ranking.empty')} />
      )}
    </Box>
  );
}

export function FoodRanking({ title, nutrient, tallies }: RankingProps<FoodTally>) {
  const { formatFoodName } = useFormatter();
  return (
    <RankingList title={title}>
      {tallies.map(tally => (
        <RankingRow
          key={tally.key}
          group={tally.food.group}
          name={formatFoodName(tally.food)}
          nutrient={nutrient}
          tally={tally}
        />
      ))}
    </RankingList>
  );
}

export function MealRanking({ title, nutrient, tallies }: RankingProps<MealTally>) {
  const { formatFoodNames, formatMealName } = useFormatter();
  return (
    <RankingList title={title}>
      {tallies.map(tally => (
        <RankingRow
          key={tally.key}
          detail={formatFoodNames(tally.meal.items)}
          group={getDominantGroup(tally.meal.items)}
          name={formatMealName(tally.meal)}
          nutrient={nutrient}
          tally={tally}
        />
      ))}
    </RankingList>
  );
}

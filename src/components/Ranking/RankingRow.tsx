import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FoodGroup } from '../../types/food.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import type { FoodTally, MealTally } from '../../types/summary.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { FoodIcon } from '../FoodIcon';

interface RankingRowProps {
  name: string;
  detail?: string;
  group: FoodGroup;
  nutrient: GoalNutrient;
  tally: FoodTally | MealTally;
}

export function RankingRow({ name, detail, group, nutrient, tally }: RankingRowProps) {
  const { t, formatGrams } = useFormatter();
  const isLargeText = useIsLargeText();
  const fractionDigits = (tally.totals[nutrient] ?? 0) < 100 ? 1 : 0;
  return (
    <Box
      accessible
      gap={isLargeText ? 'none' : 'sm'}
      paddingY="sm"
      row={!isLargeText}
      testID="ranking-row"
    >
      <FoodIcon group={group} size={40} />
      <Box fill={!isLargeText}>
        <AppText weight="semibold">{name}</AppText>
        {detail !== undefined && (
          <AppText numberOfLines={isLargeText ? 4 : 2} size="caption" testID="food-preview">
            {detail}
          </AppText>
        )}
        <AppText color="muted" size="caption">
          {t('insights.ranking.timesLogged', { count: tally.count })}
        </AppText>
      </Box>
      <Box
        align={isLargeText ? 'baseline' : 'flex-end'}
        gap={isLargeText ? 'sm' : 'none'}
        row={isLargeText}
        wrap={isLargeText}
      >
        <AppText color={nutrient} weight="bold">
          {formatGrams(tally.totals, nutrient, { fractionDigits })}
        </AppText>
        <AppText color="muted" size="caption">
          {t('insights.ranking.total')}
        </AppText>
      </Box>
    </Box>
  );
}

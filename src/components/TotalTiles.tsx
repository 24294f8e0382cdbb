import type { ReactNode } from 'react';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { PanelTile } from './Card';
import { UnknownMarker } from './UnknownMarker';

/** A longer text, such as "104.5 g" or "unknown", does not fit a narrow tile at the full size. */
const MAX_FULL_SIZE_LENGTH = 6;

interface TotalTilesProps {
  totals: Nutrients;
  goals?: Partial<Record<GoalNutrient, number>> | null;
  /** Renders what follows the figure. It is called only for a nutrient that has a goal. */
  renderGoalDetail?: (nutrient: GoalNutrient, goal: number) => ReactNode;
}

/** Protein and fiber as tiles of the dark card, with kcal under them. */
export function TotalTiles({ totals, goals, renderGoalDetail }: TotalTilesProps) {
  const { t, formatGrams, formatKcal } = useFormatter();
  const isLargeText = useIsLargeText();
  const formatTotal = (nutrient: GoalNutrient) =>
    formatGrams(totals, nutrient, { goal: goals?.[nutrient] });
  const hasLongTotal = GOAL_NUTRIENTS.some(
    nutrient => formatTotal(nutrient).length > MAX_FULL_SIZE_LENGTH,
  );

  return (
    <Box gap="sm">
      <Box align="stretch" gap="sm" row={!isLargeText}>
        {GOAL_NUTRIENTS.map(nutrient => (
          <PanelTile key={nutrient} accessible fill={!isLargeText} padding="sm">
            <AppText color={`${nutrient}OnPanel`} size="caption" weight="bold">
              {t(`nutrients.${nutrient}.name`)}
            </AppText>
            <AppText color="onPanel" size={hasLongTotal ? 'heading' : 'title'}>
              {formatTotal(nutrient)}
            </AppText>
            {goals?.[nutrient] !== undefined && renderGoalDetail?.(nutrient, goals[nutrient])}
          </PanelTile>
        ))}
      </Box>
      <Box row wrap gap="xs" justify="space-between">
        <AppText color="kcalOnPanel" weight="semibold">
          {formatKcal(totals)}
        </AppText>
        <UnknownMarker isOnPanel nutrients={totals} />
      </Box>
    </Box>
  );
}

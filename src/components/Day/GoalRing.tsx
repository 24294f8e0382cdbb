import { compact } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getGoalProgress } from '../../rules/goal.rule';
import type { GoalNutrient, Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { ProgressRing } from '../ProgressRing';

const RING_SIZE = 132;
const LARGE_TEXT_RING_SIZE = 210;

/** A longer figure, such as "≥ 104.5", does not fit inside the ring at the full size. */
const MAX_FULL_SIZE_LENGTH = 4;

interface GoalRingProps {
  nutrient: GoalNutrient;
  totals: Nutrients;
  goal: number | undefined;
}

export function GoalRing({ nutrient, totals, goal }: GoalRingProps) {
  const { t, formatFigure, formatGrams, formatGramCount, formatRemaining } = useFormatter();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const name = t(`nutrients.${nutrient}.name`);
  const figure = formatFigure(totals, nutrient, { goal });
  const goalText = goal ? t('nutrients.ofGoal', { goal: formatGramCount(goal) }) : undefined;
  const remainingText = goal ? formatRemaining(totals, nutrient, goal) : undefined;
  const totalText = compact([formatGrams(totals, nutrient, { goal }), goalText]).join(' ');

  return (
    <Box
      accessible
      align="center"
      aria-label={compact([name, totalText, remainingText]).join(', ')}
      fill={!isLargeText}
      gap="sm"
      role="img"
      testID={`${nutrient}-ring`}
    >
      <ProgressRing
        color={`${nutrient}OnPanel`}
        progress={goal ? getGoalProgress(totals[nutrient], goal) : 0}
        size={isLargeText ? LARGE_TEXT_RING_SIZE : Math.min(RING_SIZE, width * 0.38)}
      >
        <AppText color="onPanel" size={figure.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'figure'}>
          {figure}
        </AppText>
        <AppText color="onPanelMuted" size="caption">
          {totals[nutrient] === null ? t('nutrients.unknown') : (goalText ?? t('nutrients.grams'))}
        </AppText>
      </ProgressRing>
      <Box
        row
        wrap
        background="panelTile"
        border="panelLine"
        justify="space-evenly"
        padding="xs"
        radius="control"
        style={{ alignSelf: 'stretch', alignContent: 'center', flexGrow: 1, columnGap: SPACING.xs }}
      >
        <AppText color={`${nutrient}OnPanel`} size="caption" weight="bold">
          {name}
        </AppText>
        {remainingText !== undefined && (
          <AppText align="center" color="onPanel" size="caption">
            {remainingText}
          </AppText>
        )}
      </Box>
    </Box>
  );
}

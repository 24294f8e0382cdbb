import { useWindowDimensions } from 'react-native';
import { describeGoalRing } from '../../helpers/goalRing.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { label, figure, caption, progress, remainingText, accessibilityLabel } = describeGoalRing(
    formatter,
    totals,
    nutrient,
    goal,
  );

  return (
    <Box
      accessible
      align="center"
      aria-label={accessibilityLabel}
      fill={!isLargeText}
      gap="sm"
      role="img"
      testID={`${nutrient}-ring`}
    >
      <ProgressRing
        color={`${nutrient}OnPanel`}
        progress={progress}
        size={isLargeText ? LARGE_TEXT_RING_SIZE : Math.min(RING_SIZE, width * 0.38)}
      >
        <AppText color="onPanel" size={figure.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'figure'}>
          {figure}
        </AppText>
        <AppText color="onPanelMuted" size="caption">
          {caption}
        </AppText>
      </ProgressRing>
      <Box
        align="center"
        background="panelTile"
        border="panelLine"
        justify="center"
        padding="xs"
        radius="control"
        style={{ alignSelf: 'stretch', flexGrow: 1 }}
      >
        <AppText color={`${nutrient}OnPanel`} size="caption" weight="bold">
          {label}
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

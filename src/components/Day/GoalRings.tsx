import { memo } from 'react';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { describeGoalRing } from '../../helpers/goalRing.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { Day } from '../../types/meal.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { PanelTile } from '../Card';
import { ProgressRing } from '../ProgressRing';

const RING_SIZE = 132;

/** A longer figure, such as "≥ 104.5", does not fit inside the ring at the full size. */
const MAX_FULL_SIZE_LENGTH = 4;

type RingDescription = ReturnType<typeof describeGoalRing> & { nutrient: GoalNutrient };

/** Two rings side by side. At large text sizes their tiles take a full line each, below both. */
export const GoalRings = memo(function GoalRings({ totals, goals }: Pick<Day, 'totals' | 'goals'>) {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const rings = GOAL_NUTRIENTS.map(nutrient => ({
    nutrient,
    ...describeGoalRing(formatter, totals, nutrient, goals?.[nutrient]),
  }));

  return (
    <>
      <Box row align="stretch" gap="sm">
        {rings.map(ring => (
          <Box
            key={ring.nutrient}
            accessible
            fill
            align="center"
            aria-label={ring.accessibilityLabel}
            gap="sm"
            role="img"
            testID={`${ring.nutrient}-ring`}
          >
            <GoalRing {...ring} />
            {isLargeText ? (
              <AppText color={`${ring.nutrient}OnPanel`} size="tab" weight="bold">
                {ring.label}
              </AppText>
            ) : (
              <GoalTile {...ring} />
            )}
          </Box>
        ))}
      </Box>
      {isLargeText && (
        <Box aria-hidden gap="xs">
          {rings.map(ring => (
            <GoalTile key={ring.nutrient} {...ring} />
          ))}
        </Box>
      )}
    </>
  );
});

function GoalRing({ nutrient, progress, figure, caption }: RingDescription) {
  const { width, fontScale } = useWindowSize();
  const isTextScaled = fontScale > 1;
  const longFigureSize = isTextScaled ? 'bar' : 'title';
  return (
    <ProgressRing
      color={`${nutrient}OnPanel`}
      progress={progress}
      size={Math.min(RING_SIZE * fontScale, width * 0.38)}
    >
      <AppText
        color="onPanel"
        size={figure.length > MAX_FULL_SIZE_LENGTH ? longFigureSize : 'figure'}
      >
        {figure}
      </AppText>
      <AppText color="onPanelMuted" size={isTextScaled ? 'tab' : 'caption'}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

function GoalTile({ nutrient, label, remainingText }: RingDescription) {
  return (
    <PanelTile
      align="center"
      justify="center"
      padding="xs"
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
    </PanelTile>
  );
}

import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getGoalProgress, isGoalMet } from '../../rules/goal.rule';
import { isExact, isLowerBound } from '../../rules/nutrient.rule';
import type { GoalNutrient, Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Panel } from '../Card';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { UnknownMarker } from '../UnknownMarker';

const RING_SIZE = 80;

interface GapSummaryProps {
  nutrient: GoalNutrient;
  totals: Nutrients;
  goal: number;
}

export function GapSummary({ nutrient, totals, goal }: GapSummaryProps) {
  const { t, formatGrams, formatGramCount, formatRemaining } = useFormatter();
  const isLargeText = useIsLargeText();
  const color = `${nutrient}OnPanel` as const;
  const isMet = isGoalMet(totals[nutrient], goal);
  const totalText = formatGrams(totals, nutrient, { goal });
  const goalText = t('nutrients.ofGoal', { goal: formatGramCount(goal) });
  const progressText =
    totals[nutrient] === null ? t('nutrients.includesUnknown') : `${totalText} ${goalText}`;

  return (
    <Panel accessible row gap="md" testID="gap-summary">
      {!isLargeText && (
        <ProgressRing
          color={color}
          progress={getGoalProgress(totals[nutrient], goal)}
          size={RING_SIZE}
        >
          <Icon color={color} name={isMet ? 'check-bold' : 'auto-fix'} />
        </ProgressRing>
      )}
      <Box fill>
        <AppText color={color} size="caption" weight="bold">
          {t(`gap.${nutrient}.today`)}
        </AppText>
        <AppText color="onPanel" size={isExact(totals, nutrient) ? 'title' : 'subheading'}>
          {isMet ? totalText : formatRemaining(totals, nutrient, goal)}
        </AppText>
        <AppText color="onPanelMuted" size="caption">
          {isMet ? goalText : progressText}
        </AppText>
        {isLowerBound(totals, nutrient) && <UnknownMarker isOnPanel nutrients={totals} />}
      </Box>
    </Panel>
  );
}

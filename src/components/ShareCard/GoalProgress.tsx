import { useFormatter } from '../../hooks/useFormatter';
import { getGoalProgress, isGoalMet } from '../../rules/goal.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { ProgressBar } from '../ProgressBar';
import { GoalCheck } from './GoalCheck';

/** A nearly met goal must still leave a visible gap in the bar. */
const MAX_UNMET_PROGRESS = 0.95;

interface GoalProgressProps {
  nutrient: GoalNutrient;
  total: number | null;
  goal: number;
}

/** A bar without animation, so that a capture never catches it partly filled. */
export function GoalProgress({ nutrient, total, goal }: GoalProgressProps) {
  const { t, formatGramCount } = useFormatter();
  const isMet = isGoalMet(total, goal);
  const progress = isMet ? 1 : getGoalProgress(total, goal) * MAX_UNMET_PROGRESS;
  return (
    <Box gap="xs">
      <Box row justify="space-between">
        <AppText color="onPanelMuted" size="caption">
          {t('nutrients.ofGoal', { goal: formatGramCount(goal) })}
        </AppText>
        {isMet && <GoalCheck nutrient={nutrient} size={18} />}
      </Box>
      <ProgressBar color={`${nutrient}OnPanel`} progress={progress} trackColor="panel" />
    </Box>
  );
}

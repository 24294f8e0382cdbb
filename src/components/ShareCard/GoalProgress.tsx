import { useFormatter } from '../../hooks/useFormatter';
import { getGoalProgress, isGoalMet } from '../../rules/goal.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { GoalCheck } from './GoalCheck';

const BAR_HEIGHT = 8;

/** A nearly met goal must still leave a visible gap in the bar. */
const MAX_UNMET_PERCENT = 95;

interface GoalProgressProps {
  nutrient: GoalNutrient;
  total: number | null;
  goal: number;
}

/** A bar without animation, so that a capture never catches it partly filled. */
export function GoalProgress({ nutrient, total, goal }: GoalProgressProps) {
  const { t, formatGramCount } = useFormatter();
  const isMet = isGoalMet(total, goal);
  const percent = isMet ? 100 : getGoalProgress(total, goal) * MAX_UNMET_PERCENT;
  return (
    <Box gap="xs">
      <Box row justify="space-between">
        <AppText color="onPanelMuted" size="caption">
          {t('nutrients.ofGoal', { goal: formatGramCount(goal) })}
        </AppText>
        {isMet && <GoalCheck nutrient={nutrient} size={18} />}
      </Box>
      <Box background="panel" radius="pill">
        <Box
          background={`${nutrient}OnPanel`}
          radius="pill"
          style={{ width: `${percent}%`, height: BAR_HEIGHT }}
        />
      </Box>
    </Box>
  );
}

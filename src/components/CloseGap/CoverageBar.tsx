import { useFormatter } from '../../hooks/useFormatter';
import { getGoalProgress } from '../../rules/goal.rule';
import type { GapSuggestion } from '../../types/gap.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { ProgressBar } from '../ProgressBar';

interface CoverageBarProps {
  suggestion: GapSuggestion;
  nutrient: GoalNutrient;
  remainingGrams: number;
}

/** The share of the gap that a suggestion provides, as a bar and as text. */
export function CoverageBar({ suggestion, nutrient, remainingGrams }: CoverageBarProps) {
  const { nutrients, reachesGoal } = suggestion;
  const { t, formatFigure, formatGramCount } = useFormatter();
  const progress = reachesGoal ? 1 : getGoalProgress(nutrients[nutrient], remainingGrams);
  const coverageText = t('gap.coverage', {
    figure: formatFigure(nutrients, nutrient, { goal: remainingGrams }),
    remaining: formatGramCount(remainingGrams),
  });

  return (
    <Box gap="xs">
      <ProgressBar color={nutrient} progress={progress} trackColor={`${nutrient}Soft`} />
      <AppText size="caption" weight="semibold">
        {reachesGoal ? t('gap.reachesGoal') : coverageText}
      </AppText>
    </Box>
  );
}

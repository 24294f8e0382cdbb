import { compact } from 'es-toolkit';
import { getGoalProgress } from '../rules/goal.rule';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import type { Formatter } from './format.helper';

/** Returns the texts and the filled fraction of one nutrient's ring. */
export function describeGoalRing(
  { t, formatFigure, formatGrams, formatGramCount, formatRemaining }: Formatter,
  totals: Nutrients,
  nutrient: GoalNutrient,
  goal: number | undefined,
) {
  const total = totals[nutrient];
  const label = t(`nutrients.${nutrient}.name`);
  const goalText = goal ? t('nutrients.ofGoal', { goal: formatGramCount(goal) }) : undefined;
  const remainingText = goal ? formatRemaining(totals, nutrient, goal) : undefined;
  const totalText = compact([formatGrams(totals, nutrient, { goal }), goalText]).join(' ');

  return {
    label,
    figure: formatFigure(totals, nutrient, { goal }),
    caption: total === null ? t('nutrients.unknown') : (goalText ?? t('nutrients.grams')),
    progress: goal ? getGoalProgress(total, goal) : 0,
    remainingText,
    accessibilityLabel: compact([label, totalText, remainingText]).join(', '),
  };
}

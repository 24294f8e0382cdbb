import type { TFunction } from 'i18next';
import { isGoalMet } from '../rules/goal.rule';
import { isExact, isLowerBound } from '../rules/nutrient.rule';
import { roundNutrient, type RoundingOptions } from '../rules/rounding.rule';
import type { GoalNutrient, Nutrient, Nutrients } from '../types/nutrient.type';
import type { NumberFormatter } from './numberFormat.helper';

export function createNutrientFormatter(t: TFunction, { formatNumber }: NumberFormatter) {
  /** The figure without its unit: "17.9", "≥ 4", "≈ 230" for kcal, or "?". */
  function formatFigure(nutrients: Nutrients, nutrient: Nutrient, options?: RoundingOptions) {
    const value = roundNutrient(nutrients, nutrient, options);
    if (value === null) {
      return '?';
    }
    if (isLowerBound(nutrients, nutrient)) {
      return `≥\u00A0${formatNumber(value)}`;
    }
    return nutrient === 'kcal' ? `≈\u00A0${formatNumber(value)}` : formatNumber(value);
  }

  /** "17.9 g", "≥ 4 g" or "unknown". */
  function formatGrams(nutrients: Nutrients, nutrient: GoalNutrient, options?: RoundingOptions) {
    return nutrients[nutrient] === null
      ? t('nutrients.unknown')
      : `${formatFigure(nutrients, nutrient, options)}\u00A0g`;
  }

  /** "84 g", for a goal or another exact number of grams. */
  function formatGramCount(grams: number): string {
    return `${formatNumber(grams)}\u00A0g`;
  }

  /** "≈ 230 kcal", "≥ 230 kcal" or "kcal unknown". */
  function formatKcal(nutrients: Nutrients): string {
    return nutrients.kcal === null
      ? t('nutrients.kcal.unknown')
      : `${formatFigure(nutrients, 'kcal')}\u00A0kcal`;
  }

  /** The nutrient's name as it follows a value. */
  function formatNameAfterValue(nutrient: GoalNutrient): string {
    return t(`nutrients.${nutrient}.afterValue`);
  }

  /** "17.9 g protein" or "protein unknown". */
  function formatNamedGrams(nutrients: Nutrients, nutrient: GoalNutrient): string {
    return nutrients[nutrient] === null
      ? t(`nutrients.${nutrient}.unknown`)
      : `${formatGrams(nutrients, nutrient)} ${formatNameAfterValue(nutrient)}`;
  }

  /** "23 g to go", "at most 8 g to go" or "Goal reached". */
  function formatRemaining(nutrients: Nutrients, nutrient: GoalNutrient, goal: number): string {
    if (isGoalMet(nutrients[nutrient], goal)) {
      return t('nutrients.goalReached');
    }
    const total = roundNutrient(nutrients, nutrient, { goal });
    const amount = formatGramCount(goal - (total ?? 0));
    return isExact(nutrients, nutrient)
      ? t('nutrients.remaining', { amount })
      : t('nutrients.remainingAtMost', { amount });
  }

  return {
    formatFigure,
    formatGrams,
    formatGramCount,
    formatKcal,
    formatNameAfterValue,
    formatNamedGrams,
    formatRemaining,
  };
}

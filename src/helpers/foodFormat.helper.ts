import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { GRAMS_PER_OUNCE } from '../constants/unit.constant';
import { isMeasuredUnit } from '../rules/amount.rule';
import type { Amount, Food, FoodAmount, FoodSource, Unit, WeightUnit } from '../types/food.type';
import type { Language } from '../types/language.type';
import type { MealTitle } from '../types/meal.type';
import type { NumberFormatter } from './numberFormat.helper';

export function createFoodFormatter(
  t: TFunction,
  language: Language,
  { formatNumber, formatFraction }: NumberFormatter,
) {
  function formatFoodName(food: Food): string {
    return food.names[language] ?? food.names.en;
  }

  /** Food names contain commas, so the list is separated by dots. */
  function formatFoodNames(items: FoodAmount[]): string {
    return items.map(item => formatFoodName(item.food)).join('\u00A0· ');
  }

  function formatMealName({ name, period }: MealTitle): string {
    return name ?? t(`meal.periods.${period}`);
  }

  /** The unit alone, inflected for `quantity`. A fraction of one takes the singular: "½ cup". */
  const formatUnit = memoize(
    ({ quantity, unit }: Amount): string => t(`units.${unit}`, { count: Math.max(quantity, 1) }),
    { getCacheKey: ({ quantity, unit }) => `${quantity} ${unit}` },
  );

  function formatSource(source: FoodSource): string {
    return t(`search.sources.${source}`);
  }

  /** The singular and the plural, for reading a typed unit. */
  function getUnitNames(unit: Unit): string[] {
    return [1, 2].map(quantity => formatUnit({ quantity, unit }));
  }

  /** "1½ cups", "150 g". */
  function formatAmount(amount: Amount): string {
    const { quantity, unit } = amount;
    const quantityText = isMeasuredUnit(unit)
      ? formatNumber(quantity, 2)
      : formatFraction(quantity);
    return `${quantityText} ${formatUnit(amount)}`;
  }

  /** "per 100 g · USDA". */
  const formatBasis = memoize(
    ({ amount, source }: { amount: Amount; source: FoodSource }): string =>
      t('search.basis', { amount: formatAmount(amount), source: formatSource(source) }),
    { getCacheKey: ({ amount, source }) => `${amount.quantity} ${amount.unit} ${source}` },
  );

  /** A weight in the user's unit: "198 g", "7 oz". */
  function formatWeight(grams: number, unit: WeightUnit): string {
    const quantity = unit === 'oz' ? grams / GRAMS_PER_OUNCE : grams;
    return `${formatNumber(quantity, quantity < 1 ? 2 : 1)}\u00A0${unit}`;
  }

  return {
    formatFoodName,
    formatFoodNames,
    formatMealName,
    formatSource,
    formatUnit,
    getUnitNames,
    formatAmount,
    formatBasis,
    formatWeight,
  };
}

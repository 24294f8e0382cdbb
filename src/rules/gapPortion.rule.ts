import { round } from 'es-toolkit';
import { NUTRIENTS } from '../constants/food.constant';
import type { Amount, Food, Unit } from '../types/food.type';
import type { GapPortion, PortionCriteria } from '../types/gap.type';
import { getBaseQuantity, getItemNutrients, isMeasuredUnit } from './amount.rule';

/** Upper limits for one portion. `quantity` is in grams or milliliters. */
const USUAL_LIMITS = { quantity: 550, protein: 70, fiber: 30, kcal: 500 };
const MULTIPLIED_LIMITS = { quantity: 400, protein: 50, fiber: 28, kcal: 450 };

/** Grams of protein plus fiber per 100 g, from which a label food counts as a supplement. */
const MIN_SUPPLEMENT_CONCENTRATION = 50;

/** Household units that can be filled in part. Other units are multiplied to whole numbers only. */
const DIVISIBLE_UNITS: Unit[] = [
  'tsp',
  'tbsp',
  'cup',
  'glass',
  'mug',
  'bowl',
  'plate',
  'ladle',
  'serving',
  'portion',
];

export function isSupplement({ group, baseUnit, nutrients }: Food): boolean {
  if (group === 'label' && baseUnit === 'g') {
    return (nutrients.protein ?? 0) + (nutrients.fiber ?? 0) >= MIN_SUPPLEMENT_CONCENTRATION;
  }
  return group === 'supplements';
}

/** Lists the multiples of `usualAmount` that qualify. A supplement is never multiplied. */
export function listGapPortions(
  food: Food,
  usualAmount: Amount,
  { nutrient, minGrams, maxGrams, multipliers }: PortionCriteria,
): GapPortion[] {
  const usualGrams = getItemNutrients({ food, amount: usualAmount })[nutrient] ?? 0;
  const portions: GapPortion[] = [];
  for (const multiplier of isSupplement(food) ? [1] : multipliers) {
    const quantity = multiplyQuantity(usualAmount, multiplier);
    const grams = usualGrams * (quantity / usualAmount.quantity);
    if (grams >= minGrams && grams <= maxGrams) {
      const amount = { quantity, unit: usualAmount.unit };
      portions.push({ amount, multiplier, nutrients: getItemNutrients({ food, amount }) });
    }
  }
  return portions.filter(portion => isServable(portion) && isWithinLimits(food, portion));
}

function multiplyQuantity({ quantity, unit }: Amount, multiplier: number): number {
  const product = quantity * multiplier;
  return multiplier !== 1 && isMeasuredUnit(unit) ? round(product, product < 20 ? 1 : 0) : product;
}

/** Rejects multiples such as 1½ eggs or ⅜ cup. */
function isServable({ amount: { quantity, unit }, multiplier }: GapPortion): boolean {
  const step = DIVISIBLE_UNITS.includes(unit) ? 0.25 : 1;
  return multiplier === 1 || isMeasuredUnit(unit) || Number.isInteger(quantity / step);
}

function isWithinLimits(food: Food, { amount, multiplier, nutrients }: GapPortion): boolean {
  const limits = multiplier === 1 ? USUAL_LIMITS : MULTIPLIED_LIMITS;
  return (
    getBaseQuantity({ food, amount }) <= limits.quantity &&
    NUTRIENTS.every(nutrient => (nutrients[nutrient] ?? 0) <= limits[nutrient])
  );
}

import { compact, round } from 'es-toolkit';
import { NUTRIENTS } from '../constants/food.constant';
import type { Amount, Food, Unit } from '../types/food.type';
import type { GapPortion } from '../types/gap.type';
import { getBaseQuantity, getItemNutrients, isMeasuredUnit } from './amount.rule';

const MULTIPLIERS = [1, 1.5, 2];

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

/** Lists 1, 1½ and 2 times `usualAmount`, within the limits. A supplement is never multiplied. */
export function listGapPortions(food: Food, usualAmount: Amount): GapPortion[] {
  const multipliers = isSupplement(food) ? [1] : MULTIPLIERS;
  const portions = multipliers.map(multiplier => {
    const amount = multiplier === 1 ? usualAmount : multiplyAmount(usualAmount, multiplier);
    return amount && { amount, multiplier, nutrients: getItemNutrients({ food, amount }) };
  });
  return compact(portions).filter(portion => isWithinLimits(food, portion));
}

function isWithinLimits(food: Food, { amount, multiplier, nutrients }: GapPortion): boolean {
  const limits = multiplier === 1 ? USUAL_LIMITS : MULTIPLIED_LIMITS;
  return (
    getBaseQuantity({ food, amount }) <= limits.quantity &&
    NUTRIENTS.every(nutrient => (nutrients[nutrient] ?? 0) <= limits[nutrient])
  );
}

/** Returns `null` for an amount that cannot be served, such as 1½ eggs or ⅜ cup. */
function multiplyAmount({ quantity, unit }: Amount, multiplier: number): Amount | null {
  const product = quantity * multiplier;
  if (isMeasuredUnit(unit)) {
    return { quantity: round(product, product < 20 ? 1 : 0), unit };
  }
  const step = DIVISIBLE_UNITS.includes(unit) ? 0.25 : 1;
  return Number.isInteger(product / step) ? { quantity: product, unit } : null;
}

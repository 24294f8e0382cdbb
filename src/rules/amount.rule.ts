import { MAX_AMOUNT, MAX_SERVING_COUNT } from '../constants/limits.constant';
import { GRAMS_PER_OUNCE, WEIGHT_UNITS } from '../constants/unit.constant';
import type { Amount, Food, FoodAmount, Unit } from '../types/food.type';
import type { InputError } from '../types/input.type';
import type { Nutrients } from '../types/nutrient.type';
import { FLOAT_TOLERANCE, scaleNutrients, sumNutrients } from './nutrient.rule';

const MEASURED_UNITS: Unit[] = ['g', 'oz', 'ml', 'flOz'];

/** Distinguishes units that are read from a scale or a jug from those that are counted. */
export function isMeasuredUnit(unit: Unit): boolean {
  return MEASURED_UNITS.includes(unit);
}

export function listUnits(food: Food): Unit[] {
  const portionUnits = food.portions.map(portion => portion.unit);
  return food.baseUnit === 'g' ? [...portionUnits, ...WEIGHT_UNITS] : portionUnits;
}

export function hasUnit(food: Food, unit: Unit): boolean {
  return listUnits(food).includes(unit);
}

/** Returns the size of one `unit` in the base unit of `food`. */
export function getUnitSize(food: Food, unit: Unit): number {
  if (food.baseUnit === 'g' && (unit === 'g' || unit === 'oz')) {
    return unit === 'oz' ? GRAMS_PER_OUNCE : 1;
  }
  const portion = food.portions.find(candidate => candidate.unit === unit);
  if (!portion) {
    throw new RangeError(`unit "${unit}" is not one of the food's units: ${listUnits(food)}`);
  }
  return portion.size;
}

/** Returns the amount in the food's base unit: grams, milliliters or servings. */
export function getBaseQuantity({ food, amount }: FoodAmount): number {
  return amount.quantity * getUnitSize(food, amount.unit);
}

/** Returns `null` for a food whose weight is unknown. */
export function getGrams(foodAmount: FoodAmount): number | null {
  return foodAmount.food.baseUnit === 'g' ? getBaseQuantity(foodAmount) : null;
}

/** Returns the amount that lists quote a food's values for: 100 g, 100 ml or its label's serving. */
export function getReferenceAmount({ source, baseUnit, defaultAmount }: Food): Amount {
  return baseUnit === 'serving' || source === 'label'
    ? defaultAmount
    : { quantity: 100, unit: baseUnit };
}

export function getItemNutrients(item: FoodAmount): Nutrients {
  const referenceQuantity = item.food.baseUnit === 'serving' ? 1 : 100;
  return scaleNutrients(item.food.nutrients, getBaseQuantity(item) / referenceQuantity);
}

export function getTotals(items: FoodAmount[]): Nutrients {
  return sumNutrients(items.map(getItemNutrients));
}

export function validateAmount(foodAmount: FoodAmount): InputError | null {
  const { baseUnit } = foodAmount.food;
  const baseQuantity = getBaseQuantity(foodAmount);
  if (!(baseQuantity > 0)) {
    return { code: 'amountNotPositive' };
  }
  if (baseUnit === 'serving' && baseQuantity > MAX_SERVING_COUNT) {
    return { code: 'tooManyServings', parameters: { max: MAX_SERVING_COUNT } };
  }
  if (baseQuantity > MAX_AMOUNT + FLOAT_TOLERANCE) {
    return { code: 'amountTooLarge', parameters: { max: MAX_AMOUNT, unit: baseUnit } };
  }
  return null;
}

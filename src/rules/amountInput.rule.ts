import { round } from 'es-toolkit';
import { parseMeasure } from '../helpers/number.helper';
import type { Amount, Food, FoodAmount, Unit, WeightUnit } from '../types/food.type';
import type { Parsed } from '../types/input.type';
import {
  getBaseQuantity,
  getGrams,
  getUnitSize,
  hasUnit,
  isMeasuredUnit,
  listUnits,
  validateAmount,
} from './amount.rule';
import { FLOAT_TOLERANCE } from './nutrient.rule';

interface AmountField {
  food: Food;
  selectedUnit: Unit;
  /** Returns the words for `unit` in the user's language. */
  getUnitNames: (unit: Unit) => string[];
}

/** Weight units that can be typed but not selected. */
const LARGE_WEIGHT_UNITS = new Map<string, Amount>([
  ['kg', { quantity: 1000, unit: 'g' }],
  ['lb', { quantity: 16, unit: 'oz' }],
]);

/** Above this weight, a count such as 60 eggs was probably meant as grams. */
const MAX_PLAUSIBLE_COUNTED_GRAMS = 1000;
const MIN_MISTAKEN_QUANTITY = 15;

/** Reads the amount field. A typed unit wins over the selected one: "150 g" is never 150 cups. */
export function parseAmount(text: string, field: AmountField): Parsed<Amount> {
  const { value: measure, error: numberError } = parseMeasure(text);
  if (numberError) {
    return { error: numberError };
  }
  const unitName = measure.unit ?? field.selectedUnit;
  const conversion = LARGE_WEIGHT_UNITS.get(unitName);
  const unit = findUnit(conversion?.unit ?? unitName, field);
  if (!unit) {
    return { error: { code: 'unexpectedUnit', parameters: { unit: unitName } } };
  }
  const amount = { quantity: measure.quantity * (conversion?.quantity ?? 1), unit };
  const error = validateAmount({ food: field.food, amount });
  return error ? { error } : { value: amount };
}

function findUnit(unitName: string, { food, getUnitNames }: AmountField): Unit | undefined {
  return listUnits(food).find(
    unit => unit === unitName || getUnitNames(unit).some(name => name.toLowerCase() === unitName),
  );
}

export function isLikelyMeantAsGrams(foodAmount: FoodAmount): boolean {
  const { quantity, unit } = foodAmount.amount;
  const grams = getGrams(foodAmount) ?? 0;
  return (
    !isMeasuredUnit(unit) &&
    quantity >= MIN_MISTAKEN_QUANTITY &&
    grams > MAX_PLAUSIBLE_COUNTED_GRAMS
  );
}

/** Switching to a measured unit keeps the weight; switching to a counted unit starts at one. */
export function switchUnit(current: FoodAmount, unit: Unit): Amount {
  if (!isMeasuredUnit(unit)) {
    return { quantity: 1, unit };
  }
  const quantity = getBaseQuantity(current) / getUnitSize(current.food, unit);
  return { quantity: round(quantity, getUsefulPrecision(quantity)), unit };
}

function getUsefulPrecision(quantity: number): number {
  if (quantity < 1) {
    return 2;
  }
  return quantity < 50 ? 1 : 0;
}

/** Returns `lastAmount` if it still fits the food, or else the default in the user's unit. */
export function getInitialAmount(
  food: Food,
  lastAmount: Amount | undefined,
  weightUnit: WeightUnit,
): Amount {
  if (
    lastAmount &&
    hasUnit(food, lastAmount.unit) &&
    !validateAmount({ food, amount: lastAmount })
  ) {
    return lastAmount;
  }
  const amount = food.defaultAmount;
  return amount.unit === 'g' && weightUnit === 'oz' ? switchUnit({ food, amount }, 'oz') : amount;
}

/** Moves to the next multiple of the unit's step, and never down to zero. */
export function stepAmount({ quantity, unit }: Amount, direction: 1 | -1): Amount {
  const start = quantity + direction * FLOAT_TOLERANCE;
  const step = getStepSize(unit, start);
  const nextQuantity = (direction > 0 ? Math.ceil(start / step) : Math.floor(start / step)) * step;
  return { quantity: nextQuantity > 0 ? nextQuantity : quantity, unit };
}

function getStepSize(unit: Unit, quantity: number): number {
  if (unit === 'g' || unit === 'ml') {
    return quantity < 50 ? 5 : 10;
  }
  return unit === 'oz' || quantity < 2 ? 0.5 : 1;
}

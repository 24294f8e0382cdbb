import type { Amount, Food, Unit } from '../types/food.type';
import { parseAmount } from './amountInput.rule';

/** A number, then a word that is either its unit or the start of the food's name. */
const LEADING_MEASURE_PATTERN = /^([\d.,/½¼¾]+) ?([^\d\s%]+)( \S)?/;

const PERCENT_WORD_PATTERN = /^(per ?cent|prozent|pour|por|per)$/i;

/** The units that a bare number counts: "3 eggs". */
const PIECE_UNITS: Unit[] = [
  'piece',
  'small',
  'medium',
  'large',
  'slice',
  'deliSlice',
  'pot',
  'bar',
  'fillet',
];

const MAX_PIECE_COUNT = 12;

/** Returns the amount that a search query starts with, as in "6 oz chicken", if it fits `food`. */
export function findQueryAmount(
  query: string,
  food: Food,
  getUnitNames: (unit: Unit) => string[],
): Amount | undefined {
  const [, numberText, word = '', nextWord] = LEADING_MEASURE_PATTERN.exec(query) ?? [];
  if (!numberText || PERCENT_WORD_PATTERN.test(word) || isPartOfName(numberText, food)) {
    return undefined;
  }
  const field = { food, selectedUnit: food.defaultAmount.unit, getUnitNames };
  const amountWithUnit = nextWord ? parseAmount(`${numberText} ${word}`, field).value : undefined;
  const count = parseAmount(numberText, field).value;
  const isPieceCount =
    count && PIECE_UNITS.includes(count.unit) && count.quantity <= MAX_PIECE_COUNT;
  return amountWithUnit ?? (isPieceCount ? count : undefined);
}

function isPartOfName(numberText: string, food: Food): boolean {
  return Object.values(food.names).some(name => name.split(/[\s-]/).includes(numberText));
}

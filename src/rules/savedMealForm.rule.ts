import { clamp } from 'es-toolkit';
import { BATCH_PORTION_RANGE } from '../constants/limits.constant';
import { parseNumber } from '../helpers/number.helper';
import type { Parsed } from '../types/input.type';
import type { SavedMeal, SavedMealField } from '../types/savedMeal.type';
import { parseName } from './name.rule';
import { validatePortionCount } from './savedMeal.rule';

export function parsePortionCount(text: string): Parsed<number> {
  const parsed = parseNumber(text);
  const error = parsed.error ?? validatePortionCount(parsed.value);
  return error ? { error } : parsed;
}

/** Returns the next valid count from the number in `text`, which may itself be invalid. */
export function stepPortionCount(text: string, direction: 1 | -1): number {
  const count = parseNumber(text).value ?? 0;
  const nextCount = direction > 0 ? Math.floor(count) + 1 : Math.ceil(count) - 1;
  return clamp(nextCount, BATCH_PORTION_RANGE.min, BATCH_PORTION_RANGE.max);
}

/** Returns the first field, in the editor's order, that prevents saving. */
export function findInvalidField({ name, portions }: SavedMeal): SavedMealField | null {
  if (parseName(name).error) {
    return 'name';
  }
  return validatePortionCount(portions) ? 'portions' : null;
}

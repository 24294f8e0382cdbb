import { v4 as createId } from 'uuid';
import { BATCH_PORTION_RANGE } from '../constants/limits.constant';
import type { Food } from '../types/food.type';
import type { InputError } from '../types/input.type';
import type { SavedMeal, SavedMealKind } from '../types/savedMeal.type';
import { getTotals } from './amount.rule';
import { scaleNutrients } from './nutrient.rule';

const DEFAULT_BATCH_PORTIONS = 4;

export function createSavedMeal(kind: SavedMealKind, now: Date): SavedMeal {
  return {
    id: createId(),
    kind,
    name: '',
    items: [],
    portions: kind === 'batch' ? DEFAULT_BATCH_PORTIONS : 1,
    folderId: null,
    tags: [],
    coverFileName: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function validatePortionCount(portionCount: number): InputError | null {
  const { min, max } = BATCH_PORTION_RANGE;
  if (portionCount < min || portionCount > max) {
    return { code: 'outOfRange', parameters: { min, max } };
  }
  return Number.isInteger(portionCount) ? null : { code: 'notAnInteger' };
}

/** A batch is logged in portions only: cooking changes its weight by an unknown amount. */
export function convertBatchToFood(batch: SavedMeal): Food {
  return {
    ref: { kind: 'recipe', id: batch.id },
    names: { en: batch.name },
    source: 'recipe',
    group: 'recipe',
    baseUnit: 'serving',
    nutrients: scaleNutrients(getTotals(batch.items), 1 / batch.portions),
    portions: [{ unit: 'portion', size: 1 }],
    defaultAmount: { quantity: 1, unit: 'portion' },
  };
}

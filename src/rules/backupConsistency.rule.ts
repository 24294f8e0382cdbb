import type { BackupError, BackupErrorCode, DiaryRecords } from '../types/backup.type';
import type { Food } from '../types/food.type';
import type { LabelValues } from '../types/labelFood.type';
import type { MealItem } from '../types/meal.type';
import {
  getBaseQuantity,
  getItemNutrients,
  getReferenceAmount,
  hasUnit,
  validateAmount,
} from './amount.rule';
import type { BackupFile } from './backupSchema.rule';
import { getFoodKey } from './food.rule';
import { validateLabel } from './labelForm.rule';
import { FLOAT_TOLERANCE, scaleNutrients } from './nutrient.rule';

export class InconsistentBackupError extends Error {
  readonly backupError: BackupError;

  constructor(code: BackupErrorCode, path: string) {
    super(`Backup check failed with code "${code}" at path "${path}"`);
    this.backupError = { code, path };
  }
}

export function assertAtPath(
  condition: boolean,
  code: BackupErrorCode,
  path: string,
): asserts condition {
  if (!condition) {
    throw new InconsistentBackupError(code, path);
  }
}

/** Checks the values that depend on each other. `records` are the decoded records of `file`. */
export function assertConsistent(file: BackupFile, records: DiaryRecords): void {
  assertUniqueKeys(file.goalHistory, goals => goals.effectiveFrom, 'goalHistory');
  assertUniqueKeys(file.recents, recent => getFoodKey(recent.foodRef), 'recents');
  assertUniqueKeys(file.covers, cover => cover.fileName, 'covers');
  for (const key of ['meals', 'savedMeals', 'labelFoods', 'folders', 'foodSnapshots'] as const) {
    assertUniqueKeys<{ id: unknown }>(file[key], record => record.id, key);
  }
  file.labelFoods.forEach((label, index) =>
    assertAtPath(isPossibleLabel(label), 'invalidValue', `labelFoods[${index}]`),
  );
  file.foodSnapshots.forEach(({ food }, index) => assertFood(food, `foodSnapshots[${index}]`));
  records.meals.forEach((meal, index) =>
    assertItems(meal.items, isWithinAmountLimit, `meals[${index}].items`),
  );
  assertSavedMeals(file, records);
}

function assertUniqueKeys<Entry>(
  entries: Entry[],
  getKey: (entry: Entry) => unknown,
  path: string,
): void {
  const keys = new Set();
  entries.map(getKey).forEach((key, index) => {
    assertAtPath(!keys.has(key), 'duplicateId', `${path}[${index}]`);
    keys.add(key);
  });
}

function assertSavedMeals({ folders, covers }: BackupFile, { savedMeals }: DiaryRecords): void {
  const folderIds = new Set([null, ...folders.map(folder => folder.id)]);
  const coverNames = new Set([null, ...covers.map(cover => cover.fileName)]);
  // Raising a label's serving weight can take a saved meal's item past the amount limit.
  const isValidAmount = (item: MealItem) =>
    item.food.source === 'label' || isWithinAmountLimit(item);
  savedMeals.forEach(({ items, folderId, coverFileName }, index) => {
    const path = `savedMeals[${index}]`;
    assertItems(items, isValidAmount, `${path}.items`);
    assertAtPath(folderIds.has(folderId), 'danglingReference', `${path}.folderId`);
    assertAtPath(coverNames.has(coverFileName), 'danglingReference', `${path}.coverFileName`);
  });
}

function assertItems(items: MealItem[], isValidAmount: (item: MealItem) => boolean, path: string) {
  assertUniqueKeys(items, item => item.id, path);
  items.forEach((item, index) => {
    assertAtPath(hasUnit(item.food, item.amount.unit), 'unknownUnit', `${path}[${index}].unit`);
    assertAtPath(isValidAmount(item), 'invalidValue', `${path}[${index}].quantity`);
  });
}

function assertFood(food: Food, path: string): void {
  const units = [food.defaultAmount.unit, getReferenceAmount(food).unit];
  const hasOwnUnits = units.every(unit => hasUnit(food, unit));
  assertAtPath(hasOwnUnits, 'unknownUnit', path);
  // A batch has any number of ingredients, so its values have no upper limit.
  assertAtPath(
    food.source === 'recipe' || isPossibleLabel(deriveLabel(food)),
    'invalidValue',
    path,
  );
}

/** Returns the values that the food's label or table states, less any float error. */
function deriveLabel(food: Food): LabelValues {
  const amount = food.source === 'label' ? food.defaultAmount : getReferenceAmount(food);
  return {
    name: food.names.en,
    basis: 'serving',
    servingGrams: food.baseUnit === 'serving' ? null : getBaseQuantity({ food, amount }),
    ...scaleNutrients(getItemNutrients({ food, amount }), 1 - FLOAT_TOLERANCE),
  };
}

function isPossibleLabel(label: LabelValues): boolean {
  return Object.keys(validateLabel(label)).length === 0;
}

function isWithinAmountLimit(item: MealItem): boolean {
  return validateAmount(item) === null;
}

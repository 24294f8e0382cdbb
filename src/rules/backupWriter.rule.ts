import { memoize, omit } from 'es-toolkit';
import { BACKUP_SCHEMA_VERSION } from '../constants/backup.constant';
import { toDateKey } from '../helpers/date.helper';
import type { Backup } from '../types/backup.type';
import type { Food } from '../types/food.type';
import type { MealItem } from '../types/meal.type';
import type { Nutrients } from '../types/nutrient.type';
import { getTotals } from './amount.rule';
import type { BackupFile, BackupFileItem } from './backupSchema.rule';
import { findGoalsForDate } from './goal.rule';
import { roundNutrient } from './rounding.rule';

/** Returns the text of the backup file. See docs/backup.md. */
export function serializeBackup({ exportedAt, records, preferences, covers }: Backup): string {
  const { foodSnapshots, encodeItem } = createItemEncoder();
  const meals = records.meals.map(meal => ({
    ...meal,
    items: meal.items.map(encodeItem),
    totals: getRoundedTotals(meal.items),
  }));
  const savedMeals = records.savedMeals.map(savedMeal => ({
    ...savedMeal,
    items: savedMeal.items.map(encodeItem),
  }));
  const currentGoals = findGoalsForDate(records.goalHistory, toDateKey(new Date(exportedAt)));
  const file: BackupFile = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    ...preferences,
    goals: currentGoals && omit(currentGoals, ['effectiveFrom', 'updatedAt']),
    ...records,
    meals,
    savedMeals,
    foodSnapshots,
    covers,
  };
  return JSON.stringify(file);
}

/** `encodeItem` adds the item's food to `foodSnapshots`, unless an equal one is already there. */
function createItemEncoder() {
  const foodSnapshots: BackupFile['foodSnapshots'] = [];

  function addSnapshot(food: Food): number {
    const id = foodSnapshots.length + 1;
    foodSnapshots.push({ id, food });
    return id;
  }

  const serializeFood = memoize((food: Food) => JSON.stringify(food));
  const getSnapshotId = memoize(addSnapshot, { getCacheKey: serializeFood });

  function encodeItem({ id, food, amount }: MealItem): BackupFileItem {
    return { id, snapshotId: getSnapshotId(food), quantity: amount.quantity, unit: amount.unit };
  }

  return { foodSnapshots, encodeItem };
}

function getRoundedTotals(items: MealItem[]): Nutrients {
  const totals = getTotals(items);
  return {
    protein: roundNutrient(totals, 'protein'),
    fiber: roundNutrient(totals, 'fiber'),
    kcal: roundNutrient(totals, 'kcal'),
    lowerBounds: totals.lowerBounds,
  };
}

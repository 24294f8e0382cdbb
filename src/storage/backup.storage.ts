import { chunk } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import type { DiaryRecords } from '../types/backup.type';
import { selectFolders, upsertFolders } from './folder.storage';
import { selectGoalHistory, upsertGoals } from './goal.storage';
import { selectLabelFoods, upsertLabelFoods } from './labelFood.storage';
import { ALL_DATES, selectMealsInRange, upsertMeals } from './meal.storage';
import { selectRecents, upsertRecents } from './recent.storage';
import { selectSavedMeals, upsertSavedMeals } from './savedMeal.storage';

const MEALS_PER_PROGRESS_STEP = 1000;

const RECORD_TABLES = [
  'meals',
  'saved_meals',
  'food_snapshots',
  'folders',
  'label_foods',
  'recents',
  'goals',
];

export async function selectRecords(sql: SqlExecutor): Promise<DiaryRecords> {
  return {
    goalHistory: await selectGoalHistory(sql),
    meals: await selectMealsInRange(sql, ALL_DATES),
    savedMeals: await selectSavedMeals(sql),
    labelFoods: await selectLabelFoods(sql),
    folders: await selectFolders(sql),
    recents: await selectRecents(sql),
  };
}

/** Calls `onMealsWritten` with the size of each batch of meals that it has written. */
export async function upsertRecords(
  sql: SqlExecutor,
  records: DiaryRecords,
  onMealsWritten?: (mealCount: number) => void,
): Promise<void> {
  await upsertGoals(sql, records.goalHistory);
  await upsertFolders(sql, records.folders);
  await upsertSavedMeals(sql, records.savedMeals);
  await upsertLabelFoods(sql, records.labelFoods);
  await upsertRecents(sql, records.recents);
  for (const meals of chunk(records.meals, MEALS_PER_PROGRESS_STEP)) {
    await upsertMeals(sql, meals);
    onMealsWritten?.(meals.length);
  }
}

export async function deleteAllRecords(sql: SqlExecutor): Promise<void> {
  for (const tableName of RECORD_TABLES) {
    await sql.execute(`DELETE FROM ${tableName}`);
  }
}

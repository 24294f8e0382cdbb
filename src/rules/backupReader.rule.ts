import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { BACKUP_SCHEMA_VERSION } from '../constants/backup.constant';
import type {
  Backup,
  BackupError,
  BackupErrorCode,
  DiaryRecords,
  ParsedBackup,
} from '../types/backup.type';
import type { MealItem } from '../types/meal.type';
import { assertAtPath, assertConsistent, InconsistentBackupError } from './backupConsistency.rule';
import {
  backupFileSchema,
  backupHeaderSchema,
  type BackupFile,
  type BackupFileItem,
} from './backupSchema.rule';

const JSON_OBJECT_START_PATTERN = /^\{\s*"/;

/** The opening brace of a UTF-16 file of either byte order, when the file is read as UTF-8. */
const UTF16_OBJECT_START = '{\0';

/** Validates every record of a backup file. Never throws. */
export function parseBackup(text: string): ParsedBackup {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const [syntaxError, content] = attempt((): unknown => JSON.parse(json));
  if (syntaxError) {
    return { error: { code: classifySyntaxError(json) } };
  }
  const header = backupHeaderSchema.safeParse(content);
  if (!header.success) {
    return { error: { code: 'notABackup' } };
  }
  if (header.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    return { error: { code: 'newerVersion' } };
  }
  try {
    return { backup: decodeBackup(backupFileSchema.parse(content)) };
  } catch (error) {
    return { error: classifyContentError(error) };
  }
}

function classifySyntaxError(json: string): BackupErrorCode {
  if (json === '') {
    return 'empty';
  }
  if (json.slice(0, 5).includes(UTF16_OBJECT_START)) {
    return 'utf16';
  }
  return JSON_OBJECT_START_PATTERN.test(json) ? 'malformed' : 'notABackup';
}

function classifyContentError(error: unknown): BackupError {
  if (error instanceof InconsistentBackupError) {
    return error.backupError;
  }
  const firstIssue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return { code: 'invalidValue', path: firstIssue && z.core.toDotPath(firstIssue.path) };
}

function decodeBackup(file: BackupFile): Backup {
  const { exportedAt, settings, reviewUnlock, covers } = file;
  const records = decodeRecords(file);
  assertConsistent(file, records);
  return { exportedAt, records, preferences: { settings, reviewUnlock }, covers };
}

function decodeRecords(file: BackupFile): DiaryRecords {
  const foods = new Map(file.foodSnapshots.map(({ id, food }) => [id, food]));

  function decodeItems(items: BackupFileItem[], path: string): MealItem[] {
    return items.map(({ id, snapshotId, quantity, unit }, index) => {
      const food = foods.get(snapshotId);
      assertAtPath(food !== undefined, 'danglingReference', `${path}[${index}].snapshotId`);
      return { id, food, amount: { quantity, unit } };
    });
  }

  return {
    goalHistory: file.goalHistory,
    meals: file.meals.map((meal, index) => ({
      ...meal,
      items: decodeItems(meal.items, `meals[${index}].items`),
    })),
    savedMeals: file.savedMeals.map((savedMeal, index) => ({
      ...savedMeal,
      items: decodeItems(savedMeal.items, `savedMeals[${index}].items`),
    })),
    labelFoods: file.labelFoods,
    folders: file.folders,
    recents: file.recents,
  };
}

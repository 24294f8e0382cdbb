import { attemptAsync } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import {
  combinePreferences,
  findEditsSinceReplace,
  findNewerRecords,
  isDiaryEmpty,
} from '../rules/backupMerge.rule';
import { deleteAllRecords, selectRecords, upsertRecords } from '../storage/backup.storage';
import { readBackupPreferences, writeBackupPreferences } from '../storage/preference.storage';
import type {
  Backup,
  BackupPreferences,
  DiaryRecords,
  ReplaceReceipt,
  RestoreMode,
} from '../types/backup.type';
import type { ServiceContext } from './context.service';

export interface RestoreRequest {
  backup: Backup;
  mode: RestoreMode;
  /** Receives the fraction of the backup's covers and meals that has been written. */
  onProgress?: (fraction: number) => void;
}

export interface RestoreResult {
  /** The preferences that apply from now on. */
  preferences: BackupPreferences;
  /** Preferences are stored after the diary's transaction, so they can fail on their own. */
  arePreferencesStored: boolean;
  /** Set after a replace. */
  receipt?: ReplaceReceipt;
}

/** If this rejects, the diary, its covers and the preferences are unchanged. */
export async function restoreBackup(
  context: ServiceContext,
  request: RestoreRequest,
): Promise<RestoreResult> {
  const { backup, mode } = request;
  const previousPreferences = await readBackupPreferences(context.platform.keyValueStore);
  const previousRecords = await writeCoversAndRecords(context, request);
  const preferences = combinePreferences(previousPreferences, backup.preferences, {
    shouldRestoreSettings: mode === 'replace' || isDiaryEmpty(previousRecords),
  });
  const result = await storePreferences(context, preferences);
  const receipt = { previousRecords, previousPreferences, restoredRecords: backup.records };
  return mode === 'replace' ? { ...result, receipt } : result;
}

/** Restores the diary from before a replace, and keeps what was added or edited since. */
export async function undoReplace(
  context: ServiceContext,
  receipt: ReplaceReceipt,
): Promise<RestoreResult> {
  await context.diary.write(async sql => {
    const laterEdits = findEditsSinceReplace(await selectRecords(sql), receipt);
    await deleteAllRecords(sql);
    await upsertRecords(sql, receipt.previousRecords);
    await upsertRecords(sql, laterEdits);
  });
  return storePreferences(context, receipt.previousPreferences);
}

/**
 * Resolves to the records from before the write. Cover files are immutable, so existing ones are
 * neither rewritten nor removed: `undoReplace` needs them, and the next start removes unused ones.
 */
async function writeCoversAndRecords({ diary, platform }: ServiceContext, request: RestoreRequest) {
  const { backup, onProgress } = request;
  const existingFileNames = new Set(await platform.covers.listCovers());
  const newCovers = backup.covers.filter(cover => !existingFileNames.has(cover.fileName));
  const totalCount = newCovers.length + backup.records.meals.length;
  let writtenCount = 0;

  function advanceProgress(count: number): void {
    writtenCount += count;
    onProgress?.(writtenCount / totalCount);
  }

  try {
    for (const { fileName, base64 } of newCovers) {
      await platform.covers.writeCover(fileName, base64);
      advanceProgress(1);
    }
    return await diary.write(sql => writeRecords(sql, request, advanceProgress));
  } catch (error) {
    await Promise.allSettled(newCovers.map(cover => platform.covers.removeCover(cover.fileName)));
    throw error;
  }
}

async function writeRecords(
  sql: SqlExecutor,
  { backup, mode }: RestoreRequest,
  onMealsWritten: (mealCount: number) => void,
): Promise<DiaryRecords> {
  const previousRecords = await selectRecords(sql);
  if (mode === 'replace') {
    await deleteAllRecords(sql);
    await upsertRecords(sql, backup.records, onMealsWritten);
  } else {
    await upsertRecords(sql, findNewerRecords(backup.records, previousRecords), onMealsWritten);
  }
  return previousRecords;
}

async function storePreferences({ platform }: ServiceContext, preferences: BackupPreferences) {
  const [error] = await attemptAsync(() =>
    writeBackupPreferences(platform.keyValueStore, preferences),
  );
  return { preferences, arePreferencesStored: error === null };
}

import { compact, uniq } from 'es-toolkit';
import { MAX_BACKUP_BYTES } from '../constants/backup.constant';
import { toDateKey } from '../helpers/date.helper';
import type { ShareOutcome } from '../platform/file.interface';
import type { CoverStore } from '../platform/image.interface';
import { serializeBackup } from '../rules/backupWriter.rule';
import { selectRecords } from '../storage/backup.storage';
import { readBackupPreferences } from '../storage/preference.storage';
import type { Backup, BackupCover } from '../types/backup.type';
import type { SavedMeal } from '../types/savedMeal.type';
import type { ServiceContext } from './context.service';

// Hermes has this global, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** `tooLarge` means that restore would refuse the file, so it was not shared. */
export type ExportOutcome = ShareOutcome | 'tooLarge';

/** Writes the backup file and opens the share sheet with it. */
export async function exportBackup(context: ServiceContext): Promise<ExportOutcome> {
  const { files, clock } = context.platform;
  const text = serializeBackup(await createBackup(context));
  if (new TextEncoder().encode(text).byteLength > MAX_BACKUP_BYTES) {
    return 'tooLarge';
  }
  const fileName = `lupini-backup-${toDateKey(clock.getNow())}.json`;
  return files.shareFile(await files.writeTextFile(fileName, 'application/json', text));
}

export async function createBackup({ diary, platform }: ServiceContext): Promise<Backup> {
  const records = await diary.read(selectRecords);
  const savedMeals = await clearMissingCovers(platform.covers, records.savedMeals);
  return {
    exportedAt: platform.clock.getNow().toISOString(),
    records: { ...records, savedMeals },
    preferences: await readBackupPreferences(platform.keyValueStore),
    covers: await readCovers(platform.covers, savedMeals),
  };
}

/** A lost cover file must not prevent a backup of everything else. */
async function clearMissingCovers(store: CoverStore, savedMeals: SavedMeal[]) {
  const fileNames = new Set<string | null>(await store.listCovers());
  return savedMeals.map(savedMeal =>
    fileNames.has(savedMeal.coverFileName) ? savedMeal : { ...savedMeal, coverFileName: null },
  );
}

async function readCovers(store: CoverStore, savedMeals: SavedMeal[]): Promise<BackupCover[]> {
  const covers: BackupCover[] = [];
  for (const fileName of uniq(compact(savedMeals.map(savedMeal => savedMeal.coverFileName)))) {
    covers.push({ fileName, base64: await store.readCover(fileName) });
  }
  return covers;
}

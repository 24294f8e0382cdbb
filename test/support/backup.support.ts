import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { exportBackup } from '../../src/services/backupExport.service';
import { restoreBackup } from '../../src/services/backupRestore.service';
import { selectRecords } from '../../src/storage/backup.storage';
import { readPreferences } from '../../src/storage/preference.storage';
import { createTestContext } from './diary.support';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/v1', fileName));
}

/** Two meals, a batch, a label food, and a favorite with a folder and a cover. */
export const FIXTURE_BACKUP_TEXT = readFixture('backup.json').toString();

export async function exportBackupText(context) {
  await exportBackup(context);
  return context.platform.files.sharedFiles.at(-1).text;
}

export function restoreBackupText(context, text, mode) {
  const { backup, error } = parseBackup(text);
  if (error) {
    throw new Error(`parseBackup refused the text with ${JSON.stringify(error)}`);
  }
  return restoreBackup(context, { backup, mode });
}

/** Returns a new install on which `text` has replaced the diary. */
export async function createRestoredContext(text = FIXTURE_BACKUP_TEXT) {
  const context = createTestContext();
  await restoreBackupText(context, text, 'replace');
  return context;
}

export function readRecords(context) {
  return context.diary.read(selectRecords);
}

/** Returns everything that a restore can change. */
export async function readStoredData(context) {
  const { covers, keyValueStore } = context.platform;
  const base64ByCoverName = {};
  for (const fileName of await covers.listCovers()) {
    base64ByCoverName[fileName] = await covers.readCover(fileName);
  }
  return {
    records: await readRecords(context),
    preferences: await readPreferences(keyValueStore),
    base64ByCoverName,
  };
}

import { pick } from 'es-toolkit';
import type { KeyValueStore } from '../platform/platform.interface';
import type { BackupPreferences } from '../types/backup.type';
import { readPreferences, writePreferences } from './preference.storage';

export async function readBackupPreferences(store: KeyValueStore): Promise<BackupPreferences> {
  const { settings, reviewUnlock } = await readPreferences(store);
  return { settings: pick(settings, ['language', 'unit', 'theme']), reviewUnlock };
}

/** Keeps the settings that a backup does not hold. */
export async function writeBackupPreferences(
  store: KeyValueStore,
  { settings, reviewUnlock }: BackupPreferences,
): Promise<void> {
  const stored = await readPreferences(store);
  await writePreferences(store, { reviewUnlock, settings: { ...stored.settings, ...settings } });
}

import { readBackupPreferences } from '../storage/preference.storage';
import { restoreBackup, type RestoreRequest, type RestoreResult } from './backupRestore.service';
import type { ServiceContext } from './context.service';

export function archiveUnreadableDiary({ diary }: ServiceContext): Promise<void> {
  return diary.archiveIfUnreadable();
}

/**
 * Restores by merging, so that a diary that does open after all loses nothing. The phone keeps its
 * settings: they are outside the diary, and newer than the backup's.
 */
export async function recoverFromBackup(
  context: ServiceContext,
  { backup, onProgress }: Omit<RestoreRequest, 'mode'>,
): Promise<RestoreResult> {
  await archiveUnreadableDiary(context);
  const { settings } = await readBackupPreferences(context.platform.keyValueStore);
  const preferences = { ...backup.preferences, settings };
  return restoreBackup(context, { backup: { ...backup, preferences }, mode: 'merge', onProgress });
}

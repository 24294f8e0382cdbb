import { asyncNoop, attemptAsync } from 'es-toolkit';
import { restoreBackup, type RestoreRequest, type RestoreResult } from './backupRestore.service';
import type { ServiceContext } from './context.service';

/**
 * Moves a diary that does not open to a new name, so that the next read creates an empty one.
 * A diary that opens stays: only a closed file may be moved.
 */
export async function archiveUnreadableDiary({ diary, platform }: ServiceContext): Promise<void> {
  const [openError] = await attemptAsync(() => diary.read(asyncNoop));
  if (openError) {
    await platform.databases.archiveDiary();
  }
}

/** Restores by merging, so that a diary that does open after all loses nothing. */
export async function recoverFromBackup(
  context: ServiceContext,
  request: Omit<RestoreRequest, 'mode'>,
): Promise<RestoreResult> {
  await archiveUnreadableDiary(context);
  return restoreBackup(context, { ...request, mode: 'merge' });
}

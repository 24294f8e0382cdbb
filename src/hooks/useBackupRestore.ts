import { useState } from 'react';
import { i18n } from '../locales/i18n';
import type { RestoreRequest } from '../services/backupRestore.service';
import { useRestoreBackupMutation } from '../store/backup.api';
import { selectLastReplaceReceipt } from '../store/backup.slice';
import { undoLastReplace } from '../store/backup.thunk';
import type { RestoreMode } from '../types/backup.type';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast, type Toast } from './useToast';

/** Uses `i18n.t`, since a replace or its undo may just have changed the language. */
function createResultToast(action: RestoreMode | 'undo', arePreferencesStored: boolean): Toast {
  return arePreferencesStored
    ? { message: i18n.t(`backup.results.${action}`) }
    : { message: i18n.t('backup.settingsNotSaved'), tone: 'danger' };
}

/** `restore` and `runUndo` report success as a toast, and reject on failure. */
export function useBackupRestore() {
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();
  const canUndo = useAppSelector(state => selectLastReplaceReceipt(state) !== undefined);
  const [restoreBackup] = useRestoreBackupMutation();
  const [isUndoing, setIsUndoing] = useState(false);

  async function runUndo(): Promise<void> {
    // The toast's Undo must not start a second undo while this one runs.
    hideToast();
    setIsUndoing(true);
    const result = await dispatch(undoLastReplace()).finally(() => setIsUndoing(false));
    showToast(createResultToast('undo', result.arePreferencesStored));
  }

  async function restore(request: RestoreRequest): Promise<void> {
    const result = await restoreBackup(request).unwrap();
    showToast({
      ...createResultToast(request.mode, result.arePreferencesStored),
      onUndo: request.mode === 'replace' ? runUndo : undefined,
    });
  }

  return { restore, runUndo, canUndo, isUndoing };
}

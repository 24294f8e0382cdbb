import { useStore } from 'react-redux';
import { i18n } from '../locales/i18n';
import type { RestoreRequest } from '../services/backupRestore.service';
import { useRestoreBackupMutation, useUndoReplaceMutation } from '../store/backup.api';
import { popReplaceReceipt, selectLastReplaceReceipt } from '../store/backup.slice';
import type { RootState } from '../store/root.reducer';
import type { RestoreMode } from '../types/backup.type';
import { useAppSelector } from './useStore';
import { useToast, type Toast } from './useToast';

/** Uses `i18n.t`, since a replace or its undo may just have changed the language. */
function createResultToast(action: RestoreMode | 'undo', arePreferencesStored: boolean): Toast {
  return arePreferencesStored
    ? { message: i18n.t(`backup.results.${action}`) }
    : { message: i18n.t('backup.settingsNotSaved'), tone: 'danger' };
}

/** `restore` and `undoLastReplace` report success as a toast, and reject on failure. */
export function useBackupRestore() {
  const store = useStore<RootState>();
  const { showToast, hideToast } = useToast();
  const canUndo = useAppSelector(state => selectLastReplaceReceipt(state) !== undefined);
  const [restoreBackup] = useRestoreBackupMutation();
  const [undoReplace, { isLoading: isUndoing }] = useUndoReplaceMutation();

  async function undoLastReplace(): Promise<void> {
    const receipt = selectLastReplaceReceipt(store.getState());
    if (receipt) {
      // The toast's Undo must not start a second undo while this one runs.
      hideToast();
      const { arePreferencesStored } = await undoReplace(receipt).unwrap();
      store.dispatch(popReplaceReceipt());
      showToast(createResultToast('undo', arePreferencesStored));
    }
  }

  async function restore(request: RestoreRequest): Promise<void> {
    const { arePreferencesStored } = await restoreBackup(request).unwrap();
    showToast({
      ...createResultToast(request.mode, arePreferencesStored),
      onUndo: request.mode === 'replace' ? undoLastReplace : undefined,
    });
  }

  return { restore, undoLastReplace, canUndo, isUndoing };
}

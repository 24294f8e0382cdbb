import { noop } from 'es-toolkit';
import { exportBackup, type ExportOutcome } from '../services/backupExport.service';
import { pickBackup } from '../services/backupPicker.service';
import type { ParsedBackup } from '../types/backup.type';
import { backupApi } from './backup.api';
import { popReplaceReceipt, selectLastReplaceReceipt } from './backup.slice';
import { saveSettings } from './preference.thunk';
import type { AppThunk } from './root.reducer';

export function recordExport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const lastExportedAt = platform.clock.getNow().toISOString();
    // If this write fails, the backup still exists, and the next start shows the earlier date.
    await dispatch(saveSettings({ lastExportedAt })).catch(noop);
  };
}

/** Exports a backup, and records the time if the user chose a destination. */
export function shareBackup(): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, _getState, context) => {
    const outcome = await exportBackup(context);
    if (outcome === 'shared') {
      await dispatch(recordExport());
    }
    return outcome;
  };
}

/** Not an endpoint, so that the store does not keep the file's contents. */
export function pickBackupFile(): AppThunk<Promise<ParsedBackup | null>> {
  return (_dispatch, _getState, context) => pickBackup(context);
}

export function undoLastReplace(): AppThunk<Promise<{ arePreferencesStored: boolean }>> {
  return async (dispatch, getState) => {
    const receipt = selectLastReplaceReceipt(getState());
    if (!receipt) {
      throw new Error('undoLastReplace requires a receipt, but replaceReceipts is empty');
    }
    const result = await dispatch(backupApi.endpoints.undoReplace.initiate(receipt)).unwrap();
    dispatch(popReplaceReceipt());
    return result;
  };
}

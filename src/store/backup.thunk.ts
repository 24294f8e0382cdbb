import { pickBackup } from '../services/backupPicker.service';
import type { RestoreResult } from '../services/backupRestore.service';
import type { ParsedBackup } from '../types/backup.type';
import { pushReplaceReceipt } from './backup.slice';
import { selectSettings, setPreferences } from './preference.slice';
import type { AppThunk } from './root.reducer';

/** Not an endpoint, so that the store does not keep the file's contents. */
export function pickBackupFile(): AppThunk<Promise<ParsedBackup | null>> {
  return (_dispatch, _getState, context) => pickBackup(context);
}

export function applyRestoreResult({ preferences, receipt }: RestoreResult): AppThunk<void> {
  return (dispatch, getState) => {
    const settings = { ...selectSettings(getState()), ...preferences.settings };
    dispatch(setPreferences({ settings, reviewUnlock: preferences.reviewUnlock }));
    if (receipt) {
      dispatch(pushReplaceReceipt(receipt));
    }
  };
}

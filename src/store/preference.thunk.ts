import { writePreferences } from '../storage/preference.storage';
import type { Preferences, Settings } from '../types/preference.type';
import { selectSettings, setPreferences } from './preference.slice';
import type { AppThunk } from './root.reducer';

/** Applies `changes` at once. Rejects if they could not be stored for the next start. */
export function savePreferences(changes: Partial<Preferences>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { platform }) => {
    dispatch(setPreferences(changes));
    return writePreferences(platform.keyValueStore, changes);
  };
}

export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(savePreferences({ settings: { ...selectSettings(getState()), ...changes } }));
}

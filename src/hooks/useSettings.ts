import { selectSettings } from '../store/preference.slice';
import { saveSettings } from '../store/preference.thunk';
import type { Settings } from '../types/preference.type';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWriteFeedback } from './useWriteFeedback';

export function useSettings() {
  const dispatch = useAppDispatch();
  const { reportWrite } = useWriteFeedback();

  /** Applies `changes` at once, and shows a toast if they could not be stored. */
  function changeSettings(changes: Partial<Settings>): void {
    reportWrite(dispatch(saveSettings(changes)));
  }

  return { settings: useAppSelector(selectSettings), changeSettings };
}

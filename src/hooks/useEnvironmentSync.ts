import { useEffect } from 'react';
import { AppState } from 'react-native';
import { readEnvironment, setEnvironment } from '../store/environment.slice';
import { resumeApp } from '../store/lifecycle.action';
import { usePlatform } from './usePlatform';
import { useAppDispatch } from './useStore';

/** Polling also catches a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 5000;

/** Synchronizes the store's date, hour and locale with the device. */
export function useEnvironmentSync(): void {
  const dispatch = useAppDispatch();
  const platform = usePlatform();

  useEffect(() => {
    const syncEnvironment = () => dispatch(setEnvironment(readEnvironment(platform)));
    const intervalId = setInterval(syncEnvironment, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncEnvironment();
        dispatch(resumeApp());
      }
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [dispatch, platform]);
}

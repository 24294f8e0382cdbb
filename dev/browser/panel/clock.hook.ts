import { useEffect, useReducer } from 'react';
import { browserClock } from '../platform/clock.browser';

const TICK_INTERVAL_MS = 1000;

/** Returns the simulated phone's time, and renders again as it advances. */
export function usePhoneTime(): Date {
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(incrementTickCount, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return browserClock.getNow();
}

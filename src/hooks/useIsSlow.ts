import { useEffect, useState } from 'react';

/** A spinner for less time than this would only flicker, and delay the result. */
const SLOW_THRESHOLD_MS = 200;

/** Whether `isPending` has been true for long enough to show progress. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isPending]);

  return isPending && isSlow;
}

import { useEffect, useState } from 'react';
import { SPINNER_DELAY_MS } from '../constants/layout.constant';

/** Whether `isPending` has been true for long enough to show progress. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isPending]);

  return isPending && isSlow;
}

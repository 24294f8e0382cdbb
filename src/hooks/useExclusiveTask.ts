import { useRef, useState } from 'react';
import { SPINNER_DELAY_MS } from '../constants/layout.constant';

/** Runs one task at a time and ignores the others. A fast task causes no render. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  const [isSlow, setIsSlow] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    try {
      await task();
    } finally {
      clearTimeout(timeoutId);
      setIsSlow(false);
      isRunningRef.current = false;
    }
  }

  return { runTask, isSlow };
}

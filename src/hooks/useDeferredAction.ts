import { useRef } from 'react';

/**
 * Holds an action until a modal has finished hiding. On iOS, presenting another modal or
 * navigating while one is still being dismissed fails.
 */
export function useDeferredAction() {
  const actionRef = useRef<(() => void) | null>(null);

  function deferAction(action: () => void): void {
    actionRef.current = action;
  }

  function runDeferredAction(): void {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return { deferAction, runDeferredAction };
}

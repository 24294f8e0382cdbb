import { useCallback, useState } from 'react';

export interface SheetState<Value = void> {
  isVisible: boolean;
  /** The value of the last `open`. It outlives `close`, so the sheet can render as it hides. */
  value: Value | undefined;
  open: (value: Value) => void;
  close: () => void;
}

export function useSheet<Value = void>(): SheetState<Value> {
  const [isVisible, setIsVisible] = useState(false);
  const [value, setValue] = useState<Value>();
  const open = useCallback((nextValue: Value) => {
    setValue(nextValue);
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);
  return { isVisible, value, open, close };
}

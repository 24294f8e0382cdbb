import { startTransition, useEffect, useState } from 'react';
import { waitForNextFrame } from '../helpers/frame.helper';

/** Follows `value` a frame later. React can render a `useDeferredValue` before that frame. */
export function useValueAfterPaint<Value extends object | undefined>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => {
    waitForNextFrame().then(() => startTransition(() => setPaintedValue(value)));
  }, [value]);
  return paintedValue;
}

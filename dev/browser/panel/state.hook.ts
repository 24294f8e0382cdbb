import { useEffect, useState } from 'react';
import type { SharedState } from '../state/shared.state';

export function useSharedState<Value>(state: SharedState<Value>): [Value, (value: Value) => void] {
  const [value, setValue] = useState(state.read);

  useEffect(() => state.subscribe(() => setValue(state.read())), [state]);

  function writeValue(nextValue: Value): void {
    state.write(nextValue);
    setValue(nextValue);
  }

  return [value, writeValue];
}

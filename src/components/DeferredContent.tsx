import { useDeferredValue, type PropsWithChildren } from 'react';

/** Renders its children at low priority, so that the content above them is painted first. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}

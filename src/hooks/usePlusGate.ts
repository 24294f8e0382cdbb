import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Runs `action` at once with Plus. Otherwise it opens the paywall, and runs it after a purchase. */
export type RequirePlus = (action?: () => void) => void;

export const PlusGateContext = createContext<RequirePlus | null>(null);

/** The one gate for every paid feature. */
export function usePlusGate(): RequirePlus {
  return useRequiredContext(PlusGateContext, 'PlusGateContext');
}

import { debounce } from 'es-toolkit';
import { useMemo } from 'react';
import type { DateKey } from '../types/date.type';
import type { FoodAmount } from '../types/food.type';
import { usePlusGate } from './usePlusGate';
import { useQuickLog } from './useQuickLog';

/** A log replaces the list, so the second tap of a double tap would log a different food. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Returns a function that logs a suggestion as a new meal on `date`. */
export function useLogGapSuggestion(date: DateKey): (suggestion: FoodAmount) => void {
  const quickLog = useQuickLog();
  const requirePlus = usePlusGate();

  return useMemo(() => {
    function logSuggestion({ food, amount }: FoodAmount): void {
      // Plus can lapse while the screen is open.
      requirePlus(() =>
        quickLog({ kind: 'food', date, foodAmount: { food, amount }, joinsRecentMeal: false }),
      );
    }
    return debounce(logSuggestion, DOUBLE_TAP_TIMEOUT_MS, { edges: ['leading'] });
  }, [date, quickLog, requirePlus]);
}

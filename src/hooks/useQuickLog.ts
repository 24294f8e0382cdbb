import { useCallback } from 'react';
import type { QuickLogRequest } from '../services/quickLog.service';
import { useQuickLogMutation, useUndoQuickLogMutation } from '../store/diary.api';
import { useFormatter } from './useFormatter';
import { useWriteFeedback } from './useWriteFeedback';

/** Returns a function that logs with one tap, offers Undo, and resolves to whether it succeeded. */
export function useQuickLog(): (request: QuickLogRequest) => Promise<boolean> {
  const { t, formatFoodName, formatMealName } = useFormatter();
  const { reportWrite } = useWriteFeedback();
  const [quickLog] = useQuickLogMutation();
  const [undoQuickLog] = useUndoQuickLogMutation();

  return useCallback(
    request =>
      reportWrite(quickLog(request).unwrap(), receipt => {
        const name =
          request.kind === 'food'
            ? formatFoodName(request.foodAmount.food)
            : formatMealName(receipt.meal);
        return {
          message: t('meal.logged', { name }),
          onUndo: () => undoQuickLog(receipt).unwrap(),
        };
      }),
    [formatFoodName, formatMealName, quickLog, reportWrite, t, undoQuickLog],
  );
}

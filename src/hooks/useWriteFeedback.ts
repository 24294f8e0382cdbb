import { useMemo } from 'react';
import type { ServiceFailure } from '../store/base.api';
import { useFormatter } from './useFormatter';
import { useToast, type Toast } from './useToast';

export function useWriteFeedback() {
  const { t, formatInputError } = useFormatter();
  const { showToast } = useToast();

  return useMemo(() => {
    /** Returns the user's message for the error of a rejected mutation or thunk. */
    function describeFailure(error: unknown): string {
      const { inputError } = error as Partial<ServiceFailure>;
      return inputError ? formatInputError(inputError) : t('errors.writeFailed');
    }

    /** Shows the outcome of `write` as a toast, and resolves to whether it succeeded. */
    async function reportWrite<Result>(
      write: Promise<Result>,
      createToast?: (result: Result) => Toast,
    ): Promise<boolean> {
      try {
        const result = await write;
        if (createToast) {
          showToast(createToast(result));
        }
        return true;
      } catch (error) {
        showToast({ tone: 'danger', message: describeFailure(error) });
        return false;
      }
    }

    return { describeFailure, reportWrite };
  }, [formatInputError, showToast, t]);
}

import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { ToastContext, type Toast, type ToastControls } from '../hooks/useToast';
import { ToastBar } from './ToastBar';

const SHORT_TIMEOUT_MS = 4000;

/** Long enough to read a failure, or to reach Undo with a screen reader or an unsteady hand. */
const LONG_TIMEOUT_MS = 20_000;

export function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useFormatter();
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const isLong = toast.onUndo !== undefined || toast.tone === 'danger';
    const timeoutId = setTimeout(controls.hideToast, isLong ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [controls, toast]);

  async function runUndo(): Promise<void> {
    const onUndo = toast?.onUndo;
    setToast(null);
    try {
      await onUndo?.();
    } catch {
      setToast({ tone: 'danger', message: t('errors.undoFailed'), onUndo });
    }
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={controls.hideToast} onUndo={runUndo} />}
    </ToastContext>
  );
}

import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  /** Adds an Undo button. If the returned promise rejects, the toast reports the failure. */
  onUndo?: () => unknown;
}

export interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}

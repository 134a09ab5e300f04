import { createContext, use } from 'react';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (content: ToastContent | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that replaces the current toast. `null` hides it. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

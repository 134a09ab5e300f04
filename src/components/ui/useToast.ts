import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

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

export const ToastPositionContext = createContext<(position: 'top' | 'bottom') => void>(() => {});

/** Moves toasts over the title while the screen is focused, where the bottom has its main controls. */
export function useTopToasts(): void {
  const setPosition = use(ToastPositionContext);
  useFocusEffect(
    useCallback(() => {
      setPosition('top');
      return () => setPosition('bottom');
    }, [setPosition]),
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` on mount, when it changes, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}

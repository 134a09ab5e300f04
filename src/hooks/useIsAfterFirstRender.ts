import { useDeferredValue } from 'react';

/** Returns `false` at first. The render in which it is `true` follows in the background. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

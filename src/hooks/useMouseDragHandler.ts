import { createContext, use } from 'react';

export const MouseDragContext = createContext<(() => void) | null>(null);

/** Returns the platform's callback for the start of a mouse drag, or `null` if it has none. */
export function useMouseDragHandler(): (() => void) | null {
  return use(MouseDragContext);
}

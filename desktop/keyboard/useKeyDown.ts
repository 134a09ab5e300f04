import { useEffect, useEffectEvent } from 'react';

/** Listens in the capture phase, because react-native-web's inputs stop their key events. */
export function useKeyDown(targetWindow: Window, listener: (event: KeyboardEvent) => void): void {
  const handleKeyDown = useEffectEvent(listener);
  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    targetWindow.addEventListener('keydown', (event) => handleKeyDown(event), options);
    return () => controller.abort();
  }, [targetWindow]);
}

import { setTimeout as sleep } from 'node:timers/promises';

const INTERVAL_MS = 50;

/** Repeats `assertCondition` until it passes. After the timeout, rejects with its last error. */
export async function waitUntil(assertCondition: () => unknown, timeoutMs = 60_000): Promise<void> {
  const endMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (performance.now() > endMs) throw error;
      await sleep(INTERVAL_MS);
    }
  }
}

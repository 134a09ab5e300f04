/**
 * An init script that gives clicks the event times of a user's. Playwright's own pace would make
 * two clicks at one position a double press, or not, depending on the machine's load.
 */
export function addClickInterval(): void {
  const SINGLE_CLICK_INTERVAL_MS = 1000;
  const DOUBLE_CLICK_INTERVAL_MS = 150;
  let timestampMs = 0;
  for (const type of ['mousedown', 'click'] as const) {
    window.addEventListener(
      type,
      (event) => {
        const intervalMs = event.detail > 1 ? DOUBLE_CLICK_INTERVAL_MS : SINGLE_CLICK_INTERVAL_MS;
        if (type === 'mousedown') timestampMs += intervalMs;
        Object.defineProperty(event, 'timeStamp', { value: timestampMs });
      },
      { capture: true },
    );
  }
}

/**
 * An init script. Playwright clicks faster than a user, so two clicks at one position would be a
 * double press. This adds a second to the event time of each single click. `dblclick` stays one.
 */
export function addClickInterval(): void {
  let offsetMs = 0;
  for (const type of ['mousedown', 'click'] as const) {
    window.addEventListener(
      type,
      (event) => {
        if (type === 'mousedown' && event.detail === 1) offsetMs += 1000;
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
      },
      { capture: true },
    );
  }
}

import { createFocusTrap } from 'focus-trap';

/** Returns the screens under `element`. The navigator hides them from screen readers only. */
function listCoveredScreens(element: HTMLElement): HTMLElement[] {
  const parent = element.parentElement;
  if (!parent) return [];
  const screens = parent.querySelectorAll<HTMLElement>(':scope > [aria-hidden=true]:not([inert])');
  return [...screens, ...listCoveredScreens(parent)];
}

/**
 * Traps the focus in `boundary`, and returns the function that releases it to `opener`. A modal
 * `<dialog>` is not used, because it would make toasts inert.
 */
export function trapSheetFocus(boundary: HTMLElement, opener: Element | null): () => void {
  const dialog = boundary.querySelector<HTMLElement>('[role=dialog]') ?? boundary;
  const trap = createFocusTrap(boundary, {
    // A field with `autoFocus` keeps the focus.
    initialFocus: () => !boundary.contains(document.activeElement) && dialog,
    fallbackFocus: dialog,
    delayInitialFocus: false,
    allowOutsideClick: true,
    escapeDeactivates: false,
    returnFocusOnDeactivate: false,
  });
  trap.activate();
  const coveredScreens = listCoveredScreens(boundary);
  for (const screen of coveredScreens) screen.inert = true;

  /** Only an overlay, such as a toast or a confirmation, can take the focus from the sheet. */
  function handleFocusIn(): void {
    if (boundary.contains(document.activeElement)) trap.unpause();
    else trap.pause();
  }
  // The capture phase on `window` precedes the trap's own listener on `document`.
  window.addEventListener('focusin', handleFocusIn, { capture: true });

  return () => {
    window.removeEventListener('focusin', handleFocusIn, { capture: true });
    for (const screen of coveredScreens) screen.inert = false;
    trap.deactivate();
    if (opener instanceof HTMLElement) opener.focus();
  };
}

import { useEffect } from 'react';

const MAX_HISTORY_LENGTH = 50;
const CONTAINER = '[role=main], [role=dialog]';

function canTakeFocus(element: Element): boolean {
  return element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
}

/** Returns `element` and its ancestors up to its page or sheet. Empty for an element outside one. */
function listFallbacks(element: HTMLElement): HTMLElement[] {
  if (element.matches(CONTAINER)) return [element];
  const parent = element.parentElement;
  return parent?.closest(CONTAINER) ? [element, ...listFallbacks(parent)] : [];
}

function focusElement(element: HTMLElement): void {
  if (element.tabIndex < 0 && !element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.addEventListener('blur', () => element.removeAttribute('tabindex'), { once: true });
  }
  element.focus({ preventScroll: true });
}

/**
 * When the focused control is removed or hidden, focuses the last one that had the focus on the
 * visible page. If that is gone too, its container takes the focus, so that Tab continues there
 * and a second Enter presses nothing.
 */
export function useFocusRecovery(): void {
  useEffect(() => {
    let history: HTMLElement[][] = [];
    let focusedElement: HTMLElement | null = null;
    let frameId = 0;

    function recordFocus({ target }: FocusEvent): void {
      if (!(target instanceof HTMLElement)) return;
      focusedElement = target;
      history = [listFallbacks(target), ...history].slice(0, MAX_HISTORY_LENGTH);
    }

    function recoverFocus(): void {
      if (!focusedElement || canTakeFocus(focusedElement)) return;
      const containers = document.querySelectorAll<HTMLElement>(CONTAINER);
      const target = [...history.flat(), ...containers].find(canTakeFocus);
      if (target) focusElement(target);
    }

    const observer = new MutationObserver(() => {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(recoverFocus);
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-hidden'],
    });
    document.addEventListener('focusin', recordFocus);
    return () => {
      observer.disconnect();
      cancelAnimationFrame(frameId);
      document.removeEventListener('focusin', recordFocus);
    };
  }, []);
}

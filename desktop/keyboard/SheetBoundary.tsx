import {
  useIsFocused,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { type CSSProperties, useLayoutEffect, useRef, useState } from 'react';
import type { SheetBoundaryProps } from '../../src/services/services';
import { useUnsavedDraft } from '../unsavedWork';
import { useKeyDown } from './useKeyDown';

const TAB_STOP = '[role=dialog] :is(input, textarea, [tabindex="0"]):not(:disabled)';
const BOUNDARY_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};

/** By the route's navigation object, because a route can replace its sheet with another. */
const openers = new WeakMap<object, Element | null>();

/** Returns the element that had the focus when the route's first sheet rendered. */
function getOpener(navigation: object): Element | null {
  if (!openers.has(navigation)) openers.set(navigation, document.activeElement);
  return openers.get(navigation) ?? null;
}

/** Returns the screens under `element`. The navigator hides them from screen readers only. */
function listCoveredScreens(element: HTMLElement): HTMLElement[] {
  const parent = element.parentElement;
  if (!parent) return [];
  const screens = parent.querySelectorAll<HTMLElement>(':scope > [aria-hidden=true]:not([inert])');
  return [...screens, ...listCoveredScreens(parent)];
}

/** Moves the focus into the dialog and makes the rest inert. Returns the function that undoes it. */
function captureFocus(boundary: HTMLElement, opener: Element | null): () => void {
  // A field with `autoFocus` keeps the focus.
  if (!boundary.contains(document.activeElement)) {
    boundary.querySelector<HTMLElement>('[role=dialog]')?.focus();
  }
  const coveredScreens = listCoveredScreens(boundary);
  for (const screen of coveredScreens) screen.inert = true;
  return () => {
    for (const screen of coveredScreens) screen.inert = false;
    if (opener instanceof HTMLElement) opener.focus();
  };
}

/** Makes a sheet a modal dialog for the keyboard. Escape closes it, and Ctrl+Enter confirms it. */
export function SheetBoundary({ onConfirm, children }: SheetBoundaryProps) {
  const boundaryRef = useRef<HTMLDivElement>(null);
  const navigation = useNavigation();
  const isTopSheet = useIsFocused();
  const { key: routeKey } = useRoute();
  useUnsavedDraft(usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove ?? false);
  const [opener] = useState(() => getOpener(navigation));
  useLayoutEffect(() => {
    if (boundaryRef.current) return captureFocus(boundaryRef.current, opener);
  }, [opener]);

  useKeyDown(window, (event) => {
    // The body has the focus after the focused control was removed. A confirmation keeps its keys.
    const { activeElement, body } = document;
    const isOwnKey = activeElement === body || boundaryRef.current?.contains(activeElement);
    if (!isTopSheet || !isOwnKey || event.isComposing || event.repeat) return;
    if (event.key === 'Escape') {
      event.preventDefault();
      navigation.goBack();
    } else if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      event.stopPropagation();
      onConfirm?.();
    }
  });

  function focusTabStop(index: number): void {
    [...(boundaryRef.current?.querySelectorAll<HTMLElement>(TAB_STOP) ?? [])].at(index)?.focus();
  }

  // The spans send Shift+Tab from the first control to the last, and Tab from the last to the first.
  return (
    <div ref={boundaryRef} style={BOUNDARY_STYLE}>
      <span tabIndex={0} onFocus={() => focusTabStop(-1)} />
      {children}
      <span tabIndex={0} onFocus={() => focusTabStop(0)} />
    </div>
  );
}

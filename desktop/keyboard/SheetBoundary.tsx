import {
  useIsFocused,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { type CSSProperties, useLayoutEffect, useRef, useState } from 'react';
import type { SheetBoundaryProps } from '../../src/services/services';
import { useUnsavedDraft } from '../unsavedWork';
import { trapSheetFocus } from './sheetFocus';
import { useKeyDown } from './useKeyDown';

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

/** Makes a sheet a modal dialog for the keyboard. Escape closes it, and Ctrl+Enter confirms it. */
export function SheetBoundary({ onConfirm, children }: SheetBoundaryProps) {
  const boundaryRef = useRef<HTMLDivElement>(null);
  const navigation = useNavigation();
  const isTopSheet = useIsFocused();
  const { key: routeKey } = useRoute();
  useUnsavedDraft(usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove ?? false);
  const [opener] = useState(() => getOpener(navigation));
  useLayoutEffect(() => {
    if (boundaryRef.current) return trapSheetFocus(boundaryRef.current, opener);
  }, [opener]);

  useKeyDown(window, (event) => {
    // The body has the focus once the focused control is gone. A confirmation handles its own keys.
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

  return (
    <div ref={boundaryRef} style={BOUNDARY_STYLE}>
      {children}
    </div>
  );
}

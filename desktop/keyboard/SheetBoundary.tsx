import {
  useIsFocused,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import {
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { flushSync } from 'react-dom';
import { UNCOMMITTED_INPUT } from '../fields/TypedField';
import { useUnsavedDraft } from '../unsavedWork';
import { trapSheetFocus } from './sheetFocus';
import { useKeyDown } from './useKeyDown';

const CONFIRM_BUTTON = '[data-sheet-action] > button';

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

/** A field commits its text on blur. */
function commitFocusedField(): void {
  const input = document.querySelector<HTMLElement>(`${UNCOMMITTED_INPUT}:focus`);
  flushSync(() => input?.blur());
  input?.focus();
}

/** While a field has text that does not parse, the confirming button focuses that field instead. */
function blockInvalidConfirmation(event: MouseEvent<HTMLElement>): void {
  if (!(event.target instanceof Element) || !event.target.closest(CONFIRM_BUTTON)) return;
  commitFocusedField();
  const invalidInput = event.currentTarget.querySelector<HTMLElement>(UNCOMMITTED_INPUT);
  if (!invalidInput) return;
  event.stopPropagation();
  invalidInput.focus();
}

/** Makes a sheet a modal dialog for the keyboard. Escape closes it, and Ctrl+Enter confirms it. */
export function SheetBoundary({ children }: { children: ReactNode }) {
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
      // The field reverts its text instead.
      if (activeElement?.matches(UNCOMMITTED_INPUT)) return;
      event.preventDefault();
      navigation.goBack();
    } else if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      event.stopPropagation();
      commitFocusedField();
      boundaryRef.current?.querySelector<HTMLElement>(CONFIRM_BUTTON)?.click();
    }
  });

  return (
    <div ref={boundaryRef} style={BOUNDARY_STYLE} onClickCapture={blockInvalidConfirmation}>
      {children}
    </div>
  );
}

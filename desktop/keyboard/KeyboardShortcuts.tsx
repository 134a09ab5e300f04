import {
  NavigationContainerRefContext,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { use } from 'react';
import { useTimerChange, useTimerFeedback } from '../../src/components/timer/useTimer';
import { useAppStore } from '../../src/hooks/useStoreState';
import { useLocale } from '../../src/locales/LocaleProvider';
import type { StackParamList } from '../../src/navigation/routes';
import { useOpenShortcuts } from '../../src/navigation/useOpenShortcuts';
import { stopTimer, toggleTimer } from '../../src/store/actions/timerActions';
import { selectIsOnboarded, selectQuickStartCategories } from '../../src/store/selectors';
import { useFloatingWindowToggle } from '../floatingWindow/FloatingWindowButton';
import { type Command, findShortcut } from './shortcuts';
import { useKeyDown } from './useKeyDown';

const FOCUSED_FIELD = ':is(input:not([type=checkbox]), textarea):focus';

function isKeyboardInUse({ document }: Window): boolean {
  return document.querySelector(`dialog, [role=dialog], ${FOCUSED_FIELD}`) !== null;
}

/** Returns the pages of the selected tab. */
function listPages(state: NavigationState | undefined) {
  const tabs = state?.routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.state?.routes ?? [];
}

function isUndoKey({ key, ctrlKey, metaKey, shiftKey, altKey, repeat }: KeyboardEvent): boolean {
  return key.toUpperCase() === 'Z' && (ctrlKey || metaKey) && !shiftKey && !altKey && !repeat;
}

/** Runs the shortcuts that are pressed in `targetWindow`: the main window or the floating one. */
export function KeyboardShortcuts({ targetWindow }: { targetWindow: Window }) {
  const store = useAppStore();
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const { t } = useLocale();
  const isMainWindow = targetWindow === window;
  // The timer is not on every screen, so each change shows a toast, a plain start included.
  const showFeedback = useTimerFeedback();
  const runChange = useTimerChange();
  const openShortcuts = useOpenShortcuts();
  const toggleFloatingWindow = useFloatingWindowToggle();

  function toggleCategory(categoryIndex: number): void {
    const categoryId = selectQuickStartCategories(store.getState())[categoryIndex]?.id;
    if (!categoryId) return;
    const change = runChange((moment) =>
      toggleTimer(store, { categoryId, moment, source: 'timer' }),
    );
    if (change) showFeedback(change);
  }

  const commands: Record<Command, () => void> = {
    stop: () => {
      const change = runChange((moment) => stopTimer(store, moment));
      if (change) showFeedback(change);
    },
    addTime: () => {
      window.focus();
      const page = listPages(container?.getRootState()).at(-1);
      const isDayPage = isMainWindow && page?.name === 'DayDetail';
      const draft = isDayPage ? (page.params as StackParamList['DayDetail']) : undefined;
      navigation.navigate('EntryEditor', { draft });
    },
    floatingWindow: toggleFloatingWindow,
    help: () => {
      window.focus();
      openShortcuts();
    },
  };

  useKeyDown(targetWindow, (event) => {
    const state = store.getState();
    const isEnabled = selectIsOnboarded(state) && !state.preferences.areShortcutsDisabled;
    const shortcut = isEnabled && !isKeyboardInUse(targetWindow) ? findShortcut(event) : null;
    if (!shortcut) return;
    const isNavigation = shortcut.command === 'addTime' || shortcut.command === 'help';
    // From the floating window, these would replace an editor that is open in the main one.
    if (isNavigation && isKeyboardInUse(window)) return;
    event.preventDefault();
    if (shortcut.command === 'toggleCategory') toggleCategory(shortcut.categoryIndex);
    else commands[shortcut.command]();
  });

  // A field has its own undo.
  useKeyDown(targetWindow, (event) => {
    const { document } = targetWindow;
    if (!isUndoKey(event) || document.querySelector(`dialog, ${FOCUSED_FIELD}`)) return;
    event.preventDefault();
    const toastButtons = document.querySelectorAll<HTMLElement>('[role=status] button');
    [...toastButtons].find(({ ariaLabel }) => ariaLabel === t('common.undo'))?.click();
  });

  useKeyDown(targetWindow, ({ key, repeat, defaultPrevented }) => {
    if (key !== 'Escape' || repeat || defaultPrevented) return;
    const isInnerPage = listPages(container?.getRootState()).length > 1;
    if (isMainWindow && isInnerPage && !isKeyboardInUse(window)) navigation.goBack();
  });
  return null;
}

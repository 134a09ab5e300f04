import { useNavigation } from '@react-navigation/native';
import { useTimerFeedback } from '../../src/components/timer/useTimer';
import { useAppStore } from '../../src/hooks/useStoreState';
import { useOpenShortcuts } from '../../src/navigation/useOpenShortcuts';
import { stopTimer, toggleTimer } from '../../src/store/actions/timerActions';
import { getCurrentMoment } from '../../src/store/clock';
import { selectIsOnboarded, selectQuickStartCategories } from '../../src/store/selectors';
import { useFloatingWindowToggle } from '../floatingWindow/FloatingWindowButton';
import { type Command, findShortcut } from './shortcuts';
import { useKeyDown } from './useKeyDown';

function isKeyboardInUse({ document }: Window): boolean {
  return (
    document.querySelector(
      'dialog, [role=dialog], :is(input:not([type=checkbox]), textarea):focus',
    ) !== null
  );
}

/** Runs the shortcuts that are pressed in `targetWindow`: the main window or the floating one. */
export function KeyboardShortcuts({ targetWindow }: { targetWindow: Window }) {
  const store = useAppStore();
  const navigation = useNavigation();
  // The timer is not on every screen, so each change shows a toast, a plain start included.
  const showFeedback = useTimerFeedback();
  const openShortcuts = useOpenShortcuts();
  const toggleFloatingWindow = useFloatingWindowToggle();

  function toggleCategory(categoryIndex: number): void {
    const categoryId = selectQuickStartCategories(store.getState())[categoryIndex]?.id;
    if (!categoryId) return;
    showFeedback(toggleTimer(store, { categoryId, moment: getCurrentMoment(), source: 'timer' }));
  }

  const commands: Record<Command, () => void> = {
    stop: () => showFeedback(stopTimer(store, getCurrentMoment())),
    addTime: () => {
      window.focus();
      navigation.navigate('EntryEditor', {});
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
  return null;
}

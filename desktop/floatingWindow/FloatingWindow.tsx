import { useNavigation } from '@react-navigation/native';
import { type CSSProperties, type KeyboardEvent, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { WriteStatusNotice } from '../../src/components/layout/WriteStatusNotice';
import { QuickStartGrid } from '../../src/components/timer/QuickStartGrid';
import { TimerCard } from '../../src/components/timer/TimerCard';
import { useTimer } from '../../src/components/timer/useTimer';
import { ClockTimersContext } from '../../src/hooks/useClock';
import { useStoreState } from '../../src/hooks/useStoreState';
import { selectQuickStartCategories } from '../../src/store/selectors';
import { spacing } from '../../src/theme/tokens';
import { KeyboardShortcuts } from '../keyboard/KeyboardShortcuts';
import { PageStyle } from '../PageStyle';
import { FloatingFeedback } from './FloatingFeedback';
import { floatingWindowStore } from './floatingWindowStore';

const ROOT_STYLE: CSSProperties = { height: '100vh', overflowY: 'auto' };

function FloatingTimer({ onEditEntry }: { onEditEntry: (entryId: string) => void }) {
  const timer = useTimer();
  const categories = useStoreState(selectQuickStartCategories);
  return (
    <View style={styles.content}>
      <WriteStatusNotice />
      <TimerCard onEdit={onEditEntry} onStop={timer.stop} />
      <QuickStartGrid categories={categories} onToggle={timer.toggle} isCompact />
    </View>
  );
}

/** Pressable waits for the key's release in the main document, so it would stay pressed here. */
function stopKeyPropagation(event: KeyboardEvent): void {
  event.stopPropagation();
}

/** Renders the timer into the floating window through a portal, so both windows share one store. */
export function FloatingWindow() {
  const navigation = useNavigation();
  const { floatingWindow } = useStore(floatingWindowStore);
  // Without this, the error screen would leave an empty window on top of everything.
  useEffect(() => () => floatingWindow?.close(), [floatingWindow]);
  if (!floatingWindow) return null;

  function editEntry(entryId: string): void {
    window.focus();
    navigation.navigate('EntryEditor', { entryId });
  }

  return createPortal(
    <ClockTimersContext value={floatingWindow}>
      <PageStyle />
      <main style={ROOT_STYLE} onKeyDownCapture={stopKeyPropagation}>
        <FloatingFeedback floatingWindow={floatingWindow} onEditEntry={editEntry}>
          <KeyboardShortcuts targetWindow={floatingWindow} />
          <FloatingTimer onEditEntry={editEntry} />
        </FloatingFeedback>
      </main>
    </ClockTimersContext>,
    floatingWindow.document.body,
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.sm },
});

import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { useTheme } from '../../src/theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../../src/theme/tokens';
import { dialogStore } from './browserDialogs';

const DIALOG_STYLE: CSSProperties = {
  width: 380,
  padding: 0,
  border: 0,
  borderRadius: radius.card,
  background: 'none',
  boxShadow: FLOATING_SHADOW,
};

/** The browser then makes the page inert, handles Escape, and returns the focus on `close`. */
function showModal(element: HTMLDialogElement): () => void {
  element.showModal();
  return () => element.close();
}

/** Shows the requests of `browserDialogs`. */
export function DialogHost() {
  const { colors } = useTheme();
  const { dialog } = useStore(dialogStore);
  if (dialog === null) return null;

  return (
    <dialog
      ref={showModal}
      style={DIALOG_STYLE}
      aria-label={dialog.title}
      aria-describedby="dialog-message"
      onCancel={() => dialog.close(false)}
    >
      <Card style={[styles.dialog, { borderColor: colors.separator }]}>
        <AppText role="heading" variant="subtitle" isCentered>
          {dialog.title}
        </AppText>
        <AppText id="dialog-message" variant="callout" tone="secondaryText" isCentered>
          {dialog.message}
        </AppText>
        <View style={styles.buttons}>
          {/* The first button receives the focus, so that Enter does not confirm by accident. */}
          <Button
            label={dialog.cancelLabel}
            variant="secondary"
            isSmall
            onPress={() => dialog.close(false)}
            style={styles.button}
          />
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            isSmall
            onPress={() => dialog.close(true)}
            style={[
              styles.button,
              dialog.isDestructive && { borderWidth: 1, borderColor: colors.negative },
            ]}
          />
        </View>
      </Card>
    </dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: spacing.sm, padding: spacing.xl, borderWidth: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 120 },
});

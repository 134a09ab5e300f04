import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { SCRIM_COLOR } from '../../src/theme/palette';
import { useTheme } from '../../src/theme/ThemeProvider';
import { FLOATING_SHADOW, spacing } from '../../src/theme/tokens';
import { dialogStore } from './browserDialogs';

/** Shows the requests of `browserDialogs`. `Modal` traps the focus, restores it and handles Escape. */
export function DialogHost() {
  const { colors } = useTheme();
  const { dialog } = useStore(dialogStore);
  if (dialog === null) return null;

  return (
    <Modal
      transparent
      aria-label={dialog.title}
      aria-describedby="dialog-message"
      onRequestClose={() => dialog.close(false)}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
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
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: SCRIM_COLOR,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: 120 },
});

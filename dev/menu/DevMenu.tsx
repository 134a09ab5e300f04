import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/ui/AppText';
import { IconButton } from '../../src/components/ui/IconButton';
import { SCRIM_COLOR } from '../../src/theme/palette';
import { useTheme } from '../../src/theme/ThemeProvider';
import { radius, spacing } from '../../src/theme/tokens';

/** A handle at the right edge of the screen that opens a sheet. Each child is one section. */
export function DevMenu({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        testID="dev-menu-handle"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={[styles.handleBar, { backgroundColor: colors.muted }]} />
      </Pressable>
      {isOpen && (
        <Modal transparent aria-label="Developer menu" onRequestClose={closeMenu}>
          <View style={styles.scrim}>
            <View
              style={[
                styles.sheet,
                { backgroundColor: colors.background, borderColor: colors.separator },
              ]}
            >
              <View style={styles.header}>
                <AppText role="heading" variant="subtitle">
                  Developer menu
                </AppText>
                <IconButton
                  icon="close"
                  accessibilityLabel="Close developer menu"
                  onPress={closeMenu}
                />
              </View>
              <ScrollView
                contentContainerStyle={[
                  styles.sections,
                  { paddingBottom: insets.bottom + spacing.xl },
                ]}
              >
                {children}
              </ScrollView>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // No wider than the screen margin, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleBar: { width: 5, height: 40, borderRadius: radius.pill },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: SCRIM_COLOR,
  },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  sections: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

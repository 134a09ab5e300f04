import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { SCRIM_COLOR } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../theme/tokens';
import { KEYBOARD_SCROLL_PROPS, KeyboardSafeView } from './KeyboardSafeView';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { WriteFailureNotice } from './WriteFailureNotice';

interface SheetProps extends SheetHeaderProps {
  children: ReactNode;
}

/** Returns the props for the scroll view or list that fills a `SheetFrame`. */
export function useSheetScrollProps() {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return { ...KEYBOARD_SCROLL_PROPS, contentContainerStyle: [styles.content, { paddingBottom }] };
}

/**
 * A sheet whose child is its own list. iOS presents it as the system's sheet. Elsewhere it draws
 * its own scrim, and is a dialog in a wide window.
 */
export function SheetFrame({ children, ...headerProps }: SheetProps) {
  const navigation = useNavigation();
  const { SheetBoundary } = useServices();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  // In the dark scheme, only the border separates the sheet from the scrim.
  const backgroundStyle = { backgroundColor: colors.background, borderColor: colors.thumb };
  const content = (
    <>
      <SheetHeader {...headerProps} />
      <WriteFailureNotice />
      {children}
    </>
  );

  if (Platform.OS === 'ios') return <View style={[styles.fill, backgroundStyle]}>{content}</View>;
  const sheet = (
    <KeyboardSafeView style={[styles.scrim, { paddingTop: top + spacing.md }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={navigation.goBack}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        tabIndex={-1}
        aria-label={headerProps.title}
        style={[isWide ? styles.dialog : styles.sheet, backgroundStyle]}
      >
        {content}
      </View>
    </KeyboardSafeView>
  );
  if (!SheetBoundary) return sheet;
  const { action } = headerProps;
  return (
    <SheetBoundary onConfirm={action?.isDisabled ? undefined : action?.onPress}>
      {sheet}
    </SheetBoundary>
  );
}

export function Sheet({ children, ...headerProps }: SheetProps) {
  const scrollProps = useSheetScrollProps();
  return (
    <SheetFrame {...headerProps}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: SCRIM_COLOR },
  sheet: {
    flex: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: 560,
    marginVertical: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
});

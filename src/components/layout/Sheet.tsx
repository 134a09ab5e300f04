import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { withAlpha } from '../../theme/colors';
import { SCRIM_COLOR } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { KEYBOARD_SCROLL_PROPS, KeyboardSafeView } from '../ui/KeyboardSafeView';
import { acceptPress } from '../ui/pressGuard';
import { SHEET_ACTION_PROPS, SheetHeader, type SheetHeaderProps } from '../ui/SheetHeader';
import { useLayout } from '../ui/useLayout';
import { useToast } from '../ui/useToast';
import { WriteStatusNotice } from './WriteStatusNotice';

const DIALOG_WIDTH = 560;
/** A dialog of this height is centred. All start at its top edge, so none moves when it grows. */
const TYPICAL_DIALOG_HEIGHT = 760;
const DARK_SCRIM_ALPHA = 0.7;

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
  const { colors, scheme } = useTheme();
  const { isWide, fontScale } = useLayout();
  const { height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const showToast = useToast();
  // A toast from the previous screen would cover the sheet's fields.
  useEffect(() => showToast(null), [showToast]);
  // In landscape a phone's sheet reaches under the camera cutout and Android's navigation buttons.
  const insetStyle = !isWide && { paddingLeft: left, paddingRight: right };
  const backgroundStyle = { backgroundColor: colors.background, borderColor: colors.separator };
  const content = (
    <>
      <SheetHeader {...headerProps} />
      <WriteStatusNotice />
      {children}
    </>
  );

  if (Platform.OS === 'ios') {
    return <View style={[styles.fill, backgroundStyle, insetStyle]}>{content}</View>;
  }
  // A black dialog would not stand out from a darkened black screen.
  const scrimColor =
    isWide && scheme === 'dark' ? withAlpha(colors.thumb, DARK_SCRIM_ALPHA) : SCRIM_COLOR;
  const dialogStyle = {
    width: DIALOG_WIDTH * Math.max(1, fontScale),
    marginTop: Math.max(0, (height - TYPICAL_DIALOG_HEIGHT) / 2 - top),
  };
  const sheet = (
    <KeyboardSafeView
      style={[styles.fill, { paddingTop: top + spacing.md, backgroundColor: scrimColor }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => acceptPress(event) && navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        tabIndex={-1}
        aria-label={headerProps.title}
        style={[isWide ? [styles.dialog, dialogStyle] : styles.sheet, backgroundStyle, insetStyle]}
      >
        {content}
      </View>
    </KeyboardSafeView>
  );
  return SheetBoundary ? <SheetBoundary>{sheet}</SheetBoundary> : sheet;
}

/** Stays under the scrolling content, for a main action that must always be visible. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const borderColor = useTheme().colors.separator;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View {...SHEET_ACTION_PROPS} style={[styles.footer, { borderColor, paddingBottom }]}>
      {children}
    </View>
  );
}

export function Sheet({ children, footer, ...headerProps }: SheetProps & { footer?: ReactNode }) {
  const scrollProps = useSheetScrollProps();
  return (
    <SheetFrame {...headerProps}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
      {footer && <SheetFooter>{footer}</SheetFooter>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  sheet: {
    flex: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    maxWidth: '94%',
    marginBottom: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
});

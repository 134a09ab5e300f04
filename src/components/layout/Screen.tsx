import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { DownloadNotice } from '../sync/DownloadNotice';
import { useIsDownloadingAccount } from '../sync/useSync';
import { KEYBOARD_SCROLL_PROPS, KeyboardSafeView } from '../ui/KeyboardSafeView';
import { useLayout } from '../ui/useLayout';
import { WriteStatusNotice } from './WriteStatusNotice';

const MAX_WIDTHS = { form: 520, single: 760, columns: 1240 } as const;

/** The maximum width of the content in a wide window. */
export type ContentWidth = keyof typeof MAX_WIDTHS;

function useContentStyle(width: ContentWidth) {
  const { isWide, windowWidth } = useLayout();
  const paddingHorizontal = isWide && windowWidth >= 1000 ? spacing.xxl : spacing.lg;
  const paddingTop = isWide ? spacing.xl : spacing.md;
  return [styles.content, { maxWidth: MAX_WIDTHS[width], paddingHorizontal, paddingTop }];
}

/** Returns the props for the scroll view or list that fills a `ScreenFrame`. */
export function useScreenScrollProps(width: ContentWidth = 'single') {
  const insets = useSafeAreaInsets();
  const isCentered = useLayout().isWide && width === 'form';
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const paddingBottom = Math.max(tabBarHeight, insets.bottom) + spacing.xl;
  return {
    ...KEYBOARD_SCROLL_PROPS,
    contentContainerStyle: [
      useContentStyle(width),
      { paddingBottom },
      isCentered && styles.centered,
    ],
  } satisfies ScrollViewProps;
}

interface ScreenProps {
  /** A `BackHeader`, which stays above the scrolling content. */
  header?: ReactNode;
  width?: ContentWidth;
  /** For a screen that shows the first sync's progress itself. */
  hidesDownloadNotice?: boolean;
  children: ReactNode;
}

/** A screen whose child is its own list. It is inset from the status bar and the keyboard. */
export function ScreenFrame({ header, width = 'single', children, ...props }: ScreenProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const headerStyle = useContentStyle(width);
  const isDownloading = useIsDownloadingAccount();
  return (
    <KeyboardSafeView style={[styles.screen, { backgroundColor: colors.background }]}>
      <View
        role="main"
        style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {header && <View style={[headerStyle, styles.header]}>{header}</View>}
        <WriteStatusNotice />
        {isDownloading && !props.hidesDownloadNotice && (
          <View style={[headerStyle, styles.header]}>
            <DownloadNotice />
          </View>
        )}
        {children}
      </View>
    </KeyboardSafeView>
  );
}

export function Screen({ children, ...frameProps }: ScreenProps) {
  const scrollProps = useScreenScrollProps(frameProps.width);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  header: { paddingBottom: spacing.sm },
});

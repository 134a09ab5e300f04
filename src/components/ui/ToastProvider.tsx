import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { THEME_COLORS } from '../../theme/palette';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { estimateLongestWordWidth } from '../../theme/wordWidth';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';
import { type ShowToast, type ToastContent, ToastContext, ToastPositionContext } from './useToast';

export const TOAST_DURATION_MS = 8000;
const MIN_MESSAGE_WIDTH = 90;
const TAB_BAR_CLEARANCE = 76;
/** Leaves the screen header's trailing button uncovered. */
const HEADER_BUTTON_CLEARANCE = spacing.lg + MIN_TOUCH_SIZE + spacing.sm;
// A toast is dark in both schemes.
const colors = THEME_COLORS.dark;

interface ToastProps {
  content: ToastContent;
  position: 'top' | 'bottom';
  onHide: () => void;
}

function Toast({ content, position, onHide }: ToastProps) {
  const { message, action } = content;
  const { isWide, fontScale } = useLayout();
  const insets = useSafeAreaInsets();
  const isAtTop = position === 'top' && !isWide;
  const positionStyle = isAtTop
    ? {
        top: insets.top + spacing.md,
        left: insets.left + spacing.md,
        right: insets.right + HEADER_BUTTON_CLEARANCE,
      }
    : { bottom: insets.bottom + (isWide ? spacing.xl : TAB_BAR_CLEARANCE) };
  // The action moves under the message before a word of it would break.
  const flexBasis =
    Math.max(MIN_MESSAGE_WIDTH, estimateLongestWordWidth(message, 'callout')) * fontScale;
  useAnnouncement(message);
  return (
    <View style={[styles.container, positionStyle]}>
      <Animated.View
        role="status"
        entering={(isAtTop ? FadeInUp : FadeInDown).duration(180)}
        style={[styles.toast, isAtTop && styles.topToast]}
      >
        <AppText variant="callout" style={[styles.message, { flexBasis }]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="calloutStrong" style={{ color: colors.accent }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

/** iOS presents a sheet above the app's root view, where it would cover the toast. */
function Overlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  // The control that caused a toast responds first.
  const showToast: ShowToast = (newContent) => startTransition(() => setContent(newContent));
  const [position, setPosition] = useState<ToastProps['position']>('bottom');
  useEffect(() => {
    if (!content) return;
    // The next toast can be set, and not rendered yet.
    const hideToast = () => setContent((current) => (current === content ? null : current));
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [content]);
  return (
    <ToastContext value={showToast}>
      <ToastPositionContext value={setPosition}>{children}</ToastPositionContext>
      {content && (
        <Overlay key={content.message}>
          <Toast content={content} position={position} onHide={() => setContent(null)} />
        </Overlay>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.thumb,
    backgroundColor: colors.fill,
    boxShadow: FLOATING_SHADOW,
  },
  // Covers the whole title.
  topToast: { minHeight: 60, alignContent: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  action: { justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { mixColors } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import type { ThemeColors } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

const KINDS = {
  info: { tone: 'accent', icon: 'info' },
  success: { tone: 'positive', icon: 'checkCircle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'negative', icon: 'error' },
} as const satisfies Record<string, { tone: keyof ThemeColors; icon: IconName }>;

const MAX_PINNED_TEXT_SCALE = 1.4;

interface NoticeProps {
  kind: keyof typeof KINDS;
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
  /** For a notice outside the scroll view, where large text would leave no room for the content. */
  isPinned?: boolean;
}

export function Notice({ kind, message, actions = [], isPinned }: NoticeProps) {
  const { colors } = useTheme();
  const isStacked = useLayout().isLargeText && !isPinned;
  const maxScale = isPinned ? MAX_PINNED_TEXT_SCALE : undefined;
  const { tone, icon } = KINDS[kind];
  const backgroundColor = mixColors(colors.surface, colors[tone], tintAlpha.notice);
  useAnnouncement(kind === 'error' ? message : null);
  return (
    <View style={[styles.notice, isStacked && styles.stacked, { backgroundColor }]}>
      <Icon name={icon} color={colors[tone]} />
      <View style={!isStacked && styles.body}>
        <AppText
          role={kind === 'error' ? 'alert' : undefined}
          variant="callout"
          maxFontSizeMultiplier={maxScale}
        >
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                accessibilityLabel={label}
                onPress={() => onPress()}
                style={styles.action}
              >
                <AppText variant="calloutStrong" tone={tone} maxFontSizeMultiplier={maxScale}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  stacked: { flexDirection: 'column', gap: spacing.sm },
  body: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
  },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

import { StyleSheet, View } from 'react-native';
import { mixColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../../theme/tokens';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

interface ProgressNoticeProps {
  message: string;
  value: number;
  maximum: number;
}

export function ProgressNotice({ message, value, maximum }: ProgressNoticeProps) {
  const { colors } = useTheme();
  const backgroundColor = mixColors(colors.surface, colors.accent, tintAlpha.notice);
  useAnnouncement(message);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={[styles.notice, { backgroundColor }]}
    >
      <AppText variant="callout">{message}</AppText>
      <ProgressBar value={value} maximum={maximum} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});

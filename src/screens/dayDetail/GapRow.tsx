import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { DurationText } from '../../components/ui/DurationText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { Gap } from '../../domain/entries/dayTimeline';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function GapRow({ gap, onPress }: { gap: Gap; onPress: () => void }) {
  const { colors } = useTheme();
  const { t, formatTimeRange } = useLocale();
  const times = formatTimeRange(gap.startMinuteOfDay, gap.endMinuteOfDay);
  return (
    <Touchable
      accessibilityLabel={t('week.fillGap', { times })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.iconColumn}>
        <Icon name="add" color={colors.accent} size={18} />
      </View>
      <AppText variant="footnote" tone="accent" style={styles.label}>
        {t('week.gap', { times })}
      </AppText>
      <DurationText variant="footnote" tone="secondaryText" minutes={gap.durationMinutes} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  iconColumn: { width: 36, alignItems: 'center' },
  label: { flex: 1 },
});

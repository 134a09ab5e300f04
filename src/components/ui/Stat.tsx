import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText, type AppTextProps } from './AppText';
import { DurationText } from './DurationText';

interface StatProps extends Pick<AppTextProps, 'variant' | 'tone'> {
  label: string;
  minutes: number;
  isBalance?: boolean;
}

/** A labelled duration, which a screen reader reads as one item: "Planned, 40 hours". */
export function Stat({ label, minutes, isBalance, variant = 'headline', tone }: StatProps) {
  const { formatSpokenBalance, formatSpokenDuration } = useLocale();
  const spokenValue = isBalance ? formatSpokenBalance(minutes) : formatSpokenDuration(minutes);
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenValue}`} style={styles.stat}>
      <AppText variant="footnote" tone="secondaryText">
        {label}
      </AppText>
      <DurationText minutes={minutes} isBalance={isBalance} variant={variant} tone={tone} />
    </View>
  );
}

/** Spreads stats over a line, and wraps them when they do not fit. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
});

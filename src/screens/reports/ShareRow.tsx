import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { DurationText } from '../../components/ui/DurationText';
import { useLayout } from '../../components/ui/useLayout';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

const PERCENTAGE_WIDTH = 38;
/** Prevents a line break in a word as long as "Unterrichtsvorbereitung" at 320 pt. */
const MAX_LABEL_SCALE = 1.5;

interface ShareRowProps {
  /** A dot or an icon before the label. */
  marker: ReactNode;
  label: string;
  minutes: number;
  percentage: number;
}

/** A part of the recorded time, which a screen reader reads as one item. */
export function ShareRow({ marker, label, minutes, percentage }: ShareRowProps) {
  const { t, formatSpokenDuration } = useLocale();
  const { fontScale, isLargeText } = useLayout();
  const percentageText = t('reports.percentage', { percentage });
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatSpokenDuration(minutes)}, ${percentageText}`}
      style={styles.row}
    >
      <View style={styles.label}>
        {marker}
        <AppText
          variant={isLargeText ? 'footnote' : 'callout'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.labelText}
        >
          {label}
        </AppText>
      </View>
      <View style={styles.metrics}>
        <DurationText variant="calloutStrong" minutes={minutes} />
        <AppText
          variant="footnote"
          tone="secondaryText"
          isTabular
          style={[styles.percentage, { minWidth: PERCENTAGE_WIDTH * fontScale }]}
        >
          {percentageText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  labelText: { flexShrink: 1 },
  metrics: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, marginLeft: 'auto' },
  percentage: { textAlign: 'right' },
});

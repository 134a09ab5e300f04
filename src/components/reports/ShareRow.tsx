import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { DurationText } from '../ui/DurationText';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';

const PERCENTAGE_WIDTH = 42;
/** Prevents a line break in a word as long as "Unterrichtsvorbereitung" at 320 pt. */
const MAX_TEXT_SCALE = 1.5;

interface ShareRowProps {
  /** A dot or an icon before the label. */
  marker: ReactNode;
  label: string;
  minutes: number;
  percentage: number;
  /** Makes the row a button. */
  onPress?: () => void;
}

/** A part of the recorded time, which a screen reader reads as one item. */
export function ShareRow({ marker, label, minutes, percentage, onPress }: ShareRowProps) {
  const { t, formatSpokenDuration } = useLocale();
  const { fontScale, isLargeText } = useLayout();
  const percentageText = t('reports.percentage', { percentage });
  const spokenText = `${label}, ${formatSpokenDuration(minutes)}, ${percentageText}`;
  const content = (
    <>
      <View style={styles.label}>
        {marker}
        <AppText
          variant={isLargeText ? 'footnote' : 'callout'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.labelText}
        >
          {label}
        </AppText>
      </View>
      <View style={styles.metrics}>
        <DurationText
          variant="calloutStrong"
          minutes={minutes}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        />
        <AppText
          variant="footnote"
          tone="secondaryText"
          isTabular
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[
            styles.percentage,
            { minWidth: PERCENTAGE_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE) },
          ]}
        >
          {percentageText}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable accessibilityLabel={spokenText} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenText} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  labelText: { flexShrink: 1 },
  metrics: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, marginLeft: 'auto' },
  percentage: { textAlign: 'right' },
});

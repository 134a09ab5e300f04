import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { useLayout } from '../ui/useLayout';

const MAX_TITLE_SCALE = 1.4;
const MAX_SUBTITLE_SCALE = 1.2;

interface TimerLabelsProps {
  title: string;
  subtitle: string;
}

/** Each text keeps to one line, so that it fits the card's height. */
export function TimerLabels({ title, subtitle }: TimerLabelsProps) {
  return (
    <View style={timerCardStyles.fill}>
      <AppText variant="calloutStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </AppText>
      <AppText
        variant="footnote"
        tone="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

/** Returns the height of the labels, the digits and, with large text, a button on its own line. */
function getCardHeight(fontScale: number, isLargeText: boolean): number {
  const { calloutStrong, footnote, timer } = textVariants;
  const labelsHeight =
    calloutStrong.lineHeight * Math.min(fontScale, MAX_TITLE_SCALE) +
    footnote.lineHeight * Math.min(fontScale, MAX_SUBTITLE_SCALE);
  const buttonHeight =
    calloutStrong.lineHeight * Math.min(fontScale, calloutStrong.maxScale) + 2 * spacing.sm;
  const lineHeights = [labelsHeight, timer.lineHeight, ...(isLargeText ? [buttonHeight] : [])];
  return lineHeights.reduce(
    (total, height) => total + Math.max(MIN_TOUCH_SIZE, height) + spacing.xs,
    2 * spacing.md - spacing.xs,
  );
}

/** The card has one height in every state, so that the tiles under it never move. */
export function TimerCardFrame({ tint, children }: { tint: string; children: ReactNode }) {
  const { fontScale, isLargeText } = useLayout();
  return (
    <Card
      tint={tint}
      style={[timerCardStyles.card, { height: getCardHeight(fontScale, isLargeText) }]}
    >
      {children}
    </Card>
  );
}

export const timerCardStyles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ReportCardProps {
  title: string;
  /** A legend, metric or button beside the title. */
  accessory?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function ReportCard({ title, accessory, footnote, children }: ReportCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
      {footnote && (
        <AppText variant="footnote" tone="secondaryText">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

export function ColorDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});

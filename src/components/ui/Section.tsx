import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="footnoteStrong" tone="secondaryText" style={styles.title}>
      {title}
    </AppText>
  );
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && <SectionTitle title={title} />}
      {children}
      {footer && (
        <AppText variant="footnote" tone="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.xs },
});

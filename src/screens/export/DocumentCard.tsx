import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconChip } from '../../components/ui/IconChip';
import { useLayout } from '../../components/ui/useLayout';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

interface DocumentCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  description: string;
  children?: ReactNode;
}

/** Describes the file that an export creates. */
export function DocumentCard({ icon, title, subtitle, description, children }: DocumentCardProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  return (
    <Card tint={colors.accent}>
      <View style={styles.heading}>
        {!isLargeText && <IconChip icon={icon} color={colors.accent} />}
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="footnote" tone="secondaryText">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText variant="callout">{description}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});

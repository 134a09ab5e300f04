import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconChip } from './IconChip';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  /** The buttons for the next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <IconChip icon={icon} color={colors.accent} size={52} />
      <View style={styles.texts}>
        {title && (
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
        )}
        <AppText variant="callout" tone="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { gap: spacing.xs, maxWidth: 360 },
});

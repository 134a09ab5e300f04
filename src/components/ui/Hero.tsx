import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface HeroProps {
  title: string;
  message: string;
  /** The picture above the title. */
  children: ReactNode;
}

/** The centred introduction of a screen that has no header. */
export function Hero({ title, message, children }: HeroProps) {
  return (
    <View style={styles.hero}>
      {children}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" tone="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});

import type { ReactNode } from 'react';
import Animated, { css } from 'react-native-reanimated';
import { spacing } from '../../theme/tokens';

interface PendingContentProps {
  /** Whether `children` still belong to the previous selection. */
  isPending: boolean;
  children: ReactNode;
}

/** Dims content until the background render replaces it. */
export function PendingContent({ isPending, children }: PendingContentProps) {
  return (
    <Animated.View aria-busy={isPending} style={[styles.content, isPending && styles.pending]}>
      {children}
    </Animated.View>
  );
}

const styles = css.create({
  content: { gap: spacing.md, opacity: 1, transitionProperty: 'opacity', transitionDuration: 100 },
  pending: { opacity: 0.3 },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Notice } from './Notice';

/** A notice under a row, inside its `RowGroup`. */
export function RowNotice(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.inset}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

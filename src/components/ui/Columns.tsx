import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useLayout } from './useLayout';

/** Side by side in a wide window; otherwise `leading` above `trailing`. */
export function Columns({ leading, trailing }: { leading: ReactNode; trailing: ReactNode }) {
  const { hasColumns } = useLayout();
  const columnStyle = [styles.stack, hasColumns && styles.column];
  return (
    <View style={hasColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{leading}</View>
      <View style={columnStyle}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Row, type RowProps } from './Row';
import { useLayout } from './useLayout';

/** In a narrower window, a long word does not fit between the icon chip and two buttons. */
const MIN_ICON_WINDOW_WIDTH = 375;

interface ActionRowProps extends Omit<RowProps, 'trailingIcon' | 'children'> {
  /** Up to two icon buttons. They move under the texts when text is large. */
  actions: ReactNode;
}

/** A pressable row with buttons beside it, which a screen reader reaches one by one. */
export function ActionRow({ actions, icon, ...rowProps }: ActionRowProps) {
  const { windowWidth, fontScale, isLargeText } = useLayout();
  const showsIcon = windowWidth / fontScale >= MIN_ICON_WINDOW_WIDTH;
  return (
    <View style={!isLargeText && styles.line}>
      <View style={!isLargeText && styles.row}>
        <Row isEmphasized icon={showsIcon ? icon : undefined} trailingIcon={null} {...rowProps} />
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  // The buttons' own padding replaces the row's trailing padding.
  row: { flex: 1, marginRight: -spacing.lg },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: spacing.xs },
});

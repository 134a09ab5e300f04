import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { Row, type RowProps } from './Row';
import { TextField } from './TextField';
import { useLayout } from './useLayout';

const FIELD_WIDTH = 80;

interface NumberRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'error'> {
  /** `hours` also accepts `38:30`. */
  kind: 'hours' | 'decimal';
  text: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

export function NumberRow({ kind, text, onChangeText, onBlur, ...rowProps }: NumberRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  // Android's number pads have no colon; there hours are typed as a decimal.
  const needsColon = kind === 'hours' && Platform.OS === 'ios';
  return (
    <Row {...rowProps}>
      <TextField
        accessibilityLabel={rowProps.title}
        variant="calloutStrong"
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
        keyboardType={needsColon ? 'numbers-and-punctuation' : 'decimal-pad'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        style={[styles.field, { width: FIELD_WIDTH * fontScale, backgroundColor: colors.fill }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    textAlign: 'center',
  },
});

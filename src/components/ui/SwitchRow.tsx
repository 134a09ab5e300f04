import { Switch } from 'react-native';
import { ON_BRAND_COLOR, BRAND_GRADIENT } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

// react-native-web colors the thumb of a switch that is on through a prop of its own.
const thumbColors = { thumbColor: ON_BRAND_COLOR, activeThumbColor: ON_BRAND_COLOR };

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row {...rowProps}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.muted, true: BRAND_GRADIENT[0] }}
        // On iOS it aligns itself to the top of the row by default.
        style={{ alignSelf: 'auto' }}
        {...thumbColors}
      />
    </Row>
  );
}

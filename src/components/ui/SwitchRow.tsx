import { useRef } from 'react';
import { type GestureResponderEvent, Switch, View } from 'react-native';
import { ON_BRAND_COLOR, BRAND_GRADIENT } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { acceptPress } from './pressGuard';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isEmphasized'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

// react-native-web colors the thumb of a switch that is on through a prop of its own.
const thumbColors = { thumbColor: ON_BRAND_COLOR, activeThumbColor: ON_BRAND_COLOR };

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const isDoublePressRef = useRef(false);

  // The change event has no position, so the touch that precedes it is checked.
  function checkTouch(event: GestureResponderEvent): boolean {
    isDoublePressRef.current = !acceptPress(event);
    return false;
  }

  function changeValue(changedValue: boolean): void {
    if (!isDoublePressRef.current) onChange(changedValue);
    isDoublePressRef.current = false;
  }

  return (
    <Row {...rowProps}>
      <View onStartShouldSetResponderCapture={checkTouch}>
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={changeValue}
          disabled={isDisabled}
          trackColor={{ false: colors.muted, true: BRAND_GRADIENT[0] }}
          {...thumbColors}
        />
      </View>
    </Row>
  );
}

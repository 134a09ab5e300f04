import { useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  Switch as NativeSwitch,
  View,
} from 'react-native';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { acceptPress } from './pressGuard';
import { Touchable } from './Touchable';

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

function PhoneSwitch({ accessibilityLabel, value, onChange, isDisabled }: SwitchProps) {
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
    <View onStartShouldSetResponderCapture={checkTouch}>
      <NativeSwitch
        // The native switch ignores `aria-label`.
        accessibilityLabel={accessibilityLabel}
        value={value}
        onValueChange={changeValue}
        disabled={isDisabled}
        trackColor={{ false: colors.muted, true: BRAND_GRADIENT[0] }}
        thumbColor={ON_BRAND_COLOR}
      />
    </View>
  );
}

/** react-native-web's `Switch` has a thin track, and its target is only 20 pt high. */
function BrowserSwitch({ accessibilityLabel, value, onChange, isDisabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value ? styles.checkedTrack : { backgroundColor: colors.muted }]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export const Switch = Platform.OS === 'web' ? BrowserSwitch : PhoneSwitch;

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 48, padding: 2, borderRadius: radius.pill },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: BRAND_GRADIENT[0] },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: ON_BRAND_COLOR },
});

import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { acceptPress } from './pressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  /** Accepts quick repeated presses, as an arrow that moves by one week does. */
  isStepper?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: labelled, at least 44 pt, with pressed and disabled states. A double
 * press counts once.
 */
export function Touchable({
  accessibilityLabel,
  isStepper,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={(event) => acceptPress(event, isStepper) && onPress?.(event)}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { acceptPress } from './pressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  /** Accepts quick repeated presses, as an arrow that moves by one week does. */
  isStepper?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getOpacity(isDisabled: boolean, isPressed: boolean): number {
  if (isDisabled) return 0.4;
  return isPressed ? 0.6 : 1;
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
        { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
        style,
        { opacity: getOpacity(!!pressableProps.disabled, pressed) },
      ]}
      {...pressableProps}
    />
  );
}

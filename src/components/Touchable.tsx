import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

function getOpacity(isDisabled: boolean, isPressed: boolean, isHovered: boolean): number {
  if (isDisabled) return 0.4;
  if (isPressed) return 0.6;
  return isHovered ? 0.85 : 1;
}

/** The base of every control: labelled, at least 44 pt, with pressed, hover and disabled states. */
export function Touchable({ accessibilityLabel, style, ...pressableProps }: TouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
        style,
        { opacity: getOpacity(!!pressableProps.disabled, pressed, isHovered) },
      ]}
      {...pressableProps}
    />
  );
}

import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_SCALE = 1.14;
const PULSE_DURATION_MS = 1400;

/** A slow pulse. Reanimated does not repeat it under Reduce Motion. */
export function Pulse({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const PULSE_PERIOD_MS = 2800;
const SCALE_KEYFRAMES = {
  inputRange: [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1],
  outputRange: [1, 1.02, 1.07, 1.12, 1.14, 1.12, 1.07, 1.02, 1],
};

/** A slow pulse, except under Reduce Motion. Reanimated would add 330 kB to the launch path. */
export function Pulse({ children }: { children: ReactNode }) {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_PERIOD_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      }),
    );
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMounted && !isMotionReduced) animation.start();
    });
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [phase]);
  const style = { transform: [{ scale: phase.interpolate(SCALE_KEYFRAMES) }] };
  return <Animated.View style={style}>{children}</Animated.View>;
}

import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const PULSE_PERIOD_MS = 2800;
const SCALES = [1, 1.02, 1.07, 1.12, 1.14, 1.12, 1.07, 1.02, 1];
const SCALE_KEYFRAMES = {
  inputRange: SCALES.map((_, index) => index / (SCALES.length - 1)),
  outputRange: SCALES,
};

/** Returns the function that stops the animation. */
function startNativeAnimation(phase: Animated.Value): () => void {
  const animation = Animated.loop(
    Animated.timing(phase, {
      toValue: 1,
      duration: PULSE_PERIOD_MS,
      easing: Easing.linear,
      useNativeDriver: true,
      isInteraction: false,
    }),
  );
  animation.start();
  return () => animation.stop();
}

/** A browser has no native driver, and `Animated` would render each frame while a timer runs. */
function startBrowserAnimation(element: HTMLElement): () => void {
  const animation = element.animate(
    { transform: SCALES.map((scale) => `scale(${scale})`) },
    { duration: PULSE_PERIOD_MS, iterations: Infinity },
  );
  return () => animation.cancel();
}

/** A slow pulse, except under Reduce Motion. Reanimated would add 330 kB to the launch path. */
export function Pulse({ children }: { children: ReactNode }) {
  const [phase] = useState(() => new Animated.Value(0));
  const viewRef = useRef(null);
  useEffect(() => {
    let stopAnimation: (() => void) | undefined;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced || !viewRef.current) return;
      stopAnimation =
        Platform.OS === 'web'
          ? startBrowserAnimation(viewRef.current)
          : startNativeAnimation(phase);
    });
    return () => stopAnimation?.();
  }, [phase]);
  const style = { transform: [{ scale: phase.interpolate(SCALE_KEYFRAMES) }] };
  return (
    <Animated.View ref={viewRef} style={style}>
      {children}
    </Animated.View>
  );
}

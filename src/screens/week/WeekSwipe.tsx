import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MIN_SWIPE_DISTANCE = 60;
const MIN_SWIPE_VELOCITY = 600;
/** The share of the finger's travel that the content follows. */
const FOLLOW_RATIO = 0.4;

/** A browser ends a mouse drag with a click, which would open the day under the pointer. */
function suppressNextClick(): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('click', (event) => event.stopPropagation(), {
    capture: true,
    once: true,
  });
}

interface WeekSwipeProps {
  /** `weekCount` is 1 for the next week and -1 for the previous one. */
  onSwipe: (weekCount: number) => void;
  children: ReactNode;
}

export function WeekSwipe({ onSwipe, children }: WeekSwipeProps) {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'week-swipe',
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onActivate: ({ pointerType }) => {
      if (pointerType === PointerType.MOUSE) scheduleOnRN(suppressNextClick);
    },
    onUpdate: ({ translationX }) => {
      offset.set(translationX * FOLLOW_RATIO);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const isSwipe =
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE || Math.abs(velocityX) >= MIN_SWIPE_VELOCITY;
      if (isSwipe && !canceled) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new week enters from the side that the finger came from.
        offset.set(-offset.get());
      }
      offset.set(withSpring(0));
    },
  });
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}

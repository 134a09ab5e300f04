import type { ReactNode } from 'react';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMouseDragHandler } from '../../hooks/useMouseDragHandler';

const MIN_SWIPE_DISTANCE = 60;
const MIN_SWIPE_VELOCITY = 600;
/** The fraction of the pointer's translation that the content follows. */
const FOLLOW_RATIO = 0.4;

interface WeekSwipeProps {
  /** `weekCount` is 1 for the next week and -1 for the previous one. */
  onSwipe: (weekCount: number) => void;
  children: ReactNode;
}

export function WeekSwipe({ onSwipe, children }: WeekSwipeProps) {
  const onMouseDrag = useMouseDragHandler();
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'week-swipe',
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onActivate: ({ pointerType }) => {
      if (pointerType === PointerType.MOUSE && onMouseDrag) scheduleOnRN(onMouseDrag);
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

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_PRESS_MS = 400;
/** A finger that taps twice lands within this distance. Adjacent controls' centers are 44 apart. */
const DOUBLE_PRESS_DISTANCE = 24;

interface Press {
  x: number;
  y: number;
  timestampMs: number;
  isStepper: boolean;
}

// Shared by all controls, because the first press often puts another control under the second.
let lastPress: Press | null = null;

function isDoublePress(first: Press, second: Press): boolean {
  const elapsedMs = second.timestampMs - first.timestampMs;
  return (
    elapsedMs >= 0 &&
    elapsedMs < DOUBLE_PRESS_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_PRESS_DISTANCE &&
    !(first.isStepper && second.isStepper)
  );
}

/** Returns `false` for the second press of a double press, unless both are on a stepper. */
export function acceptPress(event: GestureResponderEvent, isStepper = false): boolean {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // A keyboard or a screen reader reports no position, or 0, 0.
  if (!pageX && !pageY) return true;
  // The event's time, since a slow render delays the handler. A browser's click has `timeStamp`.
  const press = { x: pageX, y: pageY, timestampMs: timestamp ?? event.timeStamp, isStepper };
  if (lastPress && isDoublePress(lastPress, press)) return false;
  lastPress = press;
  return true;
}

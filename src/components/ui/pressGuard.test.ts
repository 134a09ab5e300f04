import { acceptPress } from './pressGuard';

let startMs = 0;
beforeEach(() => {
  startMs += 10_000;
});

function createTouch(elapsedMs, pageX = 100, pageY = 200) {
  return { nativeEvent: { pageX, pageY, timestamp: startMs + elapsedMs } };
}

it.each([
  [399, 100, false],
  [400, 100, true],
  [150, 124, false],
  [150, 125, true],
])('after %i ms at x = %i, accepts a second press: %s', (elapsedMs, pageX, expected) => {
  acceptPress(createTouch(0));

  expect(acceptPress(createTouch(elapsedMs, pageX))).toBe(expected);
});

it('rejects the third press of a triple press', () => {
  acceptPress(createTouch(0));
  acceptPress(createTouch(150));

  expect(acceptPress(createTouch(300))).toBe(false);
});

it('rejects the second click of a browser’s double click', () => {
  const nativeEvent = { pageX: 100, pageY: 200 };
  acceptPress({ nativeEvent, timeStamp: startMs });

  expect(acceptPress({ nativeEvent, timeStamp: startMs + 150 })).toBe(false);
});

it('accepts repeated presses on a stepper', () => {
  acceptPress(createTouch(0), true);

  expect(acceptPress(createTouch(100), true)).toBe(true);
});

it('rejects a stepper that the first press revealed', () => {
  acceptPress(createTouch(0));

  expect(acceptPress(createTouch(100), true)).toBe(false);
});

it.each([[{}], [{ pageX: 0, pageY: 0 }]])('accepts repeated presses at %j', (nativeEvent) => {
  acceptPress({ nativeEvent, timeStamp: startMs });

  expect(acceptPress({ nativeEvent, timeStamp: startMs + 50 })).toBe(true);
});

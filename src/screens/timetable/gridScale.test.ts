import { createSlot } from '../../../test/timetable';
import { createGridScale } from './gridScale';

function listHeights(times) {
  const slots = times.map((item) => createSlot(1, item));
  const { getOffset } = createGridScale(slots);
  return slots.map((slot) =>
    Math.round(getOffset(slot.endMinuteOfDay) - getOffset(slot.startMinuteOfDay)),
  );
}

it('makes a lesson a touch target, and a double lesson twice as high', () => {
  expect(listHeights(['08:00-08:45', '09:00-10:30'])).toEqual([46, 92]);
});

it('enlarges a short duty', () => {
  expect(listHeights(['08:00-08:45', '08:45-08:50'])).toEqual([46, 26]);
});

it('compresses a long gap', () => {
  const slots = [createSlot(1, '08:00-08:45'), createSlot(1, '19:00-19:45')];

  expect(createGridScale(slots).height).toBeCloseTo(104);
});

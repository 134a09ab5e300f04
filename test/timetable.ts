import { randomUUID } from 'node:crypto';
import type { TimetableSlot } from '../src/domain/records/records';
import { formatMinuteOfDay } from '../src/domain/time/duration';
import { parseHours } from '../src/domain/time/numberInput';
import { createSlotLookup } from '../src/domain/timetable/slotLookup';
import type { AppStore } from '../src/store/appStore';
import { CATEGORY_IDS } from './records';

/** `times` is `08:00-08:45`. Defaults to School in every week, from Monday 2026-07-27. */
export function createSlot(
  weekday: number,
  times: string,
  overrides: Partial<TimetableSlot> = {},
): TimetableSlot {
  const [startMinuteOfDay, endMinuteOfDay] = times.split('-').map(parseHours);
  return {
    id: randomUUID(),
    updatedAt: 1,
    deleted: false,
    weekday,
    startMinuteOfDay,
    endMinuteOfDay,
    categoryId: CATEGORY_IDS.school,
    place: 'school',
    rotation: 'every',
    validFromDate: '2026-07-27',
    ...overrides,
  };
}

export function listSlotTimes(store: AppStore, date: string): string[] {
  return createSlotLookup(store.getState())(date).map((slot) =>
    [slot.startMinuteOfDay, slot.endMinuteOfDay].map(formatMinuteOfDay).join('-'),
  );
}

/** Five slots that add up to 5:50. */
export function createSchoolDay(weekday: number): TimetableSlot[] {
  return [
    createSlot(weekday, '08:00-09:30'),
    createSlot(weekday, '09:30-09:50', { categoryId: CATEGORY_IDS.outsideLessons }),
    createSlot(weekday, '09:50-11:20'),
    createSlot(weekday, '11:40-13:10'),
    createSlot(weekday, '14:00-15:00', { categoryId: CATEGORY_IDS.lessonPreparation }),
  ];
}

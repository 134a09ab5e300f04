import { DEFAULT_CATEGORY_IDS, type DefaultCategoryKey } from '../src/domain/records/defaults';
import type { TimetableRotation, TimetableSlot } from '../src/domain/records/records';
import { type CalendarDate, MONDAY_TO_FRIDAY } from '../src/domain/time/calendarDate';
import { createRecordFields } from './sampleRecordFields';
import { SAMPLE_CLASS_NAMES } from './sampleTexts';

interface SlotPattern {
  weekdays: readonly number[];
  startHour: number;
  endHour: number;
  category: DefaultCategoryKey;
  rotation: TimetableRotation;
}

/** Every term day has an entry from 07:40 to 12:00 at least, so a recorded day has no suggestion. */
const SLOT_PATTERNS: SlotPattern[] = [
  {
    weekdays: MONDAY_TO_FRIDAY,
    startHour: 7.75,
    endHour: 9.25,
    category: 'school',
    rotation: 'every',
  },
  {
    weekdays: [2, 4],
    startHour: 9.25,
    endHour: 9.5,
    category: 'outsideLessons',
    rotation: 'every',
  },
  {
    weekdays: MONDAY_TO_FRIDAY,
    startHour: 9.5,
    endHour: 11,
    category: 'school',
    rotation: 'every',
  },
  { weekdays: [1, 2, 4], startHour: 11.25, endHour: 12, category: 'school', rotation: 'every' },
  { weekdays: [3], startHour: 11.25, endHour: 12, category: 'school', rotation: 'a' },
  { weekdays: [3], startHour: 11.25, endHour: 12, category: 'parentMeetings', rotation: 'b' },
];

export function createTimetable(validFromDate: CalendarDate): TimetableSlot[] {
  return SLOT_PATTERNS.flatMap(({ weekdays, startHour, endHour, category, rotation }, index) =>
    weekdays.map((weekday) => ({
      ...createRecordFields(`slot-${index}-${weekday}`),
      weekday,
      startMinuteOfDay: startHour * 60,
      endMinuteOfDay: endHour * 60,
      categoryId: DEFAULT_CATEGORY_IDS[category],
      ...(category === 'school' && {
        className: SAMPLE_CLASS_NAMES[(index + weekday) % SAMPLE_CLASS_NAMES.length],
      }),
      place: 'school',
      rotation,
      validFromDate,
    })),
  );
}

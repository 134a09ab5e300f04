import { CATEGORY_IDS, createEntry } from '../../test/records';

const MARKING = { categoryId: CATEGORY_IDS.marking, source: 'manual' } as const;

/** One of each kind of entry that the week's calendar places differently. */
export function createCalendarEntries() {
  return [
    createEntry('2027-01-11 08:00', '13:00', { className: '9b German' }),
    createEntry('2027-01-11 12:00', '14:00', { ...MARKING, note: 'Essays' }),
    createEntry('2027-01-12 21:30', '2027-01-13 00:30', MARKING),
    createEntry('2027-01-13 00:00', '03:00', { source: 'manual', hasNoClockTimes: true }),
    createEntry('2027-01-14 15:30', null),
  ];
}

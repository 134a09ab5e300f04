import { createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { getDayRange } from '../time/calendarDate';
import { formatMinuteOfDay } from '../time/duration';
import { suggestEntryTimes } from './freeTime';

const NOW_MINUTE_OF_DAY = 16 * 60 + 42;

it.each([
  ['an empty past date', [], null, '08:00', '09:00'],
  ['a past date with an entry', [['08:00', '13:20']], null, '13:20', '14:20'],
  ['a past date that is full', [['08:00', '23:50']], null, '22:59', '23:59'],
  ['an empty today', [], NOW_MINUTE_OF_DAY, '15:40', '16:40'],
  ['today after a recent entry', [['15:00', '16:10']], NOW_MINUTE_OF_DAY, '16:10', '16:40'],
  ['today with a running timer', [['15:00', null]], NOW_MINUTE_OF_DAY, '14:00', '15:00'],
  ['today after a timer that just stopped', [['14:00', '15:25']], 15 * 60 + 25, '13:00', '14:00'],
  [
    'today between two timers',
    [
      ['08:00', '13:30'],
      ['14:00', '16:42'],
    ],
    NOW_MINUTE_OF_DAY,
    '13:30',
    '14:00',
  ],
  ['today with a future entry', [['18:00', '19:00']], NOW_MINUTE_OF_DAY, '15:40', '16:40'],
  ['today without free time', [['00:00', '16:42']], NOW_MINUTE_OF_DAY, '15:40', '16:40'],
  ['today after midnight', [], 32, '00:00', '00:30'],
])('suggests free time on %s', (_name, times, nowMinuteOfDay, expectedStart, expectedEnd) => {
  const entries = times.map(([start, end]) => createEntry(`2027-01-14 ${start}`, end));
  const range = getDayRange('2027-01-14');
  const { segments } = buildReport(createReportInput({ entries, range, now: '2027-01-14 16:42' }));

  const { startMinuteOfDay, endMinuteOfDay } = suggestEntryTimes(segments, nowMinuteOfDay);

  expect([startMinuteOfDay, endMinuteOfDay].map(formatMinuteOfDay)).toEqual([
    expectedStart,
    expectedEnd,
  ]);
});

it('suggests the previous date’s last hour at midnight', () => {
  expect(suggestEntryTimes([], 2)).toEqual({ startMinuteOfDay: -60, endMinuteOfDay: 0 });
});

import { createEntry, createSchedule, parseTimestamp } from '../../../test/records';
import { buildReport } from '../counting/report';
import { getDayRange } from '../time/calendarDate';
import { formatMinuteOfDay } from '../time/duration';
import { listSlotCandidates } from './slotsFromWeek';

function listTimes(entries) {
  const [day] = buildReport({
    entries,
    absences: [],
    workSchedules: [createSchedule()],
    range: getDayRange('2027-01-14'),
    nowMs: parseTimestamp('2027-01-14 16:42'),
    todayDate: '2027-01-14',
  }).days;
  return listSlotCandidates(day).map((slot) =>
    [slot.startMinuteOfDay, slot.endMinuteOfDay].map(formatMinuteOfDay).join('-'),
  );
}

it('never rounds a timer into a manual entry', () => {
  const entries = [
    createEntry('2027-01-14 07:58', '08:48'),
    createEntry('2027-01-14 08:48', '09:32', { source: 'manual' }),
    createEntry('2027-01-14 09:32', '10:18'),
  ];

  expect(listTimes(entries)).toEqual(['08:00-08:48', '08:48-09:32', '09:32-10:20']);
});

it('splits an entry around one that lies inside it', () => {
  const entries = [
    createEntry('2027-01-14 08:00', '13:00'),
    createEntry('2027-01-14 10:00', '10:30'),
  ];

  expect(listTimes(entries)).toEqual(['08:00-10:00', '10:00-10:30', '10:30-13:00']);
});

it('omits an entry under 5 minutes', () => {
  const entries = [createEntry('2027-01-14 08:01', '08:04')];

  expect(listTimes(entries)).toEqual([]);
});

it('omits the running timer', () => {
  const entries = [createEntry('2027-01-14 15:00', null)];

  expect(listTimes(entries)).toEqual([]);
});

import { createAbsence, createSchedule } from '../../../test/records';
import { countAbsenceDays, createPeriod, findAbsenceOn, getAbsenceEffect } from './absence';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };

function countDays(absences, schedule = createSchedule()) {
  return countAbsenceDays({ absences, workSchedules: [schedule], range: SCHOOL_YEAR });
}

function getEffect(absence, absences = []) {
  const range = { fromDate: absence.startDate, toDate: absence.endDate };
  const input = {
    entries: [],
    workSchedules: [createSchedule()],
    nowMs: 0,
    todayDate: '2027-01-14',
  };
  return getAbsenceEffect({ ...input, absences, range }, [absence]);
}

it.each([
  ['no chosen end', null, '2027-01-13', '2027-01-13'],
  ['a start before the end', '2027-01-20', '2027-01-18', '2027-01-20'],
  ['a start after the end', '2027-01-20', '2027-01-25', '2027-01-25'],
])('sets the end for %s', (_name, endDate, startDate, expectedEndDate) => {
  expect(createPeriod(startDate, endDate)).toEqual({
    startDate,
    endDate: expectedEndDate,
  });
});

it('counts each workday once, for the type that fills it', () => {
  const absences = [
    createAbsence('holiday', '2026-12-21', { endDate: '2027-01-03' }),
    createAbsence('publicHoliday', '2026-12-25', { endDate: '2026-12-26' }),
    createAbsence('sick', '2026-12-22'),
    createAbsence('leave', '2027-01-11', { halfDay: true }),
  ];

  expect(countDays(absences)).toEqual({ holiday: 9, publicHoliday: 1, sick: 0, leave: 0.5 });
});

it('counts only the days inside the school year', () => {
  const absences = [createAbsence('holiday', '2027-07-26', { endDate: '2027-08-31' })];

  expect(countDays(absences).holiday).toBe(5);
});

it('counts days before the first schedule with its workdays', () => {
  const absences = [createAbsence('sick', '2026-10-05', { endDate: '2026-10-11' })];

  expect(countDays(absences, createSchedule({ validFromDate: '2027-01-11' })).sick).toBe(5);
});

it('finds the absence that takes precedence on a date', () => {
  const absences = [createAbsence('leave', '2027-01-13'), createAbsence('sick', '2027-01-13')];

  expect(findAbsenceOn(absences, '2027-01-13').type).toBe('sick');
});

it('compares an edited absence with the plan without its stored version', () => {
  const stored = createAbsence('leave', '2027-01-13');

  expect(getEffect({ ...stored, halfDay: true }, [stored])).toMatchObject({
    previousPlannedMinutes: 480,
    plannedMinutes: 240,
  });
});

it('restores the planned minutes of a leave day that a sick day replaces', () => {
  const leave = createAbsence('leave', '2027-01-13');

  expect(getEffect(createAbsence('sick', '2027-01-13'), [leave])).toMatchObject({
    previousPlannedMinutes: 0,
    plannedMinutes: 480,
    addedCreditMinutes: 480,
  });
});

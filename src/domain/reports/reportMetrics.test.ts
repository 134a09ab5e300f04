import fc from 'fast-check';
import { createAbsence, createEntry, createSchedule } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { sumBy } from '../counting/sum';
import { ABSENCE_TYPES } from '../records/records';
import { addDays } from '../time/calendarDate';
import { sumPlannedToDateMinutes } from './reportMetrics';

const dateArbitrary = fc.nat(8).map((dayIndex) => addDays('2027-01-10', dayIndex));
const entryArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 10, max: 22 }))
  .map(([date, endHour]) => createEntry(`${date} 08:00`, `${endHour}:00`));
const absenceArbitrary = fc
  .tuple(fc.constantFrom(...ABSENCE_TYPES), dateArbitrary, fc.boolean())
  .map(([type, date, halfDay]) => createAbsence(type, date, { halfDay }));
const inputArbitrary = fc.record({
  entries: fc.array(entryArbitrary),
  absences: fc.array(absenceArbitrary, { maxLength: 4 }),
  workSchedules: dateArbitrary.map((validFromDate) => [createSchedule({ validFromDate })]),
  now: dateArbitrary.map((date) => `${date} 12:00`),
});

it('accounts for every minute of balanceToDateMinutes', () => {
  fc.assert(
    fc.property(inputArbitrary, (overrides) => {
      const input = createReportInput(overrides);
      const report = buildReport(input);

      const trackedDays = report.days.filter(({ plan }) => plan.isTracked);
      const futureMinutes = sumBy(trackedDays, (day) => day.recordedMinutes - day.elapsedMinutes);
      const omittedMinutes = report.untrackedMinutes + futureMinutes;
      const plannedMinutes = sumPlannedToDateMinutes(report.days, input.todayDate);

      expect(report.actualMinutes - omittedMinutes - plannedMinutes).toBe(
        report.balanceToDateMinutes,
      );
    }),
    { seed: 20_270_114, numRuns: 200 },
  );
});

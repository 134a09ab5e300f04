import { buildPdfText } from '../../test/pdf';
import { createAbsence, createEntry } from '../../test/records';
import { createReportInput } from '../../test/reportInput';
import { createAnnualSchedule, HOLIDAYS_2026, YEAR_2026 } from '../../test/schoolYear';
import { buildDayPlans } from '../domain/counting/plannedTime';
import { buildReport } from '../domain/counting/report';
import { formatBalance, formatMinuteOfDay } from '../domain/time/duration';

/** Each day's plan is recorded exactly, and a Saturday adds 3:00. */
function createYearWithSickDays() {
  const absences = [
    ...HOLIDAYS_2026,
    createAbsence('sick', '2026-11-09', { endDate: '2026-11-20' }),
    createAbsence('sick', '2026-11-23', { halfDay: true }),
  ];
  const planInput = { absences, workSchedules: [createAnnualSchedule()], range: YEAR_2026 };
  const entries = buildDayPlans(planInput)
    .filter(({ dueMinutes }) => dueMinutes > 0)
    .map(({ date, dueMinutes }) =>
      createEntry(`${date} 08:00`, formatMinuteOfDay(480 + dueMinutes)),
    );
  return { ...planInput, entries: [...entries, createEntry('2026-09-12 09:00', '12:00')] };
}

it('has the balance of the screen for a year with 10.5 hidden sick days', () => {
  const input = createYearWithSickDays();

  const text = buildPdfText(input);

  expect(formatBalance(buildReport(createReportInput(input)).balanceToDateMinutes)).toBe('+3:00');
  expect(text).toContain('Balance +3:00');
  expect(text).not.toMatch(/sick/i);
});

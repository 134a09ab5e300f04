import { createAbsence, createEntry, createSchedule } from '../../test/records';
import { createReportInput } from '../../test/reportInput';
import { buildReport } from '../domain/counting/report';
import { buildBalanceChart, listRunningBalances } from './balanceChart';

const entries = [
  createEntry('2027-01-11 08:00', '17:20'),
  createEntry('2027-01-12 08:00', '16:45'),
  createEntry('2027-01-14 08:00', '15:12'),
];

it("ends today at the report's balanceToDateMinutes", () => {
  const absences = [createAbsence('sick', '2027-01-13')];
  const report = buildReport(createReportInput({ entries, absences, now: '2027-01-14 16:00' }));

  expect(listRunningBalances(report, '2027-01-14')).toEqual([0, 80, 125, 125, 125]);
  expect(report.balanceToDateMinutes).toBe(125);
});

it('stays at 0 before the first schedule', () => {
  const workSchedules = [createSchedule({ validFromDate: '2027-01-12' })];
  const report = buildReport(createReportInput({ entries, workSchedules }));

  expect(listRunningBalances(report, '2027-01-12')).toEqual([0, 0, 45]);
});

it('extends the axis below 0 for a negative balance', () => {
  const report = buildReport(createReportInput());
  const size = { width: 300, height: 170, fontSize: 11 };

  const chart = buildBalanceChart(report, listRunningBalances(report, '2027-08-15'), size);

  expect(chart.gridLines.map((line) => line.hours)).toEqual([-40, -30, -20, -10, 0]);
});

import fc from 'fast-check';
import { createAbsence, createEntry } from '../../test/records';
import { createReportInput } from '../../test/reportInput';
import { buildReport } from '../domain/counting/report';
import { addDays, getWeekRange } from '../domain/time/calendarDate';
import { buildBarChart, listChartPeriods } from './barChart';

const PHONE_SIZE = { width: 256, height: 170, fontSize: 11 };

function createWeeks(weekCount: number, getActualMinutes = (_index: number) => 47 * 60) {
  return Array.from({ length: weekCount }, (_, index) => ({
    range: getWeekRange(addDays('2026-08-03', index * 7)),
    actualMinutes: getActualMinutes(index),
    plannedMinutes: 40 * 60,
  }));
}

it('makes the heights of the bars proportional to their minutes', () => {
  const [column] = buildBarChart(
    createWeeks(1, () => 20 * 60),
    PHONE_SIZE,
  ).columns;

  expect(column.plannedBar.height / column.actualBar.height).toBeCloseTo(2);
});

it('positions grid lines at round hours up to the highest bar', () => {
  const { gridLines } = buildBarChart(createWeeks(4), PHONE_SIZE);

  expect(gridLines.map((line) => line.hours)).toEqual([0, 20, 40, 60]);
});

it('has an axis when every value is 0', () => {
  const weeks = createWeeks(1, () => 0).map((week) => ({ ...week, plannedMinutes: 0 }));

  expect(buildBarChart(weeks, PHONE_SIZE).gridLines.map((line) => line.hours)).toEqual([0, 1]);
});

it.each([
  { weekCount: 5, isPaired: true, weeksPerColumn: 1, unit: 'week' },
  { weekCount: 53, isPaired: false, weeksPerColumn: 1, unit: 'month' },
  { weekCount: 157, isPaired: false, weeksPerColumn: 4, unit: 'year' },
  { weekCount: 523, isPaired: false, weeksPerColumn: 13, unit: 'year' },
])(
  'lays out $weekCount weeks at $weeksPerColumn per column, labelled by $unit',
  ({ weekCount, unit, ...expectedLayout }) => {
    const chart = buildBarChart(createWeeks(weekCount), PHONE_SIZE);

    expect(chart).toMatchObject(expectedLayout);
    expect(chart.timeLabels[0].unit).toBe(unit);
  },
);

it('has a bar per day for a single week', () => {
  const entries = [createEntry('2027-01-11 08:00', '17:00')];
  const absences = [createAbsence('sick', '2027-01-12'), createAbsence('leave', '2027-01-13')];
  const report = buildReport(createReportInput({ entries, absences }));

  const { columns, timeLabels } = buildBarChart(listChartPeriods(report), PHONE_SIZE);

  expect(columns.map((column) => column.actualMinutes)).toEqual([540, 480, 0, 0, 0, 0, 0]);
  expect(columns.map((column) => column.plannedMinutes)).toEqual([480, 480, 0, 480, 480, 0, 0]);
  expect(timeLabels.map((label) => label.unit)).toEqual(Array(7).fill('day'));
});

it('has a bar per week for eight days', () => {
  const range = { fromDate: '2027-01-11', toDate: '2027-01-18' };

  expect(listChartPeriods(buildReport(createReportInput({ range })))).toHaveLength(2);
});

it('returns the weekly average of grouped weeks', () => {
  const weeks = createWeeks(100, (index) => (index % 2 === 0 ? 600 : 1200));

  expect(buildBarChart(weeks, PHONE_SIZE).columns[0]).toMatchObject({
    range: { fromDate: '2026-08-03', toDate: '2026-08-16' },
    actualMinutes: 900,
    plannedMinutes: 2400,
  });
});

it('keeps bars over 2 points wide and labels 30 points apart at any week count and width', () => {
  const weekCounts = fc.integer({ min: 1, max: 523 });
  const widths = fc.integer({ min: 256, max: 1200 });

  fc.assert(
    fc.property(weekCounts, widths, (weekCount, width) => {
      const { columns, timeLabels } = buildBarChart(createWeeks(weekCount), {
        ...PHONE_SIZE,
        width,
      });
      const labelGaps = timeLabels.slice(1).map((label, index) => label.x - timeLabels[index].x);

      expect(columns[0].actualBar.width).toBeGreaterThan(2);
      expect(Math.min(...labelGaps)).toBeGreaterThan(30);
    }),
    { seed: 1 },
  );
});

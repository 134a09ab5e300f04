import { countAbsentWorkdays } from '../domain/absences/absencePeriods';
import { getDayDifference, getIsoWeek } from '../domain/calendarDate';
import { formatBalance, formatDuration } from '../domain/duration';
import type { DayPlan } from '../domain/plannedTime';
import type { Totals, WeekReport } from '../domain/report';
import type { Html } from './html';
import type { PdfContent } from './pdfContent';
import { type Column, renderPagedTable, type TableRow } from './table';

const NO_VALUE = '–';

export function renderWeeklyTable({ report, todayDate, locale }: PdfContent): Html[] {
  const { t, formatDateRange, formatNumber } = locale;
  const hasCredit = report.creditedMinutes > 0;
  const allPlans = report.days.map(({ plan }) => plan);

  function listFigures(totals: Totals, plans: readonly DayPlan[]): string[] {
    const absentDayCount = countAbsentWorkdays(plans);
    const creditedText =
      totals.creditedMinutes > 0 ? formatDuration(totals.creditedMinutes) : NO_VALUE;
    return [
      absentDayCount > 0 ? formatNumber(absentDayCount) : NO_VALUE,
      plans.some((plan) => plan.isTracked) ? formatDuration(totals.plannedMinutes) : NO_VALUE,
      formatDuration(totals.recordedMinutes),
      ...(hasCredit ? [creditedText] : []),
    ];
  }

  function createRow(week: WeekReport): TableRow {
    const { fromDate, toDate } = week.range;
    const plans = allPlans.slice(
      getDayDifference(report.range.fromDate, fromDate),
      getDayDifference(report.range.fromDate, toDate) + 1,
    );
    const isFuture = fromDate > todayDate;
    const hasBalance = !isFuture && plans.some((plan) => plan.isTracked);
    return {
      isMuted: isFuture,
      cells: [
        getIsoWeek(fromDate).weekNumber,
        formatDateRange(week.range),
        ...listFigures(week, plans),
        hasBalance ? formatBalance(week.balanceToDateMinutes) : NO_VALUE,
      ],
    };
  }

  const figureTitles = [
    t('exports.pdf.weeks.absentDays'),
    t('common.planned'),
    t('common.recorded'),
    ...(hasCredit ? [t('common.credited')] : []),
    t(report.isInProgress ? 'exports.pdf.balanceSoFar' : 'common.balance'),
  ];
  const columns: Column[] = [
    { title: t('exports.pdf.weeks.week'), widthPercent: 8 },
    { title: t('exports.pdf.period'), widthPercent: 26 },
    ...figureTitles.map((title) => ({ title, isNumeric: true })),
  ];
  return renderPagedTable(t('exports.pdf.weeks.title'), {
    columns,
    rows: report.weeks.map(createRow),
    totalCells: [
      t('exports.pdf.total'),
      '',
      ...listFigures(report, allPlans),
      formatBalance(report.balanceToDateMinutes),
    ],
  });
}

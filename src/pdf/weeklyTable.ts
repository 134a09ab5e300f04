import { countAbsentWorkdays } from '../domain/absences/absencePeriods';
import type { DayReport, Totals, WeekReport } from '../domain/counting/report';
import { sumPlannedToDateMinutes } from '../domain/reports/reportMetrics';
import { getDayDifference, getIsoWeek } from '../domain/time/calendarDate';
import { formatBalance, formatDuration } from '../domain/time/duration';
import type { Html } from './html';
import type { PdfContent } from './pdfContent';
import { listBalanceExclusions } from './summary';
import { renderPagedTable, type TableRow } from './table';

const NO_VALUE = '–';

/** One week or the whole range. */
interface Period extends Totals {
  days: readonly DayReport[];
}

interface MetricColumn {
  title: string;
  /** Returns `false` where the metric does not apply. */
  formatCell: (period: Period) => string | false;
}

function hasBalance({ days }: Period, { todayDate }: PdfContent): boolean {
  return days.some(({ date, plan }) => plan.isTracked && date <= todayDate);
}

/** In each row, recorded and credited time minus the last planned column equals the balance. */
function listMetricColumns(content: PdfContent): MetricColumn[] {
  const { report, todayDate } = content;
  const { t, formatNumber } = content.locale;
  const columns: (MetricColumn | false)[] = [
    {
      title: t('exports.pdf.weeks.absentDays'),
      formatCell({ days }) {
        const dayCount = countAbsentWorkdays(days.map(({ plan }) => plan));
        return dayCount > 0 && formatNumber(dayCount);
      },
    },
    {
      title: t('common.planned'),
      formatCell: ({ days, plannedMinutes }) =>
        days.some(({ plan }) => plan.isTracked) && formatDuration(plannedMinutes),
    },
    report.isInProgress && {
      title: t('exports.pdf.plannedSoFar'),
      formatCell(period) {
        const minutes = sumPlannedToDateMinutes(period.days, todayDate);
        return (minutes > 0 || hasBalance(period, content)) && formatDuration(minutes);
      },
    },
    {
      title: t('common.recorded'),
      formatCell: ({ recordedMinutes }) => formatDuration(recordedMinutes),
    },
    report.creditedMinutes > 0 && {
      title: t('common.credited'),
      formatCell: ({ creditedMinutes }) => creditedMinutes > 0 && formatDuration(creditedMinutes),
    },
    {
      title: t(report.isInProgress ? 'reports.balanceToDate' : 'common.balance'),
      formatCell: (period) =>
        hasBalance(period, content) && formatBalance(period.balanceToDateMinutes),
    },
  ];
  return columns.filter((column) => column !== false);
}

export function renderWeeklyTable(content: PdfContent): Html[] {
  const { report, todayDate } = content;
  const { t, formatDateRange } = content.locale;
  const metricColumns = listMetricColumns(content);
  const formatMetrics = (period: Period) =>
    metricColumns.map(({ formatCell }) => formatCell(period) || NO_VALUE);

  function createRow(week: WeekReport): TableRow {
    const { fromDate, toDate } = week.range;
    const days = report.days.slice(
      getDayDifference(report.range.fromDate, fromDate),
      getDayDifference(report.range.fromDate, toDate) + 1,
    );
    const period = { ...week, days };
    return {
      isMuted: fromDate > todayDate,
      cells: [
        getIsoWeek(fromDate).weekNumber,
        formatDateRange(week.range),
        ...formatMetrics(period),
      ],
      note: hasBalance(period, content) ? listBalanceExclusions(week, days, content).join(' ') : '',
    };
  }

  return renderPagedTable(t('exports.pdf.weeks.title'), {
    columns: [
      { title: t('exports.pdf.weeks.week'), widthPercent: 6 },
      { title: t('exports.pdf.period'), widthPercent: 24 },
      ...metricColumns.map(({ title }) => ({ title, isNumeric: true })),
    ],
    rows: report.weeks.map(createRow),
    totalCells: [t('exports.pdf.total'), '', ...formatMetrics(report)],
  });
}

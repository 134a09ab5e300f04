import { countAbsentWorkdays } from '../../domain/absences/absencePeriods';
import type { DayReport, Totals, WeekReport } from '../../domain/counting/report';
import { sumPlannedToDateMinutes } from '../../domain/reports/reportMetrics';
import { listWeekDays } from '../../domain/reports/schoolWeeks';
import { getIsoWeek } from '../../domain/time/calendarDate';
import { formatBalance, formatDuration } from '../../domain/time/duration';
import type { Html } from '../layout/html';
import { NO_VALUE, renderPagedTable, type TableRow } from '../layout/table';
import type { PdfContent } from '../pdfContent';
import { describeUntrackedTime } from './summary';

/** One week or the whole range. */
interface Period extends Totals {
  days: readonly DayReport[];
}

interface MetricColumn {
  title: string;
  /** Returns `false` where the metric does not apply. */
  formatCell: (period: Period) => string | false;
}

function isTracked({ days }: Period): boolean {
  return days.some(({ plan }) => plan.isTracked);
}

/** In each row, recorded and credited time minus planned time equals the balance. */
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
      title: t(report.isInProgress ? 'exports.pdf.plannedSoFar' : 'common.planned'),
      formatCell: (period) =>
        isTracked(period) && formatDuration(sumPlannedToDateMinutes(period.days, todayDate)),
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
      title: t(report.isInProgress ? 'exports.pdf.balanceSoFar' : 'common.balance'),
      formatCell: (period) => isTracked(period) && formatBalance(period.balanceToDateMinutes),
    },
  ];
  return columns.filter((column) => column !== false);
}

export function renderWeeklyTable(content: PdfContent): Html[] {
  const { report } = content;
  const { t, formatDateRange } = content.locale;
  const metricColumns = listMetricColumns(content);
  const formatMetrics = (period: Period) =>
    metricColumns.map(({ formatCell }) => formatCell(period) || NO_VALUE);

  function createRow(week: WeekReport): TableRow {
    const period = { ...week, days: listWeekDays(report, week) };
    return {
      cells: [
        getIsoWeek(week.range.fromDate).weekNumber,
        formatDateRange(week.range),
        ...formatMetrics(period),
      ],
      note: isTracked(period) ? describeUntrackedTime(week, content.locale) : '',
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

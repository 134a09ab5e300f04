import { buildReport } from '../../domain/counting/report';
import { truncateReportInput } from '../../domain/reports/elapsedInput';
import {
  EVENING_START_MINUTE,
  getContextRange,
  listLongDays,
  listLongWeeks,
  listShortRests,
  LONG_DAY_MINUTES,
  LONG_WEEK_MINUTES,
  MIN_REST_MINUTES,
  type PeriodDuration,
  sumOffHours,
} from '../../domain/reports/workPatterns';
import type { DateRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';
import { html, type Html, type HtmlValue } from '../layout/html';
import { type Metric, renderMetrics } from '../layout/metrics';
import { renderPagedTable, renderSection } from '../layout/table';
import type { PdfContent } from '../pdfContent';

const LIST_COLUMN_INDEXES = [0, 1, 2];

interface PeriodList {
  key: 'days' | 'weeks' | 'rests';
  title: string;
  periods: PeriodDuration[];
  formatPeriod: (range: DateRange) => string;
}

export function renderOffHours({ report, options, locale: { t, formatTime } }: PdfContent): Html {
  const { eveningMinutes, weekendMinutes, holidayMinutes } = sumOffHours(report);
  const createMetric = (label: string, minutes: number) => ({
    label,
    value: formatDuration(minutes),
    detail: t('exports.pdf.offHours.share', {
      percentage: Math.round((minutes * 100) / Math.max(report.recordedMinutes, 1)),
    }),
  });
  const time = formatTime(EVENING_START_MINUTE);
  const footnote = options.includesAbsenceTypes
    ? t('reports.offHours.footnote')
    : t('exports.pdf.offHours.maskedFootnote');
  const holidayLabel = options.includesAbsenceTypes
    ? t('reports.offHours.holidayMinutes')
    : t('exports.pdf.offHours.maskedHolidayMinutes');
  return renderSection(t('reports.offHours.title'), [
    renderMetrics([
      createMetric(t('reports.offHours.eveningMinutes', { time }), eveningMinutes),
      createMetric(t('reports.offHours.weekendMinutes'), weekendMinutes),
      createMetric(holidayLabel, holidayMinutes),
    ]),
    html`<p class="small">${footnote}</p>`,
  ]);
}

function createListMetric({ key, title, periods }: PeriodList, { t }: Locale): Metric {
  const getExtreme = key === 'rests' ? Math.min : Math.max;
  const extremeMinutes = getExtreme(...periods.map(({ minutes }) => minutes));
  return {
    label: title,
    value: String(periods.length),
    detail:
      periods.length > 0 &&
      t(`exports.pdf.longHours.${key}.extreme`, { duration: formatDuration(extremeMinutes) }),
  };
}

/** Each row holds several periods, so that the list takes few lines. */
function renderList({ key, title, periods, formatPeriod }: PeriodList, { t }: Locale): HtmlValue {
  const createCells = (period: PeriodDuration | undefined) =>
    period ? [formatPeriod(period.range), formatDuration(period.minutes)] : ['', ''];
  const rowCount = Math.ceil(periods.length / LIST_COLUMN_INDEXES.length);
  return renderPagedTable(title, {
    columns: LIST_COLUMN_INDEXES.flatMap((columnIndex) => {
      const getTitle = (part: 'period' | 'duration') =>
        columnIndex < periods.length ? t(`exports.pdf.longHours.${key}.${part}`) : '';
      return [
        { title: getTitle('period') },
        { title: getTitle('duration'), widthPercent: 7, isNumeric: true },
      ];
    }),
    rows: Array.from({ length: rowCount }, (_, rowIndex) => ({
      cells: LIST_COLUMN_INDEXES.flatMap((columnIndex) =>
        createCells(periods[rowIndex * LIST_COLUMN_INDEXES.length + columnIndex]),
      ),
    })),
  });
}

export function renderLongHours(content: PdfContent): HtmlValue {
  const { report, range, locale } = content;
  const contextReport = buildReport(
    truncateReportInput({ ...content, range: getContextRange(range) }),
  );
  const { t, formatDate, formatDateRange } = locale;
  const lists: PeriodList[] = [
    {
      key: 'days',
      title: t('reports.longHours.days', { hours: LONG_DAY_MINUTES / 60 }),
      periods: listLongDays(report),
      formatPeriod: ({ fromDate }) => formatDate(fromDate, 'shortWithYear'),
    },
    {
      key: 'weeks',
      title: t('reports.longHours.weeks', { hours: LONG_WEEK_MINUTES / 60 }),
      periods: listLongWeeks(contextReport, range),
      formatPeriod: formatDateRange,
    },
    {
      key: 'rests',
      title: t('reports.longHours.rests', { hours: MIN_REST_MINUTES / 60 }),
      periods: listShortRests(contextReport, range),
      formatPeriod: formatDateRange,
    },
  ];
  const metrics = renderMetrics(lists.map((list) => createListMetric(list, locale)));
  return [
    renderSection(t('exports.pdf.longHours.title'), [
      metrics,
      html`<p class="small">${t('exports.pdf.longHours.footnote')}</p>`,
    ]),
    html`<div class="subsections">${lists.map((list) => renderList(list, locale))}</div>`,
  ];
}

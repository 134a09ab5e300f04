import {
  EVENING_START_MINUTE,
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
import { html, type Html, type HtmlValue } from '../layout/html';
import { renderMetrics } from '../layout/metrics';
import { renderPagedTable, renderSection, type Table } from '../layout/table';
import type { PdfContent } from '../pdfContent';

interface PeriodList {
  key: 'days' | 'weeks' | 'rests';
  thresholdMinutes: number;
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
  return renderSection(t('reports.offHours.title'), [
    renderMetrics([
      createMetric(t('reports.offHours.eveningMinutes', { time }), eveningMinutes),
      createMetric(t('reports.offHours.weekendMinutes'), weekendMinutes),
      createMetric(t('reports.offHours.holidayMinutes'), holidayMinutes),
    ]),
    html`<p class="small">${footnote}</p>`,
  ]);
}

/** Sets the lists side by side, each as a column of periods and a column of durations. */
function createPeriodTable(lists: readonly PeriodList[], { locale: { t } }: PdfContent): Table {
  const rowCount = Math.max(...lists.map(({ periods }) => periods.length));
  const createCells = ({ periods, formatPeriod }: PeriodList, index: number) => {
    const period = periods[index];
    return period ? [formatPeriod(period.range), formatDuration(period.minutes)] : ['', ''];
  };
  return {
    columns: lists.flatMap(({ key }) => [
      { title: t(`exports.pdf.longHours.${key}.period`) },
      { title: t(`exports.pdf.longHours.${key}.duration`), widthPercent: 8, isNumeric: true },
    ]),
    rows: Array.from({ length: rowCount }, (_, index) => ({
      cells: lists.flatMap((list) => createCells(list, index)),
    })),
  };
}

export function renderLongHours(content: PdfContent): HtmlValue {
  const { report, locale } = content;
  const { t, formatDate, formatDateRange } = locale;
  const lists: PeriodList[] = [
    {
      key: 'days',
      thresholdMinutes: LONG_DAY_MINUTES,
      periods: listLongDays(report),
      formatPeriod: ({ fromDate }) => formatDate(fromDate, 'shortWithYear'),
    },
    {
      key: 'weeks',
      thresholdMinutes: LONG_WEEK_MINUTES,
      periods: listLongWeeks(report),
      formatPeriod: formatDateRange,
    },
    {
      key: 'rests',
      thresholdMinutes: MIN_REST_MINUTES,
      periods: listShortRests(report),
      formatPeriod: formatDateRange,
    },
  ];

  function createMetric({ key, thresholdMinutes, periods }: PeriodList) {
    const getExtreme = key === 'rests' ? Math.min : Math.max;
    const extremeMinutes = getExtreme(...periods.map(({ minutes }) => minutes));
    return {
      label: t(`reports.longHours.${key}`, { hours: thresholdMinutes / 60 }),
      value: String(periods.length),
      detail:
        periods.length > 0 &&
        t(`exports.pdf.longHours.${key}.extreme`, { duration: formatDuration(extremeMinutes) }),
    };
  }

  const title = t('exports.pdf.longHours.title');
  const metrics = renderMetrics(lists.map(createMetric));
  return lists.some(({ periods }) => periods.length > 0)
    ? renderPagedTable(title, createPeriodTable(lists, content), metrics)
    : renderSection(title, metrics);
}

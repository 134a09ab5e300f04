import type { DayReport, Totals } from '../domain/counting/report';
import { sumFutureMinutes, sumPlannedToDateMinutes } from '../domain/reports/reportMetrics';
import { formatBalance, formatDuration } from '../domain/time/duration';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';

export interface Metric {
  label: string;
  value: string;
  detail?: string | false;
}

/** Renders labelled metrics in a row. */
export function renderMetrics(metrics: readonly (Metric | false)[]): Html {
  const renderMetric = ({ label, value, detail }: Metric) =>
    html`<div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      ${detail && html`<dd class="muted">${detail}</dd>`}
    </div>`;
  return html`<dl>${metrics.map((metric) => metric && renderMetric(metric))}</dl>`;
}

export function renderHeader({ range, settings, todayDate, locale }: PdfContent): Html {
  const { t, formatDate, formatDateRange } = locale;
  const teacherName = settings.teacherName.trim();
  const schoolName = settings.schoolName.trim();
  return html`<header>
    <div>
      <h1>${t('exports.pdf.title')}</h1>
      <p class="period">${formatDateRange(range)}</p>
    </div>
    <div class="author">
      ${teacherName && html`<p class="name">${teacherName}</p>`}
      ${schoolName && html`<p>${schoolName}</p>`}
      <p class="muted">${t('exports.pdf.createdOn', { date: formatDate(todayDate, 'medium') })}</p>
    </div>
  </header>`;
}

/** Describes the recorded time of `days` that the balance omits, so that the totals reconcile. */
export function listBalanceExclusions(
  { untrackedMinutes }: Totals,
  days: readonly DayReport[],
  { todayDate, locale: { t } }: PdfContent,
): string[] {
  const exclusions = [
    { key: 'untracked', minutes: untrackedMinutes },
    { key: 'future', minutes: sumFutureMinutes(days, todayDate) },
  ] as const;
  return exclusions
    .filter(({ minutes }) => minutes > 0)
    .map(({ key, minutes }) => t(`exports.pdf.${key}`, { duration: formatDuration(minutes) }));
}

function describePlanToDate({ report, todayDate, locale: { t, formatDate } }: PdfContent): string {
  const hasUpcomingCredit = report.days.some(
    ({ date, plan }) => date >= todayDate && plan.creditedMinutes > 0,
  );
  return t(hasUpcomingCredit ? 'exports.pdf.soFarWithCredit' : 'exports.pdf.soFar', {
    date: formatDate(todayDate, 'medium'),
  });
}

export function renderTotals(content: PdfContent): Html {
  const { report, todayDate } = content;
  const { t } = content.locale;
  const { isInProgress, creditedMinutes, days } = report;
  const metrics = renderMetrics([
    {
      label: t('common.recorded'),
      value: formatDuration(report.recordedMinutes),
      detail: t('exports.pdf.unit'),
    },
    creditedMinutes > 0 && { label: t('common.credited'), value: formatDuration(creditedMinutes) },
    {
      label: t(isInProgress ? 'exports.pdf.plannedSoFar' : 'common.planned'),
      value: formatDuration(sumPlannedToDateMinutes(days, todayDate)),
      detail:
        isInProgress &&
        t('exports.pdf.wholePeriod', { duration: formatDuration(report.plannedMinutes) }),
    },
    {
      label: t(isInProgress ? 'reports.balanceToDate' : 'common.balance'),
      value: formatBalance(report.balanceToDateMinutes),
      detail: isInProgress && t('exports.pdf.inProgress'),
    },
  ]);
  const remarks = [
    ...(isInProgress ? [describePlanToDate(content)] : []),
    ...listBalanceExclusions(report, days, content),
  ].join(' ');
  return html`<div class="totals">${metrics} ${remarks && html`<p>${remarks}</p>`}</div>`;
}

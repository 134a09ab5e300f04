import type { Totals } from '../../domain/counting/report';
import { sumPlannedToDateMinutes } from '../../domain/reports/reportMetrics';
import { getSchoolWeekAverage, type SchoolWeekAverage } from '../../domain/reports/schoolWeeks';
import { formatBalance, formatDuration } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';
import { html, type Html } from '../layout/html';
import { renderBar, renderMetrics } from '../layout/metrics';
import type { PdfContent } from '../pdfContent';

/** Describes the recorded time that is not in the balance. Is empty without such time. */
export function describeUntrackedTime({ untrackedMinutes }: Totals, { t }: Locale): string {
  if (untrackedMinutes === 0) return '';
  return t('exports.pdf.untracked', { duration: formatDuration(untrackedMinutes) });
}

function describeBalance(minutes: number, { t }: Locale): string {
  if (minutes === 0) return t('exports.pdf.summary.even');
  const duration = formatDuration(Math.abs(minutes));
  return t(minutes > 0 ? 'exports.pdf.summary.over' : 'exports.pdf.summary.under', { duration });
}

function renderBalance({ report, todayDate, locale }: PdfContent): Html {
  const { t } = locale;
  const { isInProgress, creditedMinutes, balanceToDateMinutes } = report;
  return html`<div class="panel lead">
    <div>
      <h2>${t(isInProgress ? 'exports.pdf.balanceSoFar' : 'common.balance')}</h2>
      <p class="figure">${formatBalance(balanceToDateMinutes)}</p>
      <p>${describeBalance(balanceToDateMinutes, locale)}</p>
    </div>
    ${renderMetrics([
      { label: t('common.recorded'), value: formatDuration(report.recordedMinutes) },
      creditedMinutes > 0 && {
        label: t('common.credited'),
        value: formatDuration(creditedMinutes),
      },
      {
        label: t(isInProgress ? 'exports.pdf.plannedSoFar' : 'common.planned'),
        value: formatDuration(sumPlannedToDateMinutes(report.days, todayDate)),
      },
    ])}
  </div>`;
}

function renderSchoolWeek(average: SchoolWeekAverage, { t }: Locale): Html {
  const { recordedMinutes, plannedMinutes, weekCount, overPlanWeekCount } = average;
  const maximum = Math.max(recordedMinutes, plannedMinutes);
  const comparison = t('exports.pdf.schoolWeek.comparison', {
    planned: formatDuration(plannedMinutes),
    difference: formatBalance(recordedMinutes - plannedMinutes),
  });
  return html`<div class="panel">
    <h2>${t('exports.pdf.schoolWeek.title')}</h2>
    <p class="figure minor">${formatDuration(recordedMinutes)}</p>
    <p>${comparison}</p>
    <div class="comparison">
      ${renderBar(recordedMinutes, maximum)} ${renderBar(plannedMinutes, maximum, 'planned')}
    </div>
    <p class="small">
      ${t('exports.pdf.schoolWeek.basis', { count: weekCount, overCount: overPlanWeekCount })}
    </p>
  </div>`;
}

/** Unlike `Report.remainingMinutes`, it does not subtract the time that is entered for later. */
function getRemainingMinutes({ report, wholeReport }: PdfContent): number {
  if (!report.isInProgress) return 0;
  const dueMinutes = wholeReport.plannedMinutes - wholeReport.creditedMinutes;
  return Math.max(dueMinutes - (report.recordedMinutes - report.untrackedMinutes), 0);
}

/** Renders the period's one balance, and the average school week beside it. */
export function renderSummary(content: PdfContent): Html {
  const { report, todayDate, locale } = content;
  const { t, formatDate } = locale;
  const remainingMinutes = getRemainingMinutes(content);
  // The average of a single week would repeat the balance.
  const average = report.weeks.length > 1 ? getSchoolWeekAverage(report) : null;
  const remarks = [
    t('exports.pdf.unit'),
    report.isInProgress && t('exports.pdf.soFar', { date: formatDate(todayDate, 'medium') }),
    remainingMinutes > 0 && t('exports.pdf.toGo', { duration: formatDuration(remainingMinutes) }),
    describeUntrackedTime(report, locale),
  ];
  return html`<section>
    <div class="panels">
      ${renderBalance(content)} ${!!average && renderSchoolWeek(average, locale)}
    </div>
    <p class="small">${remarks.filter(Boolean).join(' ')}</p>
  </section>`;
}

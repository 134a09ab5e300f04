import { formatBalance, formatDuration } from '../domain/duration';
import { sumPlannedToDateMinutes } from '../domain/reports/reportFigures';
import { html, type Html, type HtmlValue } from './html';
import type { PdfContent } from './pdfContent';

export interface Figure {
  label: string;
  value: string;
  detail?: string | false;
}

/** Sets labelled figures side by side. */
export function renderFigures(figures: readonly (Figure | false)[]): Html {
  const renderFigure = ({ label, value, detail }: Figure) =>
    html`<div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      ${detail && html`<dd class="muted">${detail}</dd>`}
    </div>`;
  return html`<dl>${figures.map((figure) => figure && renderFigure(figure))}</dl>`;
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

export function renderTotals({ report, todayDate, locale: { t } }: PdfContent): HtmlValue {
  const { isInProgress, creditedMinutes, untrackedMinutes } = report;
  const figures = renderFigures([
    {
      label: t('common.recorded'),
      value: formatDuration(report.recordedMinutes),
      detail: t('exports.pdf.unit'),
    },
    creditedMinutes > 0 && { label: t('common.credited'), value: formatDuration(creditedMinutes) },
    {
      label: t(isInProgress ? 'exports.pdf.plannedSoFar' : 'common.planned'),
      value: formatDuration(sumPlannedToDateMinutes(report, todayDate)),
      detail:
        isInProgress &&
        t('exports.pdf.wholePeriod', { duration: formatDuration(report.plannedMinutes) }),
    },
    {
      label: t(isInProgress ? 'exports.pdf.balanceSoFar' : 'common.balance'),
      value: formatBalance(report.balanceToDateMinutes),
      detail: isInProgress && t('exports.pdf.inProgress'),
    },
  ]);
  const untrackedText = t('exports.pdf.untracked', { duration: formatDuration(untrackedMinutes) });
  return html`<div class="totals">
    ${figures} ${untrackedMinutes > 0 && html`<p>${untrackedText}</p>`}
  </div>`;
}

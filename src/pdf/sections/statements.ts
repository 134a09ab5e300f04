import { formatBalance } from '../../domain/time/duration';
import { html, type HtmlValue, renderUserText } from '../layout/html';
import { renderPagedTable } from '../layout/table';
import type { PdfContent } from '../pdfContent';

/** Renders nothing where the statement would only repeat the period's balance. */
export function renderBalanceStatement({
  statement,
  report,
  range,
  locale,
}: PdfContent): HtmlValue {
  const { t, formatDate, formatDateRange } = locale;
  const { broughtForwardMinutes, periodMinutes, adjustments, overallMinutes } = statement;
  if (broughtForwardMinutes === 0 && adjustments.length === 0) return false;

  const broughtForwardCells = [
    t('balance.statement.broughtForward'),
    t('exports.pdf.statement.before', { date: formatDate(range.fromDate, 'medium') }),
    formatBalance(broughtForwardMinutes),
  ];
  const periodCells = [
    t(
      report.isInProgress
        ? 'exports.pdf.statement.periodSoFar'
        : 'balance.statement.periods.custom',
    ),
    formatDateRange(report.range),
    formatBalance(periodMinutes),
  ];
  const adjustmentCells = adjustments.map(({ reason, date, minutes }) => [
    [t('exports.pdf.statement.adjustment'), reason && [': ', renderUserText(reason)]],
    formatDate(date, 'medium'),
    formatBalance(minutes),
  ]);
  const earlierRows = broughtForwardMinutes === 0 ? [] : [broughtForwardCells];
  return renderPagedTable(t('exports.pdf.statement.title'), {
    columns: [
      { title: t('exports.pdf.statement.item') },
      { title: t('common.date'), widthPercent: 28 },
      { title: t('exports.pdf.hours'), widthPercent: 14, isNumeric: true },
    ],
    rows: [...earlierRows, periodCells, ...adjustmentCells].map((cells) => ({ cells })),
    totalCells: [t('balance.statement.overall'), '', formatBalance(overallMinutes)],
  });
}

export function renderPersonalStatement({ settings, locale: { t } }: PdfContent): HtmlValue {
  const paragraphs = settings.personalStatement.split('\n').filter((line) => line.trim() !== '');
  if (paragraphs.length === 0) return false;
  return html`<section class="personal-statement">
    <h2>${t('exports.pdf.personalStatement')}</h2>
    <blockquote>${paragraphs.map((text) => html`<p dir="auto">${text}</p>`)}</blockquote>
  </section>`;
}

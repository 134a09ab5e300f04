import { formatBalance, formatDuration } from '../../domain/time/duration';
import { renderSignatures } from '../layout/document';
import { html, type Html, type HtmlValue } from '../layout/html';
import type { PdfContent } from '../pdfContent';

/** Keeps the signature lines on the page of the last of `tableBlocks`, which has the totals. */
export function renderSignedTables(tableBlocks: readonly Html[], content: PdfContent): HtmlValue {
  const { report } = content;
  const { t, formatDateRange } = content.locale;
  const subjectParts = [
    formatDateRange(report.range),
    t('exports.pdf.signatures.total', { duration: formatDuration(report.recordedMinutes) }),
    t('exports.pdf.signatures.balance', {
      balance: formatBalance(report.balanceToDateMinutes),
    }),
  ];
  return [
    tableBlocks.slice(0, -1),
    html`<section>${tableBlocks.slice(-1)} ${renderSignatures(subjectParts, content)}</section>`,
  ];
}

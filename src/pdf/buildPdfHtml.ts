import { renderAbsenceTable } from './absenceTable';
import { renderCategoryChart } from './categoryChart';
import { renderClosing } from './closing';
import { renderEntryTable } from './entryTable';
import { html } from './html';
import { buildPdfContent, type PdfInput } from './pdfContent';
import { renderPlanExplanation } from './planExplanation';
import { renderStylesheet } from './stylesheet';
import { renderHeader, renderTotals } from './summary';
import { renderWeeklyChart } from './weeklyChart';
import { renderWeeklyTable } from './weeklyTable';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** Returns the report as one self-contained HTML document, for A4 and Letter alike. */
export function buildPdfHtml(input: PdfInput): string {
  const content = buildPdfContent(input);
  const { entryRows, options, range } = content;
  const { t, language, formatDateRange } = content.locale;
  const title = `${t('exports.pdf.title')} · ${formatDateRange(range)}`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${renderStylesheet(title)}
      </head>
      <body>
        <div class="first-page">
          ${[
            renderHeader(content),
            renderTotals(content),
            renderPlanExplanation(content),
            renderWeeklyChart(content),
            renderCategoryChart(content),
          ]}
        </div>
        ${[
          renderWeeklyTable(content),
          renderAbsenceTable(content),
          options.includesEntries && entryRows.length > 0 && renderEntryTable(content),
          renderClosing(content),
        ]}
      </body>
    </html>`.markup;
}

import { isOverLimit } from '../domain/entries/timeEntry';
import { addPercentages } from '../domain/reports/percentages';
import { sumTimedMinutes } from '../domain/reports/reportMetrics';
import { formatDuration } from '../domain/time/duration';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { renderMetrics } from './summary';
import { renderSection } from './table';

function renderSourceShares({ report, locale: { t } }: PdfContent): Html {
  const timedMinutes = sumTimedMinutes(report);
  const shares = addPercentages([
    { label: t('exports.pdf.method.timer'), recordedMinutes: timedMinutes },
    {
      label: t('exports.pdf.method.manual'),
      recordedMinutes: report.recordedMinutes - timedMinutes,
    },
  ]);
  return renderMetrics(
    shares.map(({ label, percentage, recordedMinutes }) => ({
      label,
      value: `${t('reports.percentage', { percentage })} · ${formatDuration(recordedMinutes)}`,
    })),
  );
}

/** Renders the recording method, the counting rules and the signature lines. */
export function renderClosing(content: PdfContent): Html {
  const { report, settings, nowMs } = content;
  const { t, formatDateRange } = content.locale;
  // The signatures can be printed on a separate page, which must identify the report.
  const statementParts = [
    settings.teacherName.trim(),
    formatDateRange(report.range),
    t('exports.pdf.signatures.total', { duration: formatDuration(report.recordedMinutes) }),
  ];
  const overLimitCount = report.entries.filter((entry) => isOverLimit(entry, nowMs)).length;
  return renderSection(
    t('exports.pdf.method.title'),
    html`${report.recordedMinutes > 0 && renderSourceShares(content)}
      <p>
        ${t('exports.pdf.method.rules')}
        ${overLimitCount > 0 && t('exports.pdf.method.overLimit', { count: overLimitCount })}
      </p>
      <p class="statement">${statementParts.filter(Boolean).join(' · ')}</p>
      <div class="signatures">
        <p>${t('exports.pdf.signatures.teacher')}</p>
        <p>${t('exports.pdf.signatures.management')}</p>
      </div>`,
  );
}

import { isOverLimit } from '../../domain/entries/timeEntry';
import { addPercentages } from '../../domain/reports/percentages';
import { listMethodTotals } from '../../domain/reports/recordingMethods';
import { formatDuration } from '../../domain/time/duration';
import { html, type Html } from '../layout/html';
import { renderMetrics } from '../layout/metrics';
import { renderSection } from '../layout/table';
import type { PdfContent } from '../pdfContent';

function renderMethodShares({ report, locale: { t } }: PdfContent): Html {
  return renderMetrics(
    addPercentages(listMethodTotals(report.segments)).map((share) => ({
      label: t(`exports.pdf.method.${share.method}`),
      value: formatDuration(share.recordedMinutes),
      detail: t('reports.percentage', { percentage: share.percentage }),
    })),
  );
}

/** Renders the recording methods and the counting rules. */
export function renderRecordingMethods(content: PdfContent): Html {
  const { report, nowMs } = content;
  const { t } = content.locale;
  const overLimitCount = report.entries.filter((entry) => isOverLimit(entry, nowMs)).length;
  return renderSection(t('exports.pdf.method.title'), [
    report.recordedMinutes > 0 && renderMethodShares(content),
    html`<p class="small">
      ${t('exports.pdf.method.rules')}
      ${overLimitCount > 0 && t('exports.pdf.method.overLimit', { count: overLimitCount })}
    </p>`,
  ]);
}

import { sumBy } from '../../domain/counting/sum';
import { listClassTotals } from '../../domain/reports/classTotals';
import { formatDuration } from '../../domain/time/duration';
import { type HtmlValue, renderUserText } from '../layout/html';
import { renderBar } from '../layout/metrics';
import { renderPagedTable } from '../layout/table';
import type { PdfContent } from '../pdfContent';

export function renderClassTable({ report, locale: { t } }: PdfContent): HtmlValue {
  const totals = listClassTotals(report.segments);
  const [largest] = totals;
  if (!largest) return false;

  const rows = totals.map(({ className, recordedMinutes }) => ({
    cells: [
      renderUserText(className),
      renderBar(recordedMinutes, largest.recordedMinutes),
      formatDuration(recordedMinutes),
    ],
    wrappingText: className,
  }));
  const otherMinutes = report.recordedMinutes - sumBy(totals, (total) => total.recordedMinutes);
  const otherRow = {
    cells: [t('exports.pdf.classes.none'), '', formatDuration(otherMinutes)],
    isMuted: true,
  };
  return renderPagedTable(t('exports.pdf.classes.title'), {
    columns: [
      { title: t('exports.pdf.classes.className'), widthPercent: 36 },
      { title: '' },
      { title: t('exports.pdf.hours'), widthPercent: 14, isNumeric: true },
    ],
    rows: otherMinutes > 0 ? [...rows, otherRow] : rows,
    totalCells: [t('exports.pdf.total'), '', formatDuration(report.recordedMinutes)],
  });
}

import { buildReport } from '../../domain/counting/report';
import { buildCsv } from '../../domain/reports/csv';
import { listEntryRows } from '../../domain/reports/entryRows';
import type { DateRange } from '../../domain/time/calendarDate';
import type { Locale } from '../../locales/locale';
import { buildPdfHtml } from '../../pdf/buildPdfHtml';
import { getPaperSize } from '../../pdf/paperSize';
import type { PdfInput } from '../../pdf/pdfContent';
import type { PdfDocument, TextFile } from '../../services/files';
import { createCategoryLookup } from '../../theme/categoryAppearance';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

function getExportFileName(format: ExportFormat, range: DateRange, { t }: Locale): string {
  return `${t('exports.fileName', { ...range })}.${format}`;
}

export function createCsvFile(
  input: Omit<PdfInput, 'settings' | 'options'>,
  includesClass = false,
): TextFile {
  const { categories, range, nowMs, locale } = input;
  const getCategory = createCategoryLookup(categories, 'light', locale.t('common.unknownCategory'));
  return {
    fileName: getExportFileName('csv', range, locale),
    mimeType: 'text/csv',
    text: buildCsv(listEntryRows(buildReport(input), nowMs), {
      getCategoryName: (categoryId) => getCategory(categoryId).name,
      decimalSeparator: locale.decimalSeparator,
      includesClass,
    }),
  };
}

export function createPdfDocument(input: PdfInput): PdfDocument {
  return {
    fileName: getExportFileName('pdf', input.range, input.locale),
    html: buildPdfHtml(input),
    paperSize: getPaperSize(input.locale.regionCode),
  };
}

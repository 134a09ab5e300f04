import { buildReport } from '../../domain/counting/report';
import { buildCsv } from '../../domain/reports/csv';
import { listEntryRows } from '../../domain/reports/entryRows';
import { getContextRange } from '../../domain/reports/workPatterns';
import type { DateRange } from '../../domain/time/calendarDate';
import type { Moment } from '../../domain/time/localTime';
import type { Locale } from '../../locales/locale';
import { buildPdfHtml } from '../../pdf/buildPdfHtml';
import { getPaperSize } from '../../pdf/paperSize';
import type { PdfOptions } from '../../pdf/pdfContent';
import type { PdfDocument, TextFile } from '../../services/files';
import { selectStatement } from '../../store/balanceSelectors';
import { selectReportInput, selectSettings } from '../../store/selectors';
import type { StoreState } from '../../store/storeState';
import { createCategoryLookup } from '../../theme/categoryAppearance';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest {
  state: StoreState;
  range: DateRange;
  now: Moment;
  locale: Locale;
}

function getExportFileName(format: ExportFormat, { range, locale: { t } }: ExportRequest): string {
  return `${t('exports.fileName', { ...range })}.${format}`;
}

export function createCsvFile(request: ExportRequest, includesClass = false): TextFile {
  const { state, range, now, locale } = request;
  const unknownName = locale.t('common.unknownCategory');
  const getCategory = createCategoryLookup(state.categories, 'light', unknownName);
  const report = buildReport(selectReportInput(state, range, now));
  return {
    fileName: getExportFileName('csv', request),
    mimeType: 'text/csv',
    text: buildCsv(listEntryRows(report, now.timestampMs), {
      getCategoryName: (categoryId) => getCategory(categoryId).name,
      decimalSeparator: locale.decimalSeparator,
      includesClass,
    }),
  };
}

export function createPdfDocument(request: ExportRequest, options: PdfOptions): PdfDocument {
  const { state, range, now, locale } = request;
  const reportInput = selectReportInput(state, range, now);
  return {
    fileName: getExportFileName('pdf', request),
    html: buildPdfHtml({
      ...reportInput,
      entries: selectReportInput(state, getContextRange(range), now).entries,
      statement: selectStatement(state, buildReport(reportInput), now),
      categories: state.categories,
      settings: selectSettings(state),
      options,
      locale,
    }),
    paperSize: getPaperSize(locale.regionCode),
  };
}

import { getStartYear, getYearRange } from '../../domain/budgets/budget';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { buildReport } from '../../domain/counting/report';
import type { Budget } from '../../domain/records/records';
import { buildCsv } from '../../domain/reports/csv';
import { listEntryRows } from '../../domain/reports/entryRows';
import { getContextRange } from '../../domain/reports/workPatterns';
import type { DateRange } from '../../domain/time/calendarDate';
import { type Moment, toLocalTime } from '../../domain/time/localTime';
import type { Locale } from '../../locales/locale';
import { buildBudgetHtml } from '../../pdf/buildBudgetHtml';
import { buildPdfHtml } from '../../pdf/buildPdfHtml';
import { getPaperSize } from '../../pdf/paperSize';
import type { PdfOptions } from '../../pdf/pdfContent';
import type { PdfDocument, TextFile } from '../../services/files';
import { selectStatement } from '../../store/balanceSelectors';
import { selectBudgetStatuses } from '../../store/budgetSelectors';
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

/** Returns the `startYear` of each school year that `range` overlaps and that has a budget. */
export function selectBudgetYears(state: StoreState, range: DateRange): number[] {
  const { schoolYearStart } = selectSettings(state);
  const firstYear = getStartYear(range.fromDate, schoolYearStart);
  const lastYear = getStartYear(range.toDate, schoolYearStart);
  return [...new Set(state.budgets.map(({ startYear }) => startYear))]
    .filter((year) => year >= firstYear && year <= lastYear)
    .sort((left, right) => left - right);
}

function listBudgetStatuses({ state, range, now }: ExportRequest): BudgetStatus[] {
  return selectBudgetYears(state, range).flatMap((year) => selectBudgetStatuses(state, year, now));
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
      budgetStatuses: options.includesBudgets ? listBudgetStatuses(request) : [],
      categories: state.categories,
      settings: selectSettings(state),
      options,
      locale,
    }),
    paperSize: getPaperSize(locale.regionCode),
  };
}

export function createBudgetDocument(
  { state, now, locale }: Omit<ExportRequest, 'range'>,
  { id, startYear }: Budget,
): PdfDocument {
  const settings = selectSettings(state);
  const status = selectBudgetStatuses(state, startYear, now).find(({ budget }) => budget.id === id);
  if (!status) throw new RangeError(`budget ${id} does not exist in startYear ${startYear}`);
  const range = getYearRange(startYear, settings.schoolYearStart);
  const todayDate = toLocalTime(now).date;
  return {
    fileName: `${locale.t('exports.budget.fileName', { ...range })}.pdf`,
    html: buildBudgetHtml({ status, categories: state.categories, settings, todayDate, locale }),
    paperSize: getPaperSize(locale.regionCode),
  };
}

import { buildStatement } from '../src/domain/balance/statement';
import { buildReport } from '../src/domain/counting/report';
import type { BalanceAdjustment } from '../src/domain/records/records';
import { DEFAULT_SETTINGS } from '../src/domain/records/settings';
import { createLocale } from '../src/locales/locale';
import { buildPdfHtml } from '../src/pdf/buildPdfHtml';
import { DEFAULT_PDF_OPTIONS, type PdfInput } from '../src/pdf/pdfContent';
import { CATEGORIES } from './records';
import { createReportInput } from './reportInput';

export const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };
export const ALL_PDF_OPTIONS = {
  ...DEFAULT_PDF_OPTIONS,
  includesClasses: true,
  includesBudgets: true,
  includesEntries: true,
  includesNotes: true,
  includesAbsenceTypes: true,
};

const BRITISH_LOCALE = createLocale({
  languageCodes: ['en'],
  regionCode: 'GB',
  decimalSeparator: '.',
  uses24hourClock: true,
});

interface PdfOverrides extends Partial<PdfInput> {
  now?: string;
  earlierBalanceMinutes?: number;
  adjustments?: BalanceAdjustment[];
}

/** Has the defaults of `createReportInput`, in British English. */
export function createPdfInput({
  earlierBalanceMinutes = 0,
  adjustments = [],
  ...overrides
}: PdfOverrides = {}): PdfInput {
  const reportInput = createReportInput(overrides);
  const report = buildReport(reportInput);
  return {
    statement: buildStatement({ report, earlierBalanceMinutes, adjustments }),
    budgetStatuses: [],
    categories: CATEGORIES,
    settings: DEFAULT_SETTINGS,
    options: DEFAULT_PDF_OPTIONS,
    locale: BRITISH_LOCALE,
    ...reportInput,
  };
}

/** Returns the text of the document's body, with one space between elements. */
export function extractText(markup: string): string {
  return markup.slice(markup.indexOf('<body>')).replace(/(\s|<[^>]*>)+/g, ' ');
}

export function buildPdfText(overrides?: PdfOverrides): string {
  return extractText(buildPdfHtml(createPdfInput(overrides)));
}

import { DEFAULT_SETTINGS } from '../src/domain/records/settings';
import { createLocale } from '../src/locales/locale';
import { buildPdfHtml } from '../src/pdf/buildPdfHtml';
import { DEFAULT_PDF_OPTIONS, type PdfInput } from '../src/pdf/pdfContent';
import { CATEGORIES } from './records';
import { createReportInput } from './reportInput';

export const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };
export const ALL_PDF_OPTIONS = {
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

/** Has the defaults of `createReportInput`, in British English. */
export function createPdfInput(overrides: Partial<PdfInput> & { now?: string } = {}): PdfInput {
  return {
    categories: CATEGORIES,
    settings: DEFAULT_SETTINGS,
    options: DEFAULT_PDF_OPTIONS,
    locale: BRITISH_LOCALE,
    ...createReportInput(overrides),
  };
}

/** Returns the text of the document's body, with one space between elements. */
export function extractText(markup: string): string {
  return markup.slice(markup.indexOf('<body>')).replace(/(\s|<[^>]*>)+/g, ' ');
}

export function buildPdfText(overrides?: Parameters<typeof createPdfInput>[0]): string {
  return extractText(buildPdfHtml(createPdfInput(overrides)));
}

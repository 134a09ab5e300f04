import { DEFAULT_SETTINGS } from '../src/domain/defaults';
import { createLocale } from '../src/locales/locale';
import { DEFAULT_PDF_OPTIONS, type PdfInput } from '../src/pdf/pdfContent';
import { CATEGORIES } from './records';
import { createReportInput } from './reportInput';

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

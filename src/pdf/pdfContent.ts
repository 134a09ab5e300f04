import { maskSickDays } from '../domain/absences/absenceMasking';
import { buildReport, type Report, type ReportInput } from '../domain/counting/report';
import type { Category } from '../domain/records/records';
import type { Settings } from '../domain/records/settings';
import { type EntryRow, listEntryRows } from '../domain/reports/entryRows';
import type { Locale } from '../locales/locale';
import { type CategoryAppearance, createCategoryLookup } from '../theme/categoryAppearance';

export interface PdfOptions {
  includesEntries: boolean;
  includesNotes: boolean;
  includesAbsenceTypes: boolean;
}

export const DEFAULT_PDF_OPTIONS: PdfOptions = {
  includesEntries: false,
  includesNotes: false,
  includesAbsenceTypes: false,
};

export interface PdfInput extends ReportInput {
  categories: readonly Category[];
  settings: Settings;
  options: PdfOptions;
  locale: Locale;
}

/** The input of every section. It contains no sick day unless `includesAbsenceTypes` is set. */
export interface PdfContent extends PdfInput {
  report: Report;
  entryRows: EntryRow[];
  getCategory: (categoryId: string) => CategoryAppearance;
}

export function buildPdfContent(input: PdfInput): PdfContent {
  const { categories, options, locale } = input;
  const absences = options.includesAbsenceTypes ? input.absences : maskSickDays(input);
  const report = buildReport({ ...input, absences });
  return {
    ...input,
    absences,
    report,
    entryRows: listEntryRows(report, input.nowMs),
    getCategory: createCategoryLookup(categories, 'light', locale.t('common.unknownCategory')),
  };
}

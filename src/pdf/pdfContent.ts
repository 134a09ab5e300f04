import { maskSickDays } from '../domain/absences/absenceMasking';
import type { Statement } from '../domain/balance/statement';
import type { BudgetStatus } from '../domain/budgets/budgetStatus';
import { buildReport, type Report, type ReportInput } from '../domain/counting/report';
import type { Category } from '../domain/records/records';
import type { Settings } from '../domain/records/settings';
import { truncateReportInput } from '../domain/reports/elapsedInput';
import type { Locale } from '../locales/locale';
import { type CategoryAppearance, createCategoryLookup } from '../theme/categoryAppearance';

export interface PdfOptions {
  includesPersonalStatement: boolean;
  includesLongHours: boolean;
  includesOffHours: boolean;
  includesClasses: boolean;
  includesBudgets: boolean;
  includesEntries: boolean;
  includesNotes: boolean;
  includesAbsenceTypes: boolean;
}

export const DEFAULT_PDF_OPTIONS: PdfOptions = {
  includesPersonalStatement: true,
  includesLongHours: true,
  includesOffHours: true,
  includesClasses: false,
  includesBudgets: false,
  includesEntries: false,
  includesNotes: false,
  includesAbsenceTypes: false,
};

/** Notes are printed in the list of entries, so `includesNotes` requires `includesEntries`. */
export function changePdfOptions(options: PdfOptions, changes: Partial<PdfOptions>): PdfOptions {
  return {
    ...options,
    ...(changes.includesNotes && { includesEntries: true }),
    ...(changes.includesEntries === false && { includesNotes: false }),
    ...changes,
  };
}

/** `entries` must cover `getContextRange(range)`, because long weeks are judged whole. */
export interface PdfInput extends ReportInput {
  /** The statement that Reports displays for `range`. */
  statement: Statement;
  /** The budgets of the school years that `range` overlaps. */
  budgetStatuses: readonly BudgetStatus[];
  categories: readonly Category[];
  settings: Settings;
  options: PdfOptions;
  locale: Locale;
}

/** The input of every section. It contains no sick day unless `includesAbsenceTypes` is set. */
export interface PdfContent extends PdfInput {
  /** Covers the elapsed part of `range`. */
  report: Report;
  /** Covers all of `range`, as Reports does. */
  wholeReport: Report;
  getCategory: (categoryId: string) => CategoryAppearance;
}

export function buildPdfContent(input: PdfInput): PdfContent {
  const { categories, options, locale } = input;
  const absences = options.includesAbsenceTypes ? input.absences : maskSickDays(input);
  const maskedInput = { ...input, absences };
  const report = buildReport(truncateReportInput(maskedInput));
  const wholeReport = report.isInProgress ? buildReport(maskedInput) : report;
  return {
    ...maskedInput,
    report,
    wholeReport,
    getCategory: createCategoryLookup(categories, 'light', locale.t('common.unknownCategory')),
  };
}

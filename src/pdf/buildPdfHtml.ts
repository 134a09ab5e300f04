import { buildDocument } from './layout/document';
import { buildPdfContent, type PdfInput } from './pdfContent';
import { renderAbsenceTable } from './sections/absenceTable';
import { renderBudgetTable } from './sections/budgetTable';
import { renderCategoryChart } from './sections/categoryChart';
import { renderClassTable } from './sections/classTable';
import { renderClosing } from './sections/closing';
import { renderEntryTable } from './sections/entryTable';
import { renderPlanExplanation } from './sections/planExplanation';
import { renderBalanceStatement, renderPersonalStatement } from './sections/statements';
import { renderSummary } from './sections/summary';
import { renderWeeklyChart } from './sections/weeklyChart';
import { renderWeeklyTable } from './sections/weeklyTable';
import { renderLongHours, renderOffHours } from './sections/workPatterns';

/** Returns the working time report. It throws if `input.range` starts after `input.todayDate`. */
export function buildPdfHtml(input: PdfInput): string {
  const content = buildPdfContent(input);
  const { options, range, locale } = content;
  const hasRecordedTime = content.report.recordedMinutes > 0;
  const sections = [
    renderSummary(content),
    renderBalanceStatement(content),
    options.includesPersonalStatement && renderPersonalStatement(content),
    renderWeeklyChart(content),
    renderCategoryChart(content),
    renderPlanExplanation(content),
    options.includesOffHours && hasRecordedTime && renderOffHours(content),
    options.includesLongHours && hasRecordedTime && renderLongHours(content),
    options.includesClasses && renderClassTable(content),
    options.includesBudgets && renderBudgetTable(content),
    renderWeeklyTable(content),
    renderAbsenceTable(content),
    options.includesEntries && renderEntryTable(content),
    renderClosing(content),
  ];
  const title = locale.t('exports.pdf.title');
  return buildDocument({ title, period: locale.formatDateRange(range), sections }, content);
}

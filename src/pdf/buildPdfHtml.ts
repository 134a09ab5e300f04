import { buildDocument } from './layout/document';
import { buildPdfContent, type PdfInput } from './pdfContent';
import { renderAbsenceTable } from './sections/absenceTable';
import { renderBudgetTable } from './sections/budgetTable';
import { renderCategoryChart } from './sections/categoryChart';
import { renderClassTable } from './sections/classTable';
import { renderEntryTable } from './sections/entryTable';
import { renderPlanExplanation } from './sections/planExplanation';
import { renderRecordingMethods } from './sections/recordingMethods';
import { renderSignedTables } from './sections/signedTables';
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
  const entryBlocks = options.includesEntries ? renderEntryTable(content) : [];
  const sections = [
    renderSummary(content),
    renderBalanceStatement(content),
    options.includesPersonalStatement && renderPersonalStatement(content),
    renderWeeklyChart(content),
    renderCategoryChart(content),
    renderPlanExplanation(content),
    renderRecordingMethods(content),
    options.includesOffHours && hasRecordedTime && renderOffHours(content),
    options.includesLongHours && hasRecordedTime && renderLongHours(content),
    options.includesClasses && renderClassTable(content),
    options.includesBudgets && renderBudgetTable(content),
    renderAbsenceTable(content),
    renderSignedTables([...renderWeeklyTable(content), ...entryBlocks], content),
  ];
  const title = locale.t('exports.pdf.title');
  return buildDocument({ title, period: locale.formatDateRange(range), sections }, content);
}

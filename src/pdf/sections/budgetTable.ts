import { getYearRange } from '../../domain/budgets/budget';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { formatDuration } from '../../domain/time/duration';
import { describeLeft, getBudgetName, isLimitExceeded } from '../../locales/budgetTexts';
import type { Locale } from '../../locales/locale';
import { html, type HtmlValue, renderUserText } from '../layout/html';
import { NO_VALUE, renderPagedTable, type TableRow } from '../layout/table';
import type { PdfContent } from '../pdfContent';

/** Returns an empty string unless the limit is passed, or forecast to be. */
export function describePassedLimit(status: BudgetStatus, { t, formatDate }: Locale): string {
  if (status.limitPassedDate === null) return '';
  const key = isLimitExceeded(status) ? 'passed' : 'willPass';
  return t(`exports.pdf.budgets.${key}`, { date: formatDate(status.limitPassedDate, 'medium') });
}

export function renderBudgetTable(content: PdfContent): HtmlValue {
  const { budgetStatuses, settings, todayDate, locale } = content;
  const { t, formatDate } = locale;
  if (budgetStatuses.length === 0) return false;

  function createRow(status: BudgetStatus): TableRow {
    const { budget, budgetMinutes, usedMinutes, forecastMinutes } = status;
    const name = getBudgetName(budget, locale);
    return {
      cells: [
        html`<b>${renderUserText(name)}</b>`,
        formatSchoolYear(getYearRange(budget.startYear, settings.schoolYearStart)),
        t(`budgets.kinds.${budget.kind}`),
        budgetMinutes === null ? NO_VALUE : formatDuration(budgetMinutes),
        formatDuration(usedMinutes),
        budgetMinutes === null ? NO_VALUE : describeLeft(status, locale),
        forecastMinutes === usedMinutes ? NO_VALUE : formatDuration(forecastMinutes),
      ],
      wrappingText: name,
      note: describePassedLimit(status, locale),
    };
  }

  const title = t('exports.pdf.budgets.title', { date: formatDate(todayDate, 'medium') });
  return renderPagedTable(title, {
    columns: [
      { title: t('exports.pdf.budgets.name') },
      { title: t('reports.range.modes.schoolYear'), widthPercent: 11 },
      { title: t('exports.pdf.budgets.kind'), widthPercent: 11 },
      { title: t('exports.pdf.hours'), widthPercent: 10, isNumeric: true },
      { title: t('budgets.used'), widthPercent: 10, isNumeric: true },
      { title: t('exports.pdf.budgets.standing'), widthPercent: 18, isNumeric: true },
      { title: t('budgets.forecast'), widthPercent: 10, isNumeric: true },
    ],
    rows: budgetStatuses.map(createRow),
  });
}

import { getYearRange } from '../domain/budgets/budget';
import type { BudgetStatus } from '../domain/budgets/budgetStatus';
import { sumBy, sumByKey } from '../domain/counting/sum';
import type { Category } from '../domain/records/records';
import type { Settings } from '../domain/records/settings';
import { type CalendarDate, getMonthStart } from '../domain/time/calendarDate';
import { formatDuration } from '../domain/time/duration';
import { getBudgetName } from '../locales/budgetTexts';
import type { Locale } from '../locales/locale';
import { createCategoryLookup } from '../theme/categoryAppearance';
import { renderCategoryIcon } from './layout/categoryIcon';
import { buildDocument, renderSignatures } from './layout/document';
import { html, type Html, type HtmlValue, renderUserText } from './layout/html';
import { renderBar, renderMetrics } from './layout/metrics';
import { renderSection, renderTable } from './layout/table';
import { describePassedLimit } from './sections/budgetTable';

/** Further categories are summed in one row, so that the statement stays on one page. */
const MAX_CATEGORY_ROW_COUNT = 10;

export interface BudgetPdfInput {
  status: BudgetStatus;
  categories: readonly Category[];
  settings: Settings;
  todayDate: CalendarDate;
  locale: Locale;
}

function describeUse({ budget, budgetMinutes }: BudgetStatus, locale: Locale): string {
  const { t, formatNumber } = locale;
  if (budgetMinutes === null) return t('exports.pdf.budget.used');
  const key = budget.percentage === null ? 'hours' : 'share';
  return t(`exports.pdf.budget.usedOf.${budget.kind}`, {
    amount: t(`exports.pdf.budget.${key}`, {
      duration: formatDuration(budgetMinutes),
      percentage: formatNumber(budget.percentage ?? 0),
    }),
  });
}

function renderStanding({ status, todayDate, locale }: BudgetPdfInput): Html {
  const { t, formatDate } = locale;
  const { budget, budgetMinutes, usedMinutes, leftMinutes, forecastMinutes } = status;
  const hasForecast = forecastMinutes > usedMinutes;
  const dayCount = status.days.filter((day) => day.usedMinutes > 0).length;
  const passedLimitText = describePassedLimit(status, locale);
  return html`<section>
    <div class="panel lead">
      <p class="name">${renderUserText(getBudgetName(budget, locale))}</p>
      <p class="figure">${formatDuration(usedMinutes)}</p>
      <p>${describeUse(status, locale)}</p>
      ${budgetMinutes !== null && html`<div class="track">${renderBar(usedMinutes, budgetMinutes)}</div>`}
      ${renderMetrics([
        leftMinutes !== null && {
          label: t(leftMinutes < 0 ? 'budgets.over' : 'budgets.left'),
          value: formatDuration(Math.abs(leftMinutes)),
        },
        hasForecast && { label: t('budgets.forecast'), value: formatDuration(forecastMinutes) },
        { label: t('exports.pdf.budget.dayCount'), value: String(dayCount) },
      ])}
      ${passedLimitText && html`<p class="finding">${passedLimitText}</p>`}
    </div>
    <p class="small">
      ${t('exports.pdf.unit')}
      ${t('exports.pdf.budget.asOf', { date: formatDate(todayDate, 'medium') })}
      ${hasForecast && t('exports.pdf.budget.forecast')}
    </p>
  </section>`;
}

function renderCategoryTable({ status, categories, locale: { t } }: BudgetPdfInput): Html {
  const getCategory = createCategoryLookup(categories, 'light', t('common.unknownCategory'));
  const rows = status.categories.slice(0, MAX_CATEGORY_ROW_COUNT).map((total): HtmlValue[] => {
    const category = getCategory(total.categoryId);
    const label = [renderCategoryIcon(category), renderUserText(category.name)];
    return [label, formatDuration(total.usedMinutes)];
  });
  const otherTotals = status.categories.slice(MAX_CATEGORY_ROW_COUNT);
  if (otherTotals.length > 0) {
    const label = t('exports.pdf.budget.otherCategories', { count: otherTotals.length });
    rows.push([label, formatDuration(sumBy(otherTotals, (total) => total.usedMinutes))]);
  }
  return renderSection(
    t('exports.pdf.byCategory'),
    renderTable({
      columns: [
        { title: t('common.category') },
        { title: t('exports.pdf.hours'), widthPercent: 22, isNumeric: true },
      ],
      rows: rows.map((cells) => ({ cells })),
      totalCells: [t('exports.pdf.total'), formatDuration(status.usedMinutes)],
    }),
  );
}

function renderMonthTable({ status, locale: { t, formatDate } }: BudgetPdfInput): Html {
  const minutesByMonth = sumByKey(
    status.days.filter((day) => day.usedMinutes > 0),
    (day) => getMonthStart(day.date),
    (day) => day.usedMinutes,
  );
  const maximum = Math.max(...minutesByMonth.values());
  return renderSection(
    t('exports.pdf.budget.byMonth'),
    renderTable({
      columns: [
        { title: t('reports.range.modes.month'), widthPercent: 36 },
        { title: '' },
        { title: t('exports.pdf.hours'), widthPercent: 22, isNumeric: true },
      ],
      rows: [...minutesByMonth].map(([month, minutes]) => ({
        cells: [
          formatDate(month, 'monthYear'),
          renderBar(minutes, maximum),
          formatDuration(minutes),
        ],
      })),
      totalCells: [t('exports.pdf.total'), '', formatDuration(status.usedMinutes)],
    }),
  );
}

/** Returns the one-page statement of a budget. It contains no absence, note or balance. */
export function buildBudgetHtml(input: BudgetPdfInput): string {
  const { status, settings, locale } = input;
  const { t } = locale;
  const { budget, usedMinutes } = status;
  const period = locale.formatDateRange(getYearRange(budget.startYear, settings.schoolYearStart));
  const scope = budget.categoryIds === null ? 'allCategories' : 'someCategories';
  const subjectParts = [
    renderUserText(getBudgetName(budget, locale)),
    period,
    t('exports.pdf.signatures.total', { duration: formatDuration(usedMinutes) }),
  ];
  const sections = [
    renderStanding(input),
    usedMinutes > 0 &&
      html`<div class="columns">${renderMonthTable(input)} ${renderCategoryTable(input)}</div>`,
    renderSection(t('exports.pdf.budget.methodTitle'), [
      html`<p>${t(`exports.pdf.budget.${scope}`)} ${t('exports.pdf.method.rules')}</p>`,
      renderSignatures(subjectParts, input),
    ]),
  ];
  return buildDocument({ title: t('exports.pdf.budget.title'), period, sections }, input);
}

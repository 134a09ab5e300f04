import { createBudget } from '../../test/budgets';
import {
  ALL_PDF_OPTIONS,
  buildPdfText,
  createPdfInput,
  extractText,
  SCHOOL_YEAR,
} from '../../test/pdf';
import { CATEGORY_IDS, createEntry, createSchedule } from '../../test/records';
import { buildBudgetStatuses } from '../domain/budgets/budgetStatus';
import { buildReport } from '../domain/counting/report';
import { buildBudgetHtml } from './buildBudgetHtml';

const ENTRIES = [
  createEntry('2026-12-14 08:00', '13:00'),
  createEntry('2027-01-11 08:00', '10:00', { categoryId: CATEGORY_IDS.marking }),
  createEntry('2027-01-19 08:00', '12:00'),
];

/** On 14 January, so 7:00 of `ENTRIES` are used and 4:00 are upcoming. */
function createInput(budgetFields, overrides = {}) {
  const input = createPdfInput({
    range: SCHOOL_YEAR,
    now: '2027-01-14 16:00',
    entries: ENTRIES,
    ...overrides,
  });
  const [status] = buildBudgetStatuses([createBudget(budgetFields)], {
    ...input,
    report: buildReport(input),
    remainingSlots: [],
  });
  return { ...input, status };
}

const buildText = (budgetFields, overrides?) =>
  extractText(buildBudgetHtml(createInput(budgetFields, overrides)));

it('displays used, left, the forecast and the date on which the limit will be passed', () => {
  expect(buildText({ minutes: 600 })).toContain(
    'Directed time 7:00 hours used of a limit of 10:00 Left 3:00 Forecast 11:00 ' +
      'Days on which it was used 2 By the forecast, the limit will be passed on 19 Jan 2027.',
  );
});

it('displays the date on which the limit was passed', () => {
  expect(buildText({ minutes: 360 })).toMatch(/Over 1:00 .* The limit was passed on 11 Jan 2027/);
});

it('displays the share of the annual hours', () => {
  const workSchedules = [createSchedule({ annualMinutes: 1552 * 60, schoolDayCount: 190 })];

  expect(buildText({ kind: 'target', percentage: 5 }, { workSchedules })).toContain(
    '7:00 hours used of a target of 77:36 (5% of the annual hours) Left 70:36',
  );
});

it('displays no amount for a share without annual hours', () => {
  expect(buildText({ percentage: 5 })).toContain('7:00 hours used Forecast 11:00');
});

it('lists the used time by month and by category', () => {
  expect(buildText({})).toContain(
    'December 2026 5:00 January 2027 2:00 Total 7:00 ' +
      'Hours by category Category Hours School 5:00 Marking 2:00 Total 7:00',
  );
});

it('sums the categories after the tenth in one row', () => {
  const entries = Array.from({ length: 12 }, (_, index) =>
    createEntry(`2026-12-${10 + index} 08:00`, '09:00', { categoryId: `category-${index}` }),
  );

  expect(buildText({}, { entries })).toContain('2 other categories 2:00 Total 12:00');
});

it("escapes and isolates the budget's name", () => {
  const markup = buildBudgetHtml(createInput({ name: '<b>כיתה' }));

  expect(markup.match(/כיתה/g)).toHaveLength(2);
  expect(markup.match(/<bdi>&#60;b&#62;כיתה<\/bdi>/g)).toHaveLength(2);
});

it('lists the budget in the working time report', () => {
  const { status, ...input } = createInput({ minutes: 600 });
  const now = '2027-01-14 16:00';

  expect(
    buildPdfText({ ...input, now, budgetStatuses: [status], options: ALL_PDF_OPTIONS }),
  ).toContain('Directed time 2026/27 Limit 10:00 7:00 3:00 left 11:00 By the forecast');
});

import { createAbsence, createSchedule, parseTimestamp } from '../../../test/records';
import { convertContractHours } from './format1Budgets';

const UPDATED_AT = parseTimestamp('2026-12-20 12:00');

function createLists(settings = {}, lists = {}) {
  const fields = {
    schoolYearStart: '08-01',
    annualTargetMinutes: 106_560,
    annualCategoryIds: null,
  };
  return {
    workSchedules: [createSchedule({ validFromDate: '2026-08-03' })],
    absences: [],
    settings: [{ id: 'settings', updatedAt: UPDATED_AT, deleted: false, ...fields, ...settings }],
    ...lists,
  };
}

it("derives the id, and takes the settings' updatedAt", () => {
  expect(convertContractHours(createLists({ annualCategoryIds: ['school'] }))).toEqual([
    {
      id: 'contract-hours_2026',
      updatedAt: UPDATED_AT,
      deleted: false,
      startYear: 2026,
      name: '',
      kind: 'target',
      minutes: 106_560,
      percentage: null,
      categoryIds: ['school'],
    },
  ]);
});

it.each([
  [
    'from the first schedule to the last change',
    { workSchedules: [createSchedule({ validFromDate: '2025-07-31' })] },
    [2024, 2025, 2026],
  ],
  [
    'up to the last school holidays',
    { absences: [createAbsence('holiday', '2027-10-18')] },
    [2026, 2027],
  ],
  ['without a schedule', { workSchedules: [] }, []],
])('covers the school years %s', (_name, lists, expectedYears) => {
  const budgets = convertContractHours(createLists({}, lists));

  expect(budgets.map((budget) => budget.startYear)).toEqual(expectedYears);
});

it.each([
  ['1,265 hours to a limit', { annualTargetMinutes: 75_900 }, [{ kind: 'limit' }]],
  [
    'categories without hours to 100%',
    { annualTargetMinutes: null, annualCategoryIds: ['school'] },
    [{ minutes: null, percentage: 100 }],
  ],
  ['the defaults to no budget', { annualTargetMinutes: null }, []],
])('converts %s', (_name, settings, expectedBudgets) => {
  expect(convertContractHours(createLists(settings))).toMatchObject(expectedBudgets);
});

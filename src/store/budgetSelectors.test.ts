import fc from 'fast-check';
import { createBudget } from '../../test/budgets';
import {
  CATEGORIES,
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
  parseMoment,
} from '../../test/records';
import { createSeededStore } from '../../test/stores';
import { createSlot } from '../../test/timetable';
import { listBudgetWeeks } from '../domain/budgets/budgetStatus';
import { buildReport } from '../domain/counting/report';
import { BUDGET_KINDS } from '../domain/records/records';
import { toSettingRecords } from '../domain/records/settings';
import { listDates, MONDAY_TO_FRIDAY } from '../domain/time/calendarDate';
import { copyYearBudgets, deleteBudget, saveBudget } from './actions/budgetActions';
import type { RecordChanges } from './appStore';
import { selectOverallBalance } from './balanceSelectors';
import { selectBudgetStatuses } from './budgetSelectors';
import { selectReportInput } from './selectors';

const { school, marking } = CATEGORY_IDS;
const FRIDAY_EVENING = '2027-01-15 20:00';
/** The last date of the school year is a Saturday. */
const LAST_FRIDAY = '2027-07-30';

async function getStatus(records: RecordChanges, now = FRIDAY_EVENING) {
  const { store } = await createSeededStore({ budgets: [createBudget()], ...records });
  const [status] = selectBudgetStatuses(store.getState(), 2026, parseMoment(now));
  return status;
}

/** Returns one entry from 08:00 to `end` on each date. */
function createDailyEntries(fromDate: string, toDate: string, end: string) {
  return listDates({ fromDate, toDate }).map((date) => createEntry(`${date} 08:00`, end));
}

describe('used time', () => {
  it('is the time of its categories after overlaps are resolved', async () => {
    const status = await getStatus({
      budgets: [createBudget({ categoryIds: [school] })],
      entries: [
        createEntry('2027-01-11 08:00', '13:00'),
        createEntry('2027-01-11 12:00', '14:00', { categoryId: marking }),
      ],
    });

    expect(status.usedMinutes).toBe(240);
  });

  it('omits other school years and the sick credit', async () => {
    const status = await getStatus({
      entries: [createEntry('2026-07-31 23:00', '2026-08-01 01:00')],
      absences: [createAbsence('sick', '2027-01-12')],
    });

    expect(status.usedMinutes).toBe(60);
  });

  it("follows the school year's first day", async () => {
    const status = await getStatus({
      settings: toSettingRecords({ schoolYearStart: '09-01' }),
      entries: [createEntry('2026-08-31 08:00', '13:00'), createEntry('2026-09-01 08:00', '09:00')],
    });

    expect(status.usedMinutes).toBe(60);
  });

  it.each([
    ['a running timer', createEntry('2027-01-15 19:30', null), 30],
    ['an entry that ends later', createEntry('2027-01-15 19:00', '22:00'), 60],
    [
      'a duration of today',
      createEntry('2027-01-15 00:00', '21:00', { hasNoClockTimes: true }),
      1260,
    ],
    [
      'a duration of tomorrow',
      createEntry('2027-01-16 00:00', '02:00', { hasNoClockTimes: true }),
      0,
    ],
  ])('counts %s up to now', async (_name, entry, expectedMinutes) => {
    expect((await getStatus({ entries: [entry] })).usedMinutes).toBe(expectedMinutes);
  });

  it('is split by category and by week', async () => {
    const status = await getStatus({
      entries: [
        createEntry('2026-08-02 08:00', '09:00'),
        createEntry('2026-08-03 08:00', '10:00', { categoryId: marking }),
        createEntry('2026-08-09 08:00', '09:00', { categoryId: marking }),
      ],
    });

    expect(status.categories).toEqual([
      { categoryId: marking, usedMinutes: 180 },
      { categoryId: school, usedMinutes: 60 },
    ]);
    expect(listBudgetWeeks(status).slice(0, 2)).toMatchObject([
      { range: { fromDate: '2026-08-01', toDate: '2026-08-02' }, usedMinutes: 60 },
      { range: { fromDate: '2026-08-03', toDate: '2026-08-09' }, usedMinutes: 180 },
    ]);
  });
});

describe('a percentage', () => {
  const budgets = [createBudget({ kind: 'target', percentage: 5 })];
  const annualHours = { annualMinutes: 1552 * 60, schoolDayCount: 190 };

  it('is 77:36 for 5% of 1,552 hours, and 13:24 over with 91:00 used', async () => {
    const status = await getStatus({
      budgets,
      workSchedules: [createSchedule(annualHours)],
      entries: createDailyEntries('2026-09-01', '2026-09-13', '15:00'),
    });

    expect(status).toMatchObject({ budgetMinutes: 4656, usedMinutes: 5460, leftMinutes: -804 });
  });

  it("is taken of a teaching load's share", async () => {
    const load = { model: 'teachingLoad', lessonsPerWeek: 12.5, fullLoadLessons: 25 } as const;

    const status = await getStatus({
      budgets,
      workSchedules: [createSchedule({ ...annualHours, ...load })],
    });

    expect(status.budgetMinutes).toBe(2328);
  });

  it('shrinks by a fifth with a working time of 0 for the last 73 days', async () => {
    const workSchedules = [
      createSchedule(annualHours),
      createSchedule({ validFromDate: '2027-05-20', targetWeeklyMinutes: 0 }),
    ];

    expect((await getStatus({ budgets, workSchedules })).budgetMinutes).toBe(3725);
  });

  it('has no hours without annual hours', async () => {
    expect(await getStatus({ budgets })).toMatchObject({ budgetMinutes: null, leftMinutes: null });
  });
});

describe('the limit date, with 1,260:00 used by Friday and 3:00 of slots a day', () => {
  const records = {
    entries: createDailyEntries('2026-09-12', '2027-01-15', '18:00'),
    timetableSlots: MONDAY_TO_FRIDAY.map((weekday) => createSlot(weekday, '08:00-11:00')),
  };

  it('is Tuesday for 1,265 hours', async () => {
    expect(await getStatus(records)).toMatchObject({
      usedMinutes: 75_600,
      limitPassedDate: '2027-01-19',
    });
  });

  it.each([
    ['a limit that Monday only reaches', { minutes: 1263 * 60 }, '2027-01-19'],
    ['a limit that is already passed', { minutes: 1245 * 60 }, '2027-01-14'],
    ['a limit that the year stays under', { minutes: 2000 * 60 }, null],
    ['a target', { kind: 'target' }, null],
  ] as const)('for %s', async (_name, fields, expectedDate) => {
    const status = await getStatus({ ...records, budgets: [createBudget(fields)] });

    expect(status.limitPassedDate).toBe(expectedDate);
  });

  it('moves past a holiday week', async () => {
    const absences = [createAbsence('holiday', '2027-01-18', { endDate: '2027-01-22' })];

    expect((await getStatus({ ...records, absences })).limitPassedDate).toBe('2027-01-26');
  });
});

describe('the forecast, with one Friday slot from 08:00 to 11:00 left', () => {
  const slot = createSlot(5, '08:00-11:00');
  const budgets = [createBudget({ categoryIds: [school] })];
  const archivedCategories = CATEGORIES.map((item) => ({ ...item, archived: item.id === school }));

  it.each<[string, RecordChanges, number]>([
    ['adds the slot, and no earlier one', {}, 180],
    [
      'counts an overlap with a future entry once',
      { entries: [createEntry(`${LAST_FRIDAY} 10:00`, '12:00')] },
      240,
    ],
    [
      "omits the minutes of another category's entry",
      { entries: [createEntry(`${LAST_FRIDAY} 10:00`, '12:00', { categoryId: marking })] },
      120,
    ],
    [
      'counts overlapping slots once',
      { timetableSlots: [slot, createSlot(5, '10:00-12:00')] },
      240,
    ],
    ["omits another category's slot", { timetableSlots: [{ ...slot, categoryId: marking }] }, 0],
    ['omits a slot in an archived category', { categories: archivedCategories }, 0],
    ['omits a day of leave', { absences: [createAbsence('leave', LAST_FRIDAY)] }, 0],
    [
      'takes a duration in place of the slots of its date',
      { entries: [createEntry(`${LAST_FRIDAY} 00:00`, '02:00', { hasNoClockTimes: true })] },
      120,
    ],
  ])('%s', async (_name, records, expectedMinutes) => {
    const status = await getStatus(
      { budgets, timetableSlots: [slot], ...records },
      '2027-07-26 12:00',
    );

    expect(status).toMatchObject({ usedMinutes: 0, forecastMinutes: expectedMinutes });
  });

  it('adds the rest of the slot to a running timer', async () => {
    const entries = [createEntry(`${LAST_FRIDAY} 08:00`, null)];

    const status = await getStatus(
      { budgets, timetableSlots: [slot], entries },
      `${LAST_FRIDAY} 09:00`,
    );

    expect(status).toMatchObject({ usedMinutes: 60, forecastMinutes: 180 });
  });
});

it('never changes a plan or a balance when budgets are saved, copied or deleted', async () => {
  const now = parseMoment(FRIDAY_EVENING);
  const range = { fromDate: '2026-08-01', toDate: '2027-07-31' };
  const { store } = await createSeededStore({
    workSchedules: [createSchedule({ annualMinutes: 1265 * 60, schoolDayCount: 195 })],
    entries: createDailyEntries('2027-01-04', '2027-01-15', '15:00'),
  });
  const getMetrics = () => ({
    weeks: buildReport(selectReportInput(store.getState(), range, now)).weeks,
    overallMinutes: selectOverallBalance(store.getState(), now),
  });
  const expectedMetrics = getMetrics();
  const budgetArbitrary = fc.record({
    id: fc.constantFrom('first', 'second'),
    startYear: fc.integer({ min: 2025, max: 2027 }),
    kind: fc.constantFrom(...BUDGET_KINDS),
    percentage: fc.option(fc.integer({ min: 1, max: 100 })),
    categoryIds: fc.option(fc.subarray([school, marking])),
  });
  const actions = fc.constantFrom(
    (budget) => saveBudget(store, budget.id, budget),
    (budget) => deleteBudget(store, budget),
    (budget) => copyYearBudgets(store, budget.startYear, budget.startYear + 1),
  );

  await fc.assert(
    fc.asyncProperty(budgetArbitrary, actions, async (fields, runAction) => {
      await runAction(createBudget(fields));

      expect(getMetrics()).toEqual(expectedMetrics);
    }),
    { seed: 1, numRuns: 40 },
  );
});

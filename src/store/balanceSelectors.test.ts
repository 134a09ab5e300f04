import fc from 'fast-check';
import { createAbsence, createEntry, createSchedule, parseMoment } from '../../test/records';
import { createAdjustment } from '../../test/schoolYear';
import { createSeededStore } from '../../test/stores';
import * as reportModule from '../domain/counting/report';
import { markDeleted, WORK_MODELS } from '../domain/records/records';
import {
  findFirstPlanChange,
  moveTrackingStart,
  upsertSchedule,
} from '../domain/schedules/scheduleHistory';
import { listEffectiveSchedules, NO_ANNUAL_HOURS } from '../domain/schedules/workSchedule';
import { addDays } from '../domain/time/calendarDate';
import { deleteAdjustment, saveAdjustment } from './actions/adjustmentActions';
import { replaceAllSchedules, saveSchedule, setTrackingStart } from './actions/settingsActions';
import { selectBalanceBefore, selectBalanceEffect, selectOverallBalance } from './balanceSelectors';
import { selectAllRecords, selectReportInput } from './selectors';

const TODAY_DATE = '2027-01-14';
const NOW = parseMoment(`${TODAY_DATE} 16:42`);
const PAST = { fromDate: '2026-06-01', toDate: '2027-01-13' };
const NO_PLAN = createSchedule({ validFromDate: '2017-01-01', targetWeeklyMinutes: 0 });

function buildPastReport(store) {
  return reportModule.buildReport(selectReportInput(store.getState(), PAST, NOW));
}

function getOverallBalance(store): number {
  return selectOverallBalance(store.getState(), NOW);
}

afterEach(() => jest.restoreAllMocks());

describe('the balance of earlier months', () => {
  const entry = createEntry('2020-02-29 23:00', '2020-03-01 01:00');

  it('splits an entry at the first midnight of the period', async () => {
    const { store } = await createSeededStore({ workSchedules: [NO_PLAN], entries: [entry] });

    expect(selectBalanceBefore(store.getState(), '2020-03-01', NOW)).toBe(60);
  });

  it('follows the deletion of an old entry', async () => {
    const { store } = await createSeededStore({ workSchedules: [NO_PLAN], entries: [entry] });
    expect(getOverallBalance(store)).toBe(120);

    await store.saveRecords({ entries: [markDeleted(entry)] });

    expect(getOverallBalance(store)).toBe(0);
  });

  it('follows a new absence', async () => {
    const { store } = await createSeededStore();
    const previousMinutes = getOverallBalance(store);

    await store.saveRecords({ absences: [createAbsence('sick', '2026-09-01')] });

    expect(getOverallBalance(store) - previousMinutes).toBe(480);
  });

  it('is counted again only in the month of a new absence', async () => {
    const { store } = await createSeededStore({ workSchedules: [NO_PLAN] });
    getOverallBalance(store);
    await store.saveRecords({ absences: [createAbsence('sick', '2020-09-15')] });
    const buildReport = jest.spyOn(reportModule, 'buildReport');

    selectBalanceBefore(store.getState(), '2026-12-01', NOW);

    expect(buildReport.mock.calls.map(([{ range }]) => range.fromDate)).toEqual(['2020-09-01']);
  });

  it('is not counted again after a timer start, with ten years of history', async () => {
    const { store } = await createSeededStore({ workSchedules: [NO_PLAN], entries: [entry] });
    getOverallBalance(store);
    await store.saveRecords({ entries: [createEntry(`${TODAY_DATE} 16:00`, null)] });
    const buildReport = jest.spyOn(reportModule, 'buildReport');

    expect(getOverallBalance(store)).toBe(162);
    expect(buildReport.mock.calls.map(([{ range }]) => range.fromDate).sort()).toEqual([
      '2026-12-01',
      TODAY_DATE,
    ]);
  });
});

describe('an adjustment', () => {
  const fields = { date: '2026-12-15', minutes: -600, reason: 'Paid out' };

  it('changes the overall balance, and no report', async () => {
    const { store } = await createSeededStore({ workSchedules: [NO_PLAN] });
    const previousReport = buildPastReport(store);

    await saveAdjustment(store, 'id', fields);

    expect(getOverallBalance(store)).toBe(-600);
    expect(buildPastReport(store)).toEqual(previousReport);
  });

  it('counts once if two devices entered it', async () => {
    const balanceAdjustments = ['Paid out', 'paid out'].map((reason) =>
      createAdjustment('2026-12-15', -600, reason),
    );

    const { store } = await createSeededStore({ workSchedules: [NO_PLAN], balanceAdjustments });

    expect(getOverallBalance(store)).toBe(-600);
  });

  it('leaves no reason in its tombstone', async () => {
    const { store } = await createSeededStore();
    await saveAdjustment(store, 'id', fields);

    await deleteAdjustment(store, store.getState().balanceAdjustments[0]);

    expect(selectAllRecords(store.getState()).balanceAdjustments).toMatchObject([{ reason: '' }]);
  });
});

describe('for any history of working times', () => {
  const PROPERTY_OPTIONS = { seed: 20_270_114, numRuns: 40 };
  const entries = Array.from({ length: 30 }, (_, index) =>
    createEntry(`${addDays(PAST.fromDate, index * 8)} 08:00`, '17:10'),
  );
  const absences = [createAbsence('holiday', '2026-10-19', { endDate: '2026-10-30' })];

  function createDateArbitrary(minDayOffset: number, maxDayOffset: number) {
    return fc.integer({ min: minDayOffset, max: maxDayOffset }).map((n) => addDays(TODAY_DATE, n));
  }

  function createScheduleArbitrary(minDayOffset: number, maxDayOffset: number) {
    const annualHours = fc.record({
      annualMinutes: fc.nat(120_000),
      schoolDayCount: fc.integer({ min: 160, max: 200 }),
    });
    const terms = fc.record({
      validFromDate: createDateArbitrary(minDayOffset, maxDayOffset),
      model: fc.constantFrom(...WORK_MODELS),
      targetWeeklyMinutes: fc.nat(2700),
      lessonsPerWeek: fc.nat(28),
      workdays: fc.subarray([1, 2, 3, 4, 5, 6], { minLength: 1 }),
    });
    return fc
      .tuple(terms, fc.oneof(annualHours, fc.constant(NO_ANNUAL_HOURS)))
      .map(([weekly, annual]) => createSchedule({ ...weekly, ...annual }));
  }

  const historyArbitrary = fc.array(createScheduleArbitrary(-200, 30), {
    minLength: 1,
    maxLength: 4,
  });

  it('a change from today or later alters no earlier plan or balance', () =>
    fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        createScheduleArbitrary(0, 30),
        async (workSchedules, schedule) => {
          const { store } = await createSeededStore({ workSchedules, entries, absences });
          const previousReport = buildPastReport(store);

          await saveSchedule(store, schedule);

          expect(buildPastReport(store)).toEqual(previousReport);
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('any other change has the effect that is displayed, from the date that is displayed', () =>
    fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        createScheduleArbitrary(-200, 30),
        async (history, schedule) => {
          const { store } = await createSeededStore({ workSchedules: history, entries, absences });
          const workSchedules = upsertSchedule(listEffectiveSchedules(history), schedule);
          const changeDate = findFirstPlanChange(history, workSchedules) ?? TODAY_DATE;
          const listUnchangedDays = () =>
            buildPastReport(store).days.filter(({ date }) => date < changeDate);
          const previousDays = listUnchangedDays();
          const effect = selectBalanceEffect(store.getState(), { workSchedules }, NOW);

          await saveSchedule(store, schedule);

          expect(getOverallBalance(store)).toBe(effect.nextMinutes);
          expect(listUnchangedDays()).toEqual(previousDays);
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('a new tracking start has the displayed effect, and Undo restores every date', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, createDateArbitrary(-220, 30), async (history, date) => {
        const { store } = await createSeededStore({ workSchedules: history, entries, absences });
        const previousSchedules = listEffectiveSchedules(history);
        const previousReport = buildPastReport(store);
        const workSchedules = moveTrackingStart(previousSchedules, date);
        const effect = selectBalanceEffect(store.getState(), { workSchedules }, NOW);

        await setTrackingStart(store, date);
        expect(getOverallBalance(store)).toBe(effect.nextMinutes);

        await replaceAllSchedules(store, previousSchedules);
        expect(buildPastReport(store)).toEqual(previousReport);
      }),
      PROPERTY_OPTIONS,
    ));
});

import { buildReport } from '../src/domain/counting/report';
import { compareRecordSets, type MergeOptions, planMerge } from '../src/domain/merging/mergePlan';
import { createDefaultCategories } from '../src/domain/records/defaults';
import type { RecordSet } from '../src/domain/records/records';
import {
  getWeeklyTargetMinutes,
  listEffectiveSchedules,
} from '../src/domain/schedules/workSchedule';
import { DEFAULT_WORK_TERMS } from '../src/domain/schedules/workTermsDraft';
import { runTask } from '../src/domain/tasks/task';
import { de } from '../src/locales/de';
import { en } from '../src/locales/en';
import { completeOnboarding } from '../src/store/actions/settingsActions';
import { startTimer } from '../src/store/actions/timerActions';
import type { AppStore } from '../src/store/appStore';
import { getCurrentMoment } from '../src/store/clock';
import { selectAllRecords, selectReportInput } from '../src/store/selectors';
import { parseMoment } from './records';
import { loadStore } from './stores';

/** Sets Jest's fake clock to a Berlin date and time, and returns that moment. */
export function setClock(time: string) {
  const moment = parseMoment(time);
  jest.setSystemTime(moment.timestampMs);
  return moment;
}

/** Returns a device that has completed its own onboarding on `date`. */
export async function onboardDevice({
  date = '2026-08-03',
  weeklyHours = 40,
  language = 'en',
} = {}) {
  setClock(`${date} 07:00`);
  const store = await loadStore();
  const texts = language === 'de' ? de : en;
  await completeOnboarding(store, {
    terms: { ...DEFAULT_WORK_TERMS, targetWeeklyMinutes: weeklyHours * 60 },
    categories: createDefaultCategories((key) => texts.onboarding.categories[key]),
    todayDate: date,
  });
  return store;
}

export function startTimerAt(store: AppStore, time: string, categoryId: string) {
  return startTimer(store, { categoryId, moment: setClock(time), source: 'timer' });
}

/** Copies the stored records, as a file or a request does. */
export function exportRecords(store: AppStore): RecordSet {
  return JSON.parse(JSON.stringify(selectAllRecords(store.getState())));
}

export function compareWithDevice(store: AppStore, records: RecordSet) {
  return runTask(compareRecordSets(records, selectAllRecords(store.getState()), Date.now()));
}

export async function restoreInto(store: AppStore, records: RecordSet, options?: MergeOptions) {
  await store.mergeRecords(runTask(planMerge(compareWithDevice(store, records), options)).changes);
}

/** Each device receives what the other had, without a preview, until both have the same. */
export async function syncDevices(first: AppStore, second: AppStore): Promise<void> {
  for (let round = 0; round < 2; round += 1) {
    const [firstRecords, secondRecords] = [exportRecords(first), exportRecords(second)];
    await first.mergePulledRecords(secondRecords);
    await second.mergePulledRecords(firstRecords);
  }
}

/** Each device restores the backup that the other made beforehand. */
export async function exchangeBackups(first: AppStore, second: AppStore): Promise<void> {
  const [firstRecords, secondRecords] = [exportRecords(first), exportRecords(second)];
  await restoreInto(first, secondRecords);
  await restoreInto(second, firstRecords);
}

export function getMinutesByCategory(store: AppStore): Record<string, number> {
  const state = store.getState();
  const range = { fromDate: '2026-08-01', toDate: '2027-02-28' };
  const report = buildReport(selectReportInput(state, range, getCurrentMoment()));
  return Object.fromEntries(
    report.categories.map(({ categoryId, recordedMinutes }) => [
      state.categories.find(({ id }) => id === categoryId)?.name ?? 'Unknown',
      recordedMinutes,
    ]),
  );
}

export function listCategoryNames(store: AppStore): string[] {
  return store.getState().categories.map(({ name }) => name);
}

/** Returns the weekly hours by the date from which they apply. */
export function getWeeklyHoursByDate(store: AppStore): Record<string, number> {
  const schedules = listEffectiveSchedules(store.getState().workSchedules);
  return Object.fromEntries(
    schedules.map((item) => [item.validFromDate, getWeeklyTargetMinutes(item) / 60]),
  );
}

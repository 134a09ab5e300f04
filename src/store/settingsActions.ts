import { type CalendarDate, getWeekRange } from '../domain/calendarDate';
import { DEFAULT_SETTINGS } from '../domain/defaults';
import { type Category, markDeleted, omitDeleted, type Settings } from '../domain/records';
import { listEffectiveSchedules, type WorkTerms } from '../domain/workSchedule';
import type { AppStore } from './appStore';
import type { Preferences } from './deviceData';
import { selectSettings } from './selectors';

/** Creates the defaults and the first schedule, which starts on this week's Monday. */
export function completeOnboarding(
  store: AppStore,
  input: { terms: WorkTerms; categories: readonly Category[]; todayDate: CalendarDate },
): Promise<boolean> {
  // Writes keep their order, so the schedule, which ends onboarding, is stored last.
  void store.mergeRecords({ categories: input.categories, settings: [DEFAULT_SETTINGS] });
  const validFromDate = getWeekRange(input.todayDate).fromDate;
  const schedule = { ...input.terms, id: store.createId(), updatedAt: 0, deleted: false };
  return store.saveRecords({ workSchedules: [{ ...schedule, validFromDate }] });
}

export function saveSettings(store: AppStore, changes: Partial<Settings>): Promise<boolean> {
  return store.saveRecords({ settings: [{ ...selectSettings(store.getState()), ...changes }] });
}

export function savePreferences(store: AppStore, changes: Partial<Preferences>): Promise<boolean> {
  return store.saveDeviceData('preferences', { ...store.getState().preferences, ...changes });
}

/** Makes `date` the first date with a plan. Schedules that end before it are deleted. */
export function setTrackingStart(store: AppStore, date: CalendarDate): Promise<boolean> {
  const { workSchedules } = store.getState();
  const schedules = listEffectiveSchedules(workSchedules);
  const first = schedules.filter((item) => item.validFromDate <= date).pop() ?? schedules[0];
  if (!first) throw new Error(`setTrackingStart needs a schedule, found none for date ${date}`);
  const endedSchedules = omitDeleted(workSchedules).filter(
    (schedule) => schedule.id !== first.id && schedule.validFromDate <= first.validFromDate,
  );
  return store.saveRecords({
    workSchedules: [...endedSchedules.map(markDeleted), { ...first, validFromDate: date }],
  });
}

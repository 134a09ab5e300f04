import { toCanonicalJson } from '../../domain/records/merge';
import {
  type Category,
  markDeleted,
  omitDeleted,
  type WorkSchedule,
} from '../../domain/records/records';
import { type Settings, toSettingRecords } from '../../domain/records/settings';
import { isOnboardingSchedule } from '../../domain/schedules/resolveSchedules';
import {
  moveTrackingStart,
  omitSchedule,
  upsertSchedule,
} from '../../domain/schedules/scheduleHistory';
import { listEffectiveSchedules, type WorkTerms } from '../../domain/schedules/workSchedule';
import { type CalendarDate, getWeekRange } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';
import type { Preferences } from '../deviceData';
import { selectIsOnboarded, selectSettings } from '../selectors';

/** Creates the defaults and the first schedule, which starts on this week's Monday. */
export function completeOnboarding(
  store: AppStore,
  input: { terms: WorkTerms; categories: readonly Category[]; todayDate: CalendarDate },
): Promise<boolean> {
  if (selectIsOnboarded(store.getState())) return store.flushWrites();
  const createdAt = Date.now();
  const validFromDate = getWeekRange(input.todayDate).fromDate;
  // Categories are written first, so the schedule, which ends onboarding, is stored last.
  return store.mergeRecords({
    categories: input.categories.map((category) => ({ ...category, createdAt })),
    workSchedules: [
      { ...input.terms, id: store.createId(), validFromDate, updatedAt: 0, deleted: false },
    ],
  });
}

/** Stamps only the settings whose value differs, so a form may pass all of its fields. */
export function saveSettings(store: AppStore, changes: Partial<Settings>): Promise<boolean> {
  const currentValues = new Map(Object.entries(selectSettings(store.getState())));
  const settings = toSettingRecords(changes).filter(
    ({ id, value }) => toCanonicalJson(value) !== toCanonicalJson(currentValues.get(id)),
  );
  return store.saveRecords({ settings });
}

export function savePreferences(store: AppStore, changes: Partial<Preferences>): Promise<boolean> {
  return store.saveDeviceData('preferences', { ...store.getState().preferences, ...changes });
}

function getSchedules(store: AppStore): WorkSchedule[] {
  return listEffectiveSchedules(store.getState().workSchedules);
}

/** Makes `date` the first date with a plan. Schedules that end before it are deleted. */
export function setTrackingStart(store: AppStore, date: CalendarDate): Promise<boolean> {
  return replaceAllSchedules(store, moveTrackingStart(getSchedules(store), date));
}

/** Saves `schedule` as the only one that starts on its date. */
export function saveSchedule(store: AppStore, schedule: WorkSchedule): Promise<boolean> {
  return replaceAllSchedules(store, upsertSchedule(getSchedules(store), schedule));
}

export function deleteSchedule(store: AppStore, schedule: WorkSchedule): Promise<boolean> {
  return replaceAllSchedules(store, omitSchedule(getSchedules(store), schedule));
}

/** Saves the schedules that the response results in, and ends the prompt on every device. */
export function completeHolidayPrompt(
  store: AppStore,
  schedules: readonly WorkSchedule[],
): Promise<boolean> {
  void replaceAllSchedules(store, schedules);
  return saveSettings(store, { isHolidayPromptAnswered: true });
}

/**
 * Makes `schedules` the effective ones, and stamps only those that differ. After a merge, some
 * stored schedules are overridden and a deleted one can apply. This change must not alter which.
 */
export function replaceAllSchedules(
  store: AppStore,
  schedules: readonly WorkSchedule[],
): Promise<boolean> {
  const { workSchedules, stored } = store.getState();
  const currentVersions = new Set(getSchedules(store).map(toCanonicalJson));
  const changedSchedules = schedules.filter((item) => !currentVersions.has(toCanonicalJson(item)));
  const changedIds = new Set(changedSchedules.map(({ id }) => id));
  const keptDates = schedules
    .filter(({ id }) => !changedIds.has(id))
    .map((item) => item.validFromDate);
  const keptSchedules = workSchedules.filter(
    ({ id, validFromDate }) => !changedIds.has(id) && keptDates.includes(validFromDate),
  );
  const replacedSchedules = omitDeleted(stored.workSchedules).filter(
    ({ id }) => !changedIds.has(id) && !keptSchedules.some((item) => item.id === id),
  );
  const confirmedSchedules = keptSchedules.filter(
    (item) =>
      store.findStoredRecord('workSchedules', item.id)?.deleted ||
      (isOnboardingSchedule(item) &&
        changedSchedules.some(({ validFromDate }) => validFromDate < item.validFromDate)),
  );
  return store.saveRecords({
    workSchedules: [
      ...replacedSchedules.map(markDeleted),
      ...confirmedSchedules,
      ...changedSchedules,
    ],
  });
}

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
  findCurrentSchedule,
  listSchedulesEndingBefore,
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

/** Makes `date` the first date with a plan. Schedules that end before it are deleted. */
export function setTrackingStart(store: AppStore, date: CalendarDate): Promise<boolean> {
  const schedules = listEffectiveSchedules(store.getState().workSchedules);
  const first = findCurrentSchedule(schedules, date);
  const endedDates = listSchedulesEndingBefore(schedules, date).map((item) => item.validFromDate);
  return replaceSchedules(store, [...endedDates, first.validFromDate], {
    ...first,
    validFromDate: date,
  });
}

/** Saves `schedule` as the only one that starts on its date. */
export function saveSchedule(store: AppStore, schedule: WorkSchedule): Promise<boolean> {
  const previous = store.findRecord('workSchedules', schedule.id) ?? schedule;
  return replaceSchedules(store, [previous.validFromDate, schedule.validFromDate], schedule);
}

export function deleteSchedule(store: AppStore, schedule: WorkSchedule): Promise<boolean> {
  return replaceSchedules(store, [schedule.validFromDate], markDeleted(schedule));
}

/**
 * Saves `schedule` and deletes the others that start on `dates`. After a merge, some stored
 * schedules are overridden and a deleted one can apply. This change must not alter which.
 */
function replaceSchedules(
  store: AppStore,
  dates: readonly CalendarDate[],
  schedule: WorkSchedule,
): Promise<boolean> {
  const { workSchedules, stored } = store.getState();
  const keptSchedules = workSchedules.filter(
    (item) => item.id !== schedule.id && !dates.includes(item.validFromDate),
  );
  const replacedSchedules = omitDeleted(stored.workSchedules).filter(
    ({ id }) => id !== schedule.id && !keptSchedules.some((item) => item.id === id),
  );
  const confirmedSchedules = keptSchedules.filter(
    (item) =>
      store.findStoredRecord('workSchedules', item.id)?.deleted ||
      (isOnboardingSchedule(item) && schedule.validFromDate < item.validFromDate),
  );
  return store.saveRecords({
    workSchedules: [...replacedSchedules.map(markDeleted), ...confirmedSchedules, schedule],
  });
}

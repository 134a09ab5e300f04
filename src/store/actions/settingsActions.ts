import { DEFAULT_SETTINGS } from '../../domain/records/defaults';
import {
  type Category,
  markDeleted,
  omitDeleted,
  type Settings,
  type WorkSchedule,
} from '../../domain/records/records';
import {
  findCurrentSchedule,
  listSchedulesEndingBefore,
} from '../../domain/schedules/scheduleHistory';
import { listEffectiveSchedules, type WorkTerms } from '../../domain/schedules/workSchedule';
import { type CalendarDate, getWeekRange } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';
import type { Preferences } from '../deviceData';
import { selectSettings } from '../selectors';

/** Creates the defaults and the first schedule, which starts on this week's Monday. */
export function completeOnboarding(
  store: AppStore,
  input: { terms: WorkTerms; categories: readonly Category[]; todayDate: CalendarDate },
): Promise<boolean> {
  // Writes keep their order, so the schedule, which ends onboarding, is stored last.
  void store.mergeRecords({ categories: input.categories, settings: [DEFAULT_SETTINGS] });
  const validFromDate = getWeekRange(input.todayDate).fromDate;
  const schedule = { ...input.terms, id: store.createId(), updatedAt: 0, deleted: false };
  return saveSchedule(store, { ...schedule, validFromDate });
}

export function saveSettings(store: AppStore, changes: Partial<Settings>): Promise<boolean> {
  return store.saveRecords({ settings: [{ ...selectSettings(store.getState()), ...changes }] });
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
 * Saves `schedule` and deletes the others that start on `dates`. A merge can leave several on one
 * date, and an overridden one must not take effect when the newest is moved or deleted.
 */
function replaceSchedules(
  store: AppStore,
  dates: readonly CalendarDate[],
  schedule: WorkSchedule,
): Promise<boolean> {
  const replacedSchedules = omitDeleted(store.getState().workSchedules).filter(
    (item) => item.id !== schedule.id && dates.includes(item.validFromDate),
  );
  return store.saveRecords({ workSchedules: [...replacedSchedules.map(markDeleted), schedule] });
}

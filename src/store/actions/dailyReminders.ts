import { buildReport } from '../../domain/counting/report';
import { findReminderReason } from '../../domain/entries/dailyReminders';
import { addDays, type CalendarDate } from '../../domain/time/calendarDate';
import { deviceTimeZone, findMoments, type Moment, toLocalTime } from '../../domain/time/localTime';
import type { Translate } from '../../locales/locale';
import type { DailyReminder, Notifications } from '../../services/notifications';
import type { AppStore } from '../appStore';
import { getCurrentMoment } from '../clock';
import { selectReportInput } from '../selectors';
import type { StoreState } from '../storeState';
import { selectSuggestedDays } from '../suggestedDays';

/** Reminders continue this long without a launch. iOS keeps at most 64 scheduled notifications. */
const SCHEDULED_DAY_COUNT = 42;

/** A time that the clocks skip is due an hour later. */
function findDueMoment(date: CalendarDate, minuteOfDay: number): Moment | undefined {
  return [minuteOfDay, minuteOfDay + 60].flatMap((minute) =>
    findMoments({ date, minuteOfDay: minute }, deviceTimeZone),
  )[0];
}

/** Returns the coming reminders, as they would be due if no record changed until then. */
export function selectDailyReminders(
  state: StoreState,
  t: Translate,
  now: Moment,
): DailyReminder[] {
  const minuteOfDay = state.preferences.dailyReminderMinuteOfDay;
  if (minuteOfDay === undefined) return [];
  const fromDate = toLocalTime(now).date;
  const range = { fromDate, toDate: addDays(fromDate, SCHEDULED_DAY_COUNT - 1) };
  // A running timer counts up to today's reminder.
  const { days } = buildReport(
    selectReportInput(state, range, findDueMoment(fromDate, minuteOfDay) ?? now),
  );

  return days.flatMap((day) => {
    const due = findDueMoment(day.date, minuteOfDay);
    if (!due || due.timestampMs <= now.timestampMs) return [];
    // An empty day needs the reminder with or without slots, so only the others are searched.
    const [suggestedDay] = day.recordedMinutes > 0 ? selectSuggestedDays(state, [day], due) : [];
    const reason = findReminderReason(day, !!suggestedDay?.suggestions.length);
    if (!reason) return [];
    return {
      date: day.date,
      dueAtMs: due.timestampMs,
      title: t('reminders.daily.notification.title'),
      body: t(`reminders.daily.notification.${reason}`),
    };
  });
}

/** Schedules and cancels the daily reminders to match the store. It never requests permission. */
export async function updateDailyReminders(
  store: AppStore,
  notifications: Notifications,
  t: Translate,
): Promise<void> {
  const isGranted = (await notifications.getPermission()) === 'granted';
  // The state is read after the await, so overlapping calls all apply the latest one.
  const reminders = isGranted ? selectDailyReminders(store.getState(), t, getCurrentMoment()) : [];
  await notifications.replaceDailyReminders(reminders);
}

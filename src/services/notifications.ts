import type { CalendarDate } from '../domain/time/calendarDate';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface TimerReminder {
  entryId: string;
  dueAtMs: number;
  title: string;
  body: string;
}

export interface DailyReminder {
  date: CalendarDate;
  dueAtMs: number;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** At most one reminder is scheduled: this call replaces the previous one. */
  scheduleReminder(reminder: TimerReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToReminderPresses(listener: (entryId: string) => void): () => void;
  /** Schedules `reminders` in place of all earlier daily ones. */
  replaceDailyReminders(reminders: readonly DailyReminder[]): Promise<void>;
  /** Like `subscribeToReminderPresses`. */
  subscribeToDailyReminderPresses(listener: (date: CalendarDate) => void): () => void;
}

import { MS_PER_SECOND } from './calendarDate';

const MINUS_SIGN = '\u2212';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats minutes that are not negative as `7:05`. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats minutes as `+1:17`, `−6:43` or `0:00`. */
export function formatBalance(minutes: number): string {
  if (minutes === 0) return formatDuration(0);
  return `${minutes > 0 ? '+' : MINUS_SIGN}${formatDuration(Math.abs(minutes))}`;
}

/** Formats a running timer as `0:47:12`. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / MS_PER_SECOND);
  return `${formatDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

/** Formats a minute of the day as `HH:mm`, in every language. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatDuration(minuteOfDay).padStart(5, '0');
}

import { MINUTES_PER_DAY } from '../time/calendarDate';
import { parseDecimal, parseHours } from '../time/numberInput';

/** The texts of the two duration fields. An empty one means 0. */
export interface DurationInput {
  hours: string;
  minutes: string;
}

export type ParsedDuration =
  | { durationMinutes: number; error?: undefined }
  | { durationMinutes?: undefined; error: 'invalidDuration' | 'zeroDuration' | 'tooLong' };

export function toDurationInput(durationMinutes: number | null): DurationInput {
  if (durationMinutes === null) return { hours: '', minutes: '' };
  return { hours: String(Math.floor(durationMinutes / 60)), minutes: String(durationMinutes % 60) };
}

/** Also accepts 90 minutes, and 1.5 hours. */
export function parseDurationInput(input: DurationInput): ParsedDuration {
  const hourMinutes = parseHours(input.hours.trim() || '0');
  const minutes = parseDecimal(input.minutes.trim() || '0');
  if (hourMinutes === null || minutes === null || !Number.isInteger(minutes)) {
    return { error: 'invalidDuration' };
  }
  const durationMinutes = hourMinutes + minutes;
  if (durationMinutes === 0) return { error: 'zeroDuration' };
  return durationMinutes > MINUTES_PER_DAY ? { error: 'tooLong' } : { durationMinutes };
}

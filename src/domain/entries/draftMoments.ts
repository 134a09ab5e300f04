import type { TimeEntry } from '../records/records';
import {
  findMoments,
  type LocalTime,
  type Moment,
  type TimeZone,
  toLocalTime,
} from '../time/localTime';
import { getEndMoment, getStartMoment } from './timeEntry';

export interface DraftContext {
  id: string;
  /** The entry as it was stored, or `undefined` for a new one. */
  original: TimeEntry | undefined;
  timeZone: TimeZone;
  nowMs: number;
}

type Edge = 'start' | 'end';

interface DraftTime extends LocalTime {
  /** Selects one of the two moments of a repeated clock time. */
  preferredOffsetMinutes: number | undefined;
}

/** An entry without clock times has one offset, so that its end always reads as its duration. */
export function getEditableEnd(entry: TimeEntry): Moment | null {
  const end = getEndMoment(entry);
  return end && entry.hasNoClockTimes ? { ...end, offsetMinutes: entry.startOffsetMinutes } : end;
}

function getOriginalMoment({ original }: DraftContext, edge: Edge): Moment | null {
  if (!original) return null;
  return edge === 'start' ? getStartMoment(original) : getEditableEnd(original);
}

/** A time recorded in another time zone is edited in that zone, so travel never moves it. */
export function getEditingTimeZone(context: DraftContext, edge: Edge): TimeZone {
  const moment = getOriginalMoment(context, edge) ?? getOriginalMoment(context, 'start');
  if (!moment) return context.timeZone;
  const isDeviceZone = context.timeZone(moment.timestampMs) === moment.offsetMinutes;
  return isDeviceZone && !context.original?.hasNoClockTimes
    ? context.timeZone
    : () => moment.offsetMinutes;
}

function isSameLocalTime(left: LocalTime, right: LocalTime): boolean {
  return left.date === right.date && left.minuteOfDay === right.minuteOfDay;
}

/** Returns the moments that `time` can denote, best first. An unchanged time keeps its instant. */
export function findDraftMoments(time: DraftTime, edge: Edge, context: DraftContext): Moment[] {
  const moments = findMoments(time, getEditingTimeZone(context, edge));
  const preferred = moments.find((moment) => moment.offsetMinutes === time.preferredOffsetMinutes);
  const original = getOriginalMoment(context, edge);
  const isUnchanged =
    original &&
    isSameLocalTime(toLocalTime(original), time) &&
    (!preferred || preferred.offsetMinutes === original.offsetMinutes);
  if (isUnchanged) return [original];
  return preferred ? [preferred, ...moments.filter((moment) => moment !== preferred)] : moments;
}

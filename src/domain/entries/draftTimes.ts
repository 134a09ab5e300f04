import type { TimeEntry } from '../records/records';
import {
  addDays,
  type CalendarDate,
  getDayDifference,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../time/calendarDate';
import { type LocalTime, type Moment, toLocalTime, toMoment } from '../time/localTime';
import { type DraftContext, getEditingTimeZone } from './draftMoments';
import { type EntryDraft, findDraftEnds, findDraftStart } from './entryDraft';
import { getEndMoment } from './timeEntry';

const MAX_AUTOMATIC_OVERNIGHT_MINUTES = 8 * 60;
/** A start before midnight moves to the previous date only for an entry shorter than this. */
const PREVIOUS_NIGHT_LIMIT_MINUTES = 6 * 60;
const NOON_MINUTE_OF_DAY = 12 * 60;

function getLocalNow(context: DraftContext): LocalTime {
  return toLocalTime(toMoment(context.nowMs, getEditingTimeZone(context, 'end')));
}

/** A running entry ends now. */
function getLocalEnd(draft: EntryDraft, context: DraftContext): LocalTime {
  if (draft.endMinuteOfDay === null) return getLocalNow(context);
  return { date: addDays(draft.date, draft.endDayOffset), minuteOfDay: draft.endMinuteOfDay };
}

function hasPassed(time: LocalTime, context: DraftContext): boolean {
  const now = getLocalNow(context);
  return time.date === now.date ? time.minuteOfDay <= now.minuteOfDay : time.date < now.date;
}

/** Turns "Ends next day" on for a night of at most 8 hours. */
function updateEndDayOffset(draft: EntryDraft): EntryDraft {
  if (draft.endMinuteOfDay === null) return draft;
  const overnightMinutes = draft.endMinuteOfDay + MINUTES_PER_DAY - draft.startMinuteOfDay;
  const endsNextDay =
    overnightMinutes <= MAX_AUTOMATIC_OVERNIGHT_MINUTES ||
    (draft.isOvernightChosen && overnightMinutes <= MINUTES_PER_DAY);
  return { ...draft, endDayOffset: endsNextDay ? 1 : 0 };
}

export function changeDraftDate(draft: EntryDraft, date: CalendarDate): EntryDraft {
  return { ...draft, date, isDateImplied: false, isDateAdvanced: false };
}

export function changeDraftEnd(draft: EntryDraft, endMinuteOfDay: number): EntryDraft {
  return updateEndDayOffset({ ...draft, endMinuteOfDay, isLengthFixed: false });
}

function moveDraftTimes(
  draft: EntryDraft,
  startMinuteOfDay: number,
  endMinuteOfDay: number,
): EntryDraft {
  const endMinute =
    draft.endDayOffset * MINUTES_PER_DAY +
    endMinuteOfDay +
    startMinuteOfDay -
    draft.startMinuteOfDay;
  return {
    ...draft,
    startMinuteOfDay,
    endMinuteOfDay: endMinute % MINUTES_PER_DAY,
    endDayOffset: Math.floor(endMinute / MINUTES_PER_DAY),
  };
}

/** Where the start crosses midnight, the date follows it, so that the end stays where it is. */
export function changeDraftStart(
  draft: EntryDraft,
  startMinuteOfDay: number,
  context: DraftContext,
): EntryDraft {
  if (draft.isLengthFixed && draft.endMinuteOfDay !== null)
    return moveDraftTimes(draft, startMinuteOfDay, draft.endMinuteOfDay);
  const changed = { ...draft, startMinuteOfDay, isEndFixed: false };
  const end = getLocalEnd(draft, context);
  const isRunning = draft.endMinuteOfDay === null;
  const isBeforeEnd = startMinuteOfDay < end.minuteOfDay + (isRunning ? 1 : 0);

  const isNight =
    end.date === addDays(draft.date, 1) &&
    end.minuteOfDay <= Math.min(draft.startMinuteOfDay, NOON_MINUTE_OF_DAY);
  if (isNight && isBeforeEnd) {
    return { ...changed, date: end.date, endDayOffset: 0, isDateAdvanced: true };
  }

  const isLastNight =
    (isRunning || draft.isDateImplied) &&
    hasPassed(end, context) &&
    end.minuteOfDay + MINUTES_PER_DAY - startMinuteOfDay < PREVIOUS_NIGHT_LIMIT_MINUTES;
  if (end.date === draft.date && !isBeforeEnd && (draft.isDateAdvanced || isLastNight)) {
    return { ...changed, date: addDays(draft.date, -1), endDayOffset: 1, isDateAdvanced: false };
  }
  return updateEndDayOffset(changed);
}

function setDraftStart(draft: EntryDraft, startMs: number, context: DraftContext): EntryDraft {
  const startMoment = toMoment(startMs, getEditingTimeZone(context, 'start'));
  const start = toLocalTime(startMoment);
  return {
    ...draft,
    date: start.date,
    startMinuteOfDay: start.minuteOfDay,
    endDayOffset: getDayDifference(start.date, getLocalEnd(draft, context).date),
    preferredStartOffsetMinutes: startMoment.offsetMinutes,
  };
}

function setDraftEnd(draft: EntryDraft, endMoment: Moment): EntryDraft {
  const end = toLocalTime(endMoment);
  return {
    ...draft,
    endMinuteOfDay: end.minuteOfDay,
    endDayOffset: getDayDifference(draft.date, end.date),
    preferredEndOffsetMinutes: endMoment.offsetMinutes,
  };
}

export function startDraftNow(draft: EntryDraft, context: DraftContext): EntryDraft {
  return setDraftStart(draft, context.nowMs, context);
}

export function endDraftNow(draft: EntryDraft, context: DraftContext): EntryDraft {
  return setDraftEnd(draft, toMoment(context.nowMs, getEditingTimeZone(context, 'end')));
}

/** Sets the elapsed time by moving the end, or the start if `draft.isEndFixed`. */
export function changeDraftDuration(
  draft: EntryDraft,
  durationMinutes: number,
  context: DraftContext,
): EntryDraft {
  const durationMs = durationMinutes * MS_PER_MINUTE;
  const [end] = findDraftEnds(draft, context);
  if (draft.isEndFixed && end) return setDraftStart(draft, end.timestampMs - durationMs, context);
  const start = findDraftStart(draft, context);
  if (!start) return draft;
  const endMs = start.timestampMs + durationMs;
  return setDraftEnd(draft, toMoment(endMs, getEditingTimeZone(context, 'end')));
}

/** Moves the start of a running entry by `deltaMinutes` of elapsed time. */
export function moveDraftStart(
  draft: EntryDraft,
  deltaMinutes: number,
  context: DraftContext,
): EntryDraft {
  const start = findDraftStart(draft, context);
  if (!start) return draft;
  return setDraftStart(draft, start.timestampMs + deltaMinutes * MS_PER_MINUTE, context);
}

/** Copies the end of a timer that was stopped elsewhere while its editor was open. */
export function copyEntryEnd(draft: EntryDraft, entry: TimeEntry | undefined): EntryDraft {
  const endMoment = entry && getEndMoment(entry);
  return draft.endMinuteOfDay === null && endMoment ? setDraftEnd(draft, endMoment) : draft;
}

/** Returns the latest date on which the draft's clock times lie in the past. */
export function findLatestPastDate(draft: EntryDraft, context: DraftContext): CalendarDate {
  const now = getLocalNow(context);
  if (draft.hasNoClockTimes) return now.date;
  const lastMinuteOfDay = draft.endMinuteOfDay ?? draft.startMinuteOfDay;
  const lastDayOffset = draft.endMinuteOfDay === null ? 0 : draft.endDayOffset;
  return addDays(now.date, -lastDayOffset - (lastMinuteOfDay > now.minuteOfDay ? 1 : 0));
}

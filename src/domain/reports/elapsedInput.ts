import type { ReportInput } from '../counting/report';
import { isOverLimit } from '../entries/timeEntry';
import type { TimeEntry } from '../records/records';

function truncateEntry(entry: TimeEntry, nowMs: number): TimeEntry {
  // Truncating an entry over the limit would make it count.
  const isKept = entry.end === null || entry.end <= nowMs || isOverLimit(entry, nowMs);
  return isKept || entry.hasNoClockTimes ? entry : { ...entry, end: nowMs };
}

/** Returns the input of a report that ends now: without later dates and later parts of entries. */
export function truncateReportInput(input: ReportInput): ReportInput {
  const { range, nowMs, todayDate } = input;
  if (range.fromDate > todayDate) {
    throw new RangeError(`range starts on ${range.fromDate}, after todayDate ${todayDate}`);
  }
  return {
    ...input,
    range: { ...range, toDate: range.toDate < todayDate ? range.toDate : todayDate },
    entries: input.entries
      .filter((entry) => entry.start < nowMs)
      .map((entry) => truncateEntry(entry, nowMs)),
  };
}

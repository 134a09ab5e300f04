import { type Segment, selectClockSegments, sumMinutesByEntry } from '../counting/countedTime';
import type { Report } from '../counting/report';
import type { TimeEntry } from '../records/records';
import { toEpochMinute } from '../time/localTime';

/** A shorter pause is a change of room, not missed time. */
const MIN_GAP_MINUTES = 5;

export interface Gap {
  kind: 'gap';
  startMinuteOfDay: number;
  endMinuteOfDay: number;
  /** Elapsed time, which differs from end minus start when the UTC offset changes in between. */
  durationMinutes: number;
}

export type TimelineItem = Gap | { kind: 'entry'; entry: TimeEntry; countedMinutes: number };

/** A segment's minutes are at its entry's start offset, and a gap starts at the end's clock time. */
function measureGap(previous: Segment, next: Segment): Gap {
  const { startOffsetMinutes, endOffsetMinutes } = previous.entry;
  const utcStartMinute = previous.endMinuteOfDay - startOffsetMinutes;
  return {
    kind: 'gap',
    startMinuteOfDay: utcStartMinute + (endOffsetMinutes ?? startOffsetMinutes),
    endMinuteOfDay: next.startMinuteOfDay,
    durationMinutes: next.startMinuteOfDay - next.entry.startOffsetMinutes - utcStartMinute,
  };
}

function isFillable({ startMinuteOfDay, endMinuteOfDay, durationMinutes }: Gap): boolean {
  return (
    durationMinutes >= MIN_GAP_MINUTES && startMinuteOfDay >= 0 && startMinuteOfDay < endMinuteOfDay
  );
}

/** Lists the entries of a one-day report, oldest first, with the unrecorded gaps between them. */
export function buildDayTimeline({ entries, segments }: Report): TimelineItem[] {
  const minutesByEntryId = sumMinutesByEntry(segments);
  const clockSegments = selectClockSegments(segments);
  // Of several entries that start together, only the last in order has the segment.
  const gapsByEndMinute = new Map<number, Gap>();
  clockSegments.forEach((segment, index) => {
    const previous = clockSegments[index - 1];
    const gap = previous && measureGap(previous, segment);
    if (gap && isFillable(gap)) gapsByEndMinute.set(toEpochMinute(segment.entry.start), gap);
  });

  return entries.flatMap((entry) => {
    const countedMinutes = minutesByEntryId.get(entry.id) ?? 0;
    const item: TimelineItem = { kind: 'entry', entry, countedMinutes };
    const startMinute = toEpochMinute(entry.start);
    const gap = gapsByEndMinute.get(startMinute);
    gapsByEndMinute.delete(startMinute);
    return gap ? [gap, item] : [item];
  });
}

import { sumMinutesByEntry } from '../countedTime';
import type { TimeEntry } from '../records';
import type { Report } from '../report';

/** A shorter pause is a change of room, not missed time. */
const MIN_GAP_MINUTES = 5;

export type TimelineItem =
  | { kind: 'entry'; entry: TimeEntry; countedMinutes: number }
  | { kind: 'gap'; startMinuteOfDay: number; endMinuteOfDay: number };

/** Lists the entries of a one-day report, oldest first, with the unrecorded gaps between them. */
export function buildDayTimeline({ entries, segments }: Report): TimelineItem[] {
  const minutesByEntryId = sumMinutesByEntry(segments);
  const gapsByNextEntryId = new Map<string, TimelineItem>();
  segments.forEach((segment, index) => {
    const startMinuteOfDay = segments[index - 1]?.endMinuteOfDay;
    const endMinuteOfDay = segment.startMinuteOfDay;
    if (startMinuteOfDay !== undefined && endMinuteOfDay - startMinuteOfDay >= MIN_GAP_MINUTES) {
      gapsByNextEntryId.set(segment.entry.id, { kind: 'gap', startMinuteOfDay, endMinuteOfDay });
    }
  });

  return entries.flatMap((entry) => {
    const countedMinutes = minutesByEntryId.get(entry.id) ?? 0;
    const item: TimelineItem = { kind: 'entry', entry, countedMinutes };
    const gap = gapsByNextEntryId.get(entry.id);
    return gap ? [gap, item] : [item];
  });
}

import { type DayInterval, getIntervalMinutes } from '../../domain/time/dayInterval';

/** A touch target, plus the gap between blocks. */
const LESSON_HEIGHT = 46;
const MIN_LESSON_MINUTES = 40;
const MAX_LESSON_MINUTES = 90;
const MIN_BLOCK_HEIGHT = 26;
const MAX_BREAK_HEIGHT = 12;
const MIN_LABEL_DISTANCE = 20;

export interface GridScale {
  height: number;
  /** `minuteOfDay` must be the start or end of one of the intervals. */
  getOffset: (minuteOfDay: number) => number;
  /** The start times that have room for a label, each with its distance from the previous one. */
  labels: { minuteOfDay: number; distance: number }[];
}

/** Maps times to heights, so that a short duty can be tapped and a long gap takes little room. */
export function createGridScale(intervals: readonly DayInterval[]): GridScale {
  const minutes = [
    ...new Set(intervals.flatMap((item) => [item.startMinuteOfDay, item.endMinuteOfDay])),
  ].sort((left, right) => left - right);
  const lessonLengths = intervals
    .map(getIntervalMinutes)
    .filter((length) => length >= MIN_LESSON_MINUTES);
  const minuteHeight = LESSON_HEIGHT / Math.min(MAX_LESSON_MINUTES, ...lessonLengths);
  const offsets = new Map<number, number>();
  const getOffset = (minuteOfDay: number) => offsets.get(minuteOfDay) ?? 0;
  const labels: GridScale['labels'] = [];
  let height = 0;
  minutes.forEach((minute, index) => {
    const stepMinutes = minute - (minutes[index - 1] ?? minute);
    const openIntervals = intervals.filter(
      (item) => item.startMinuteOfDay < minute && minute <= item.endMinuteOfDay,
    );
    const minOffsets = openIntervals
      .filter((item) => item.endMinuteOfDay === minute)
      .map((item) => getOffset(item.startMinuteOfDay) + MIN_BLOCK_HEIGHT);
    const stepHeight =
      openIntervals.length > 0
        ? stepMinutes * minuteHeight
        : Math.min(stepMinutes / 2, MAX_BREAK_HEIGHT);
    height = Math.max(height + stepHeight, ...minOffsets);
    offsets.set(minute, height);

    const lastLabel = labels.at(-1);
    const distance = height - getOffset(lastLabel?.minuteOfDay ?? minute);
    const isStart = intervals.some((item) => item.startMinuteOfDay === minute);
    if (isStart && (!lastLabel || distance >= MIN_LABEL_DISTANCE))
      labels.push({ minuteOfDay: minute, distance });
  });
  return { height, getOffset, labels };
}

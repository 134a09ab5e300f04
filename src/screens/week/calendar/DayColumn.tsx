import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type EntryInterval, layOutBlocks, listFreeIntervals } from '../../../charts/weekCalendar';
import { type CalendarDate, MINUTES_PER_DAY } from '../../../domain/time/calendarDate';
import type { DayInterval } from '../../../domain/time/dayInterval';
import { type Moment, toLocalTime } from '../../../domain/time/localTime';
import type { Suggestion } from '../../../domain/timetable/suggestions';
import { useTheme } from '../../../theme/ThemeProvider';
import { getIntervalStyle, POINTS_PER_MINUTE } from './calendarScale';
import { FreeTime } from './FreeTime';
import { EntryBlock, SuggestionBlock } from './RecordBlocks';

/** Each block of overlapping entries needs this much of the window's width for its details. */
const MIN_WINDOW_WIDTH_PER_LANE = 600;

export type CalendarItem = EntryInterval | (DayInterval & { suggestion: Suggestion });

interface DayColumnProps {
  date: CalendarDate;
  items: CalendarItem[];
  axis: DayInterval;
  now: Moment;
}

export function DayColumn({ date, items, axis, now }: DayColumnProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { date: todayDate, minuteOfDay } = toLocalTime(now);
  const hasNowLine =
    date === todayDate && axis.startMinuteOfDay <= minuteOfDay && minuteOfDay < axis.endMinuteOfDay;
  const nowTop = (minuteOfDay - axis.startMinuteOfDay) * POINTS_PER_MINUTE;

  function addTime({ startMinuteOfDay, endMinuteOfDay }: DayInterval): void {
    navigation.navigate('EntryEditor', {
      draft: {
        date,
        startMinuteOfDay,
        endMinuteOfDay: endMinuteOfDay % MINUTES_PER_DAY,
        endDayOffset: endMinuteOfDay === MINUTES_PER_DAY ? 1 : 0,
      },
    });
  }

  const blocks = layOutBlocks(items).map(({ item, laneIndex, laneCount, ...interval }) => {
    const frame = {
      ...getIntervalStyle(interval, axis),
      left: `${(100 * laneIndex) / laneCount}%`,
      width: `${100 / laneCount}%`,
      isNarrow: windowWidth < laneCount * MIN_WINDOW_WIDTH_PER_LANE,
    } as const;
    if ('entry' in item) {
      const { entry } = item;
      return (
        <EntryBlock
          key={entry.id}
          entry={entry}
          date={date}
          nowMs={now.timestampMs}
          frame={frame}
        />
      );
    }
    return (
      <SuggestionBlock
        key={item.startMinuteOfDay}
        suggestion={item.suggestion}
        interval={item}
        frame={frame}
      />
    );
  });

  return (
    <View style={{ height: getIntervalStyle(axis, axis).height }}>
      <FreeTime
        date={date}
        axis={axis}
        freeIntervals={listFreeIntervals(items, axis)}
        onSelect={addTime}
      />
      {blocks}
      {hasNowLine && (
        <View style={[styles.nowLine, { top: nowTop, backgroundColor: colors.negative }]}>
          <View style={[styles.nowDot, { backgroundColor: colors.negative }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  nowDot: { width: 8, height: 8, marginTop: -3, marginLeft: -4, borderRadius: 4 },
});

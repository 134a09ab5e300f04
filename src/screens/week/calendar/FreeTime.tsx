import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { getDragSelection, getPressSelection } from '../../../charts/weekCalendar';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import type { CalendarDate } from '../../../domain/time/calendarDate';
import type { DayInterval } from '../../../domain/time/dayInterval';
import { useMouseDragHandler } from '../../../hooks/useMouseDragHandler';
import { useLocale } from '../../../locales/LocaleProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { BLOCK_RADIUS, getIntervalStyle, POINTS_PER_MINUTE } from './calendarScale';

/** A finger that moves at once scrolls. A browser cancels the drag itself in that case. */
const LONG_PRESS_MS = Platform.OS === 'web' ? 0 : 300;
const ACTIVE_OFFSET: [number, number] | undefined = Platform.OS === 'web' ? [-6, 6] : undefined;

interface FreeTimeProps {
  date: CalendarDate;
  axis: DayInterval;
  freeIntervals: DayInterval[];
  onSelect: (interval: DayInterval) => void;
}

/** The layer under a day's blocks. A press or a drag on it selects the time of a new entry. */
export function FreeTime({ date, axis, freeIntervals, onSelect }: FreeTimeProps) {
  const { t, formatDate, formatTimeRange } = useLocale();
  const { colors } = useTheme();
  const onMouseDrag = useMouseDragHandler();
  const [selection, setSelection] = useState<DayInterval | null>(null);
  const dragStartY = useSharedValue(0);
  const pressYRef = useRef(0);
  const toMinute = (y: number) => axis.startMinuteOfDay + y / POINTS_PER_MINUTE;
  const selectUntil = (y: number) =>
    getDragSelection(freeIntervals, toMinute(dragStartY.get()), toMinute(y));

  const gesture = usePanGesture({
    activeOffsetY: ACTIVE_OFFSET,
    activateAfterLongPress: LONG_PRESS_MS,
    disableReanimated: true,
    onBegin: ({ y }) => dragStartY.set(y),
    onActivate: ({ pointerType }) => {
      if (pointerType === PointerType.MOUSE) onMouseDrag?.();
    },
    onUpdate: ({ y }) => setSelection(selectUntil(y)),
    onDeactivate: ({ y, canceled }) => {
      const interval = selectUntil(y);
      setSelection(null);
      if (interval && !canceled) onSelect(interval);
    },
  });

  function handlePress(free: DayInterval): void {
    onSelect(
      getPressSelection(free, free.startMinuteOfDay + pressYRef.current / POINTS_PER_MINUTE),
    );
    pressYRef.current = 0;
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {freeIntervals.map((free) => (
          <Touchable
            key={free.startMinuteOfDay}
            accessibilityLabel={t('week.calendar.addTime', {
              weekday: formatDate(date, 'weekday'),
              times: formatTimeRange(free.startMinuteOfDay, free.endMinuteOfDay),
            })}
            // A key press has no position, and selects the start.
            onPressIn={({ nativeEvent }) => (pressYRef.current = nativeEvent.locationY ?? 0)}
            onPress={() => handlePress(free)}
            style={[styles.interval, getIntervalStyle(free, axis)]}
          />
        ))}
        {selection && (
          <View
            style={[
              styles.interval,
              styles.selection,
              getIntervalStyle(selection, axis),
              { backgroundColor: colors.accent },
            ]}
          >
            <AppText variant="captionStrong" tone="onSolid" numberOfLines={1} isTabular>
              {formatTimeRange(selection.startMinuteOfDay, selection.endMinuteOfDay)}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  interval: { left: 2, right: 2, minWidth: 0, minHeight: 0, borderRadius: BLOCK_RADIUS },
  selection: { paddingHorizontal: spacing.xs, pointerEvents: 'none' },
});

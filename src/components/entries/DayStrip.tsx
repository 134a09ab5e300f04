import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getStripPercentage, getStripRange } from '../../charts/dayStrip';
import { selectClockSegments } from '../../domain/counting/countedTime';
import type { DayReport } from '../../domain/counting/report';
import { type DayInterval, getIntervalMinutes } from '../../domain/time/dayInterval';
import { toLocalTime } from '../../domain/time/localTime';
import type { Suggestion } from '../../domain/timetable/suggestions';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, tintAlpha } from '../../theme/tokens';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { AppText } from '../ui/AppText';
import { useLayout } from '../ui/useLayout';

const TRACK_ALPHA = 0.07;

function StripAxis({ range }: { range: DayInterval }) {
  const { formatTime, uses24HourClock } = useLocale();
  const { isLargeText } = useLayout();
  const fractions = uses24HourClock && !isLargeText ? [0, 0.25, 0.5, 0.75, 1] : [0, 0.5, 1];
  return (
    <View style={styles.axis}>
      {fractions.map((fraction) => (
        <AppText
          key={fraction}
          variant="caption"
          tone="secondaryText"
          isTabular
          maxFontSizeMultiplier={1.3}
          style={[
            styles.label,
            fraction === 0 && styles.firstLabel,
            fraction === 1 && styles.lastLabel,
          ]}
        >
          {formatTime(range.startMinuteOfDay + fraction * getIntervalMinutes(range))}
        </AppText>
      ))}
    </View>
  );
}

interface DayStripProps {
  day: DayReport;
  suggestions: readonly Suggestion[];
  /** A lower track without an axis, for a list of days. */
  isCompact?: boolean;
}

/**
 * A day by clock time: recorded time is filled, and slots that wait are outlined. It is hidden from
 * screen readers, since the day's lists have the same content.
 */
export function DayStrip({ day, suggestions, isCompact }: DayStripProps) {
  const { colors } = useTheme();
  const getCategory = useCategoryLookup();
  const now = toLocalTime(useNow());
  const segments = selectClockSegments(day.segments);
  const slotIntervals = suggestions.flatMap(({ slot, intervals }) =>
    intervals.map((interval) => ({ ...interval, color: getCategory(slot.categoryId).color })),
  );
  const nowIntervals =
    now.date === day.date
      ? [{ startMinuteOfDay: now.minuteOfDay, endMinuteOfDay: now.minuteOfDay }]
      : [];
  const range = getStripRange([...segments, ...slotIntervals, ...nowIntervals]);

  function getPosition({ startMinuteOfDay, endMinuteOfDay }: DayInterval): ViewStyle {
    const left = getStripPercentage(startMinuteOfDay, range);
    return { left: `${left}%`, width: `${getStripPercentage(endMinuteOfDay, range) - left}%` };
  }

  const trackStyle = {
    height: isCompact ? 16 : 26,
    backgroundColor: withAlpha(colors.text, TRACK_ALPHA),
  };
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.track, trackStyle]}>
        {slotIntervals.map(({ color, ...interval }, index) => (
          <View
            key={index}
            style={[
              styles.block,
              styles.slot,
              getPosition(interval),
              { borderColor: color, backgroundColor: withAlpha(color, tintAlpha.chip) },
            ]}
          />
        ))}
        {segments.map((segment, index) => (
          <View
            key={index}
            style={[
              styles.block,
              getPosition(segment),
              { backgroundColor: getCategory(segment.entry.categoryId).color },
            ]}
          />
        ))}
        {nowIntervals.map((interval) => (
          <View
            key="now"
            style={[styles.nowMark, getPosition(interval), { backgroundColor: colors.text }]}
          />
        ))}
      </View>
      {!isCompact && <StripAxis range={range} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs + 2 },
  track: { borderRadius: 8 },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: 6 },
  slot: { borderWidth: 1, borderStyle: 'dashed' },
  nowMark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    minWidth: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
  axis: { flexDirection: 'row' },
  label: { flex: 2, textAlign: 'center' },
  firstLabel: { flex: 1, textAlign: 'left' },
  lastLabel: { flex: 1, textAlign: 'right' },
});

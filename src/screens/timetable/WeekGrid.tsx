import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { useLayout } from '../../components/ui/useLayout';
import type { TimetableSlot } from '../../domain/records/records';
import { getIntervalMinutes } from '../../domain/time/dayInterval';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, textVariants } from '../../theme/tokens';

const GRID_HEIGHTS = { narrow: 220, wide: 420 };
const MIN_HOUR_COUNT = 4;
const MAX_HOUR_LABEL_COUNT = 8;
const MIN_LABELLED_BLOCK_HEIGHT = 16;
const BLOCK_GAP = 2;
const LABEL_HEIGHT = textVariants.caption.lineHeight;
const LABEL_PROPS = {
  variant: 'caption',
  tone: 'secondaryText',
  maxFontSizeMultiplier: 1,
} as const;

/** Week A takes the left half of a day's column and week B the right half. */
const ROTATION_STYLES = StyleSheet.create({
  every: { left: 0, right: 0 },
  a: { left: 0, width: '48%' },
  b: { right: 0, width: '48%' },
});

export interface WeekGridProps {
  slots: readonly TimetableSlot[];
  weekdays: readonly number[];
}

/** Hidden from screen readers: the lists by weekday are its text equivalent. */
export function WeekGrid({ slots, weekdays }: WeekGridProps) {
  const { formatTime, formatWeekday } = useLocale();
  const { colors } = useTheme();
  const getCategory = useCategoryLookup();
  const height = GRID_HEIGHTS[useLayout().isWide ? 'wide' : 'narrow'];
  const lastHour = Math.ceil(Math.max(...slots.map((slot) => slot.endMinuteOfDay)) / 60);
  const earliestHour = Math.floor(Math.min(...slots.map((slot) => slot.startMinuteOfDay)) / 60);
  const firstHour = Math.min(earliestHour, 24 - MIN_HOUR_COUNT);
  const hourCount = Math.max(lastHour - firstHour, MIN_HOUR_COUNT);
  const hourStep = Math.ceil(hourCount / MAX_HOUR_LABEL_COUNT);
  const hours = Array.from(
    { length: Math.floor(hourCount / hourStep) + 1 },
    (_, index) => firstHour + index * hourStep,
  );
  const minuteHeight = height / (hourCount * 60);
  const hourLabelGap = hourStep * 60 * minuteHeight - LABEL_HEIGHT;

  function renderBlock(slot: TimetableSlot) {
    const { color, icon } = getCategory(slot.categoryId);
    const blockHeight = Math.max(getIntervalMinutes(slot) * minuteHeight - BLOCK_GAP, BLOCK_GAP);
    const top = (slot.startMinuteOfDay - firstHour * 60) * minuteHeight + BLOCK_GAP / 2;
    const content =
      slot.rotation === 'every' ? (
        <Icon name={icon} size={12} color={colors.onSolid} />
      ) : (
        <AppText {...LABEL_PROPS} variant="captionStrong" tone="onSolid">
          {slot.rotation.toUpperCase()}
        </AppText>
      );
    return (
      <View
        key={slot.id}
        style={[
          styles.block,
          ROTATION_STYLES[slot.rotation],
          { top, height: blockHeight, backgroundColor: color },
        ]}
      >
        {blockHeight >= MIN_LABELLED_BLOCK_HEIGHT && content}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.axis}>
        {hours.map((hour, index) => (
          <AppText
            key={hour}
            {...LABEL_PROPS}
            isTabular
            style={index > 0 && { marginTop: hourLabelGap }}
          >
            {formatTime(hour * 60)}
          </AppText>
        ))}
      </View>
      {weekdays.map((weekday) => (
        <View key={weekday} style={styles.column}>
          <AppText {...LABEL_PROPS} variant="captionStrong" isCentered>
            {formatWeekday(weekday, 'weekdayShort')}
          </AppText>
          <View style={[styles.track, { height, backgroundColor: colors.fill }]}>
            {slots.filter((slot) => slot.weekday === weekday).map(renderBlock)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.xs },
  // Centres each hour's label on its position in the columns, which start under their own label.
  axis: { paddingTop: LABEL_HEIGHT / 2 + spacing.xs, paddingRight: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  track: { borderRadius: spacing.sm },
  block: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import type { TimetableSlot } from '../../domain/records/records';
import type { DayInterval } from '../../domain/time/dayInterval';
import type { FreeCell } from '../../domain/timetable/freeCells';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing, textVariants } from '../../theme/tokens';
import { FreeBlock, SlotBlock } from './GridBlocks';
import { createGridScale } from './gridScale';

const BLOCK_GAP = 2;
const LABEL_HEIGHT = textVariants.caption.lineHeight;
const LABEL_PROPS = {
  variant: 'caption',
  tone: 'secondaryText',
  maxFontSizeMultiplier: 1,
} as const;

interface WeekGridProps {
  slots: readonly TimetableSlot[];
  cells: readonly FreeCell[];
  weekdays: readonly number[];
  onSlotPress: (slot: TimetableSlot) => void;
  onCellPress: (cell: FreeCell) => void;
}

export function WeekGrid({ slots, cells, weekdays, onSlotPress, onCellPress }: WeekGridProps) {
  const { formatTime, formatWeekday } = useLocale();
  const [columnWidth, setColumnWidth] = useState(Infinity);
  const { labels, height, getOffset } = createGridScale([...slots, ...cells]);

  function getPosition({ startMinuteOfDay, endMinuteOfDay }: DayInterval) {
    const top = getOffset(startMinuteOfDay);
    return { top: top + BLOCK_GAP / 2, height: getOffset(endMinuteOfDay) - top - BLOCK_GAP };
  }

  function renderBlock(item: TimetableSlot | FreeCell) {
    const props = { slot: item, position: getPosition(item) };
    return 'id' in item ? (
      <SlotBlock
        key={item.id}
        {...props}
        columnWidth={columnWidth}
        onPress={() => onSlotPress(item)}
      />
    ) : (
      <FreeBlock
        key={item.rotation + item.startMinuteOfDay}
        {...props}
        onPress={() => onCellPress(item)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.axis}>
        {labels.map(({ minuteOfDay, distance }, index) => (
          <AppText
            key={minuteOfDay}
            {...LABEL_PROPS}
            isTabular
            style={index > 0 && { marginTop: distance - LABEL_HEIGHT }}
          >
            {formatTime(minuteOfDay)}
          </AppText>
        ))}
      </View>
      {weekdays.map((weekday) => (
        <View key={weekday} style={styles.column}>
          <AppText aria-hidden {...LABEL_PROPS} variant="captionStrong" isCentered>
            {formatWeekday(weekday, 'weekdayShort')}
          </AppText>
          <View
            style={{ height }}
            onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width)}
          >
            {[...slots, ...cells]
              .filter((item) => item.weekday === weekday)
              .sort((left, right) => left.startMinuteOfDay - right.startMinuteOfDay)
              .map(renderBlock)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.xs },
  // Centres each label on its position in the columns, which start under their own label.
  axis: { paddingTop: LABEL_HEIGHT / 2 + spacing.xs },
  column: { flex: 1, gap: spacing.xs },
});

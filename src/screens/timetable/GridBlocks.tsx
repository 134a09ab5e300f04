import { StyleSheet, type ViewStyle } from 'react-native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { joinClassName } from '../../domain/classes/classNames';
import type { SlotFields } from '../../domain/timetable/timetable';
import { useLocale } from '../../locales/LocaleProvider';
import { mixColors, withAlpha } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { textVariants, tintAlpha } from '../../theme/tokens';
import { listClassLines } from './classLabel';

const FREE_BORDER_ALPHA = 0.5;
const LINE_HEIGHT = textVariants.caption.lineHeight;
/** The height that the icon takes with its margins, in lines of text. */
const ICON_LINE_COUNT = 2;
const TEXT_PROPS = {
  variant: 'captionStrong',
  maxFontSizeMultiplier: 1,
} as const;

/** Week A takes the left half of a day's column and week B the right half. */
const ROTATION_STYLES = StyleSheet.create({
  every: { left: 0, right: 0 },
  a: { left: 0, width: '49%' },
  b: { right: 0, width: '49%' },
});

interface BlockProps {
  slot: SlotFields;
  position: Pick<ViewStyle, 'top'> & { height: number };
  onPress: () => void;
}

function useTimeLabel(slot: SlotFields): string {
  const { t, formatTimeRange, formatWeekday } = useLocale();
  const times = formatTimeRange(slot.startMinuteOfDay, slot.endMinuteOfDay);
  const label = `${formatWeekday(slot.weekday, 'weekday')} ${times}`;
  return slot.rotation === 'every'
    ? label
    : `${label}, ${t(`timetable.rotations.${slot.rotation}`)}`;
}

export function SlotBlock({
  slot,
  position,
  columnWidth,
  onPress,
}: BlockProps & { columnWidth: number }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { name, color, icon } = useCategoryLookup()(slot.categoryId);
  const allLines =
    slot.rotation === 'every'
      ? listClassLines(slot.className, columnWidth)
      : [
          slot.rotation.toUpperCase(),
          ...listClassLines(slot.className, columnWidth / 2).slice(0, 1),
        ];
  const lines = allLines.slice(0, Math.floor(position.height / LINE_HEIGHT));
  const hasIcon =
    lines.length === 0 || position.height >= (lines.length + ICON_LINE_COUNT) * LINE_HEIGHT;
  return (
    <Touchable
      accessibilityLabel={t('timetable.grid.edit', {
        time: useTimeLabel(slot),
        name: joinClassName(name, slot),
      })}
      onPress={onPress}
      style={[
        styles.block,
        styles.filled,
        ROTATION_STYLES[slot.rotation],
        position,
        { borderColor: color, backgroundColor: mixColors(colors.surface, color, tintAlpha.block) },
      ]}
    >
      {hasIcon && <Icon name={icon} size={14} color={color} />}
      {lines.map((line, index) => (
        <AppText key={index} {...TEXT_PROPS} numberOfLines={1} style={styles.line}>
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}

export function FreeBlock({ slot, position, onPress }: BlockProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t('timetable.grid.add', { time: useTimeLabel(slot) })}
      onPress={onPress}
      style={[
        styles.block,
        styles.free,
        ROTATION_STYLES[slot.rotation],
        position,
        { borderColor: withAlpha(colors.muted, FREE_BORDER_ALPHA) },
      ]}
    >
      <Icon name="add" size={14} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A short slot is smaller than a touch target. Its row in the weekday's list has the full size.
  block: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    minHeight: 0,
    borderRadius: 6,
    overflow: 'hidden',
  },
  filled: { borderTopWidth: 2 },
  line: { maxWidth: '100%' },
  free: { borderWidth: 1, borderStyle: 'dashed' },
});

import { StyleSheet, View } from 'react-native';
import { ISO_WEEKDAYS } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';

/** Seven targets of 44 pt fit on one line from this window width. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface WeekdayPickerProps {
  accessibilityLabel: string;
  /** ISO weekdays. */
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
  role: 'radio' | 'checkbox';
}

export function WeekdayPicker({ selectedWeekdays, role, ...props }: WeekdayPickerProps) {
  const { colors } = useTheme();
  const { formatWeekday } = useLocale();
  const { windowWidth, isLargeText } = useLayout();
  const isSingleLine = windowWidth >= MIN_SINGLE_LINE_WIDTH && !isLargeText;
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={props.accessibilityLabel}
      style={styles.group}
    >
      {ISO_WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() => props.onPress(weekday)}
            style={[
              styles.day,
              isSingleLine ? styles.seventh : styles.quarter,
              { backgroundColor: isSelected ? colors.accent : colors.surface },
            ]}
          >
            <AppText variant="footnoteStrong" tone={isSelected ? 'onSolid' : 'secondaryText'}>
              {formatWeekday(weekday, 'weekdayShort')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  seventh: { flex: 1 },
  quarter: { width: '24%' },
});

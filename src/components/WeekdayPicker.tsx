import { StyleSheet, View } from 'react-native';
import { ISO_WEEKDAYS } from '../domain/calendarDate';
import { useLocale } from '../locales/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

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
            style={[styles.day, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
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
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    flexGrow: 1,
    maxWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.field,
  },
});

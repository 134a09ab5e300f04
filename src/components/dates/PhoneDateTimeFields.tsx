import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { MS_PER_DAY, MS_PER_MINUTE, toEpochDay } from '../../domain/time/calendarDate';
import { type LocalTime, toLocalTime } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import type { DateFieldProps, TimeFieldProps } from '../../services/dateTimeFields';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useDateFieldText } from './useDateFieldText';

/** The pickers edit a wall-clock time, so neither travel nor a clock change may shift it. */
const PICKER_TIME_ZONE = 'UTC';

/** An arbitrary date for the time picker. */
const TIME_PICKER_DATE = '2024-01-10';

function toPickerValue({ date, minuteOfDay }: LocalTime): Date {
  return new Date(toEpochDay(date) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE);
}

function fromPickerValue(value: Date): LocalTime {
  return toLocalTime({ timestampMs: value.getTime(), offsetMinutes: 0 });
}

interface PickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
}

function IosPicker({ mode, accessibilityLabel, value, onChange }: PickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      display="compact"
      value={value}
      timeZoneName={PICKER_TIME_ZONE}
      accentColor={colors.accent}
      themeVariant={scheme}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

function AndroidPicker({ mode, accessibilityLabel, value, valueText, onChange }: PickerProps) {
  const { colors } = useTheme();
  const { uses24HourClock } = useLocale();

  function openDialog() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, pickedValue) => onChange(pickedValue),
    });
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      onPress={openDialog}
      style={[styles.pill, { backgroundColor: colors.fill }]}
    >
      <AppText variant="calloutStrong" isTabular>
        {valueText}
      </AppText>
    </Touchable>
  );
}

const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

export function PhoneDateField({ accessibilityLabel, value, onChange }: DateFieldProps) {
  const valueText = useDateFieldText(value);
  return (
    <Picker
      mode="date"
      accessibilityLabel={accessibilityLabel}
      value={toPickerValue({ date: value, minuteOfDay: 0 })}
      valueText={valueText}
      onChange={(pickedValue) => onChange(fromPickerValue(pickedValue).date)}
    />
  );
}

export function PhoneTimeField({ accessibilityLabel, value, onChange }: TimeFieldProps) {
  const { formatTime } = useLocale();
  return (
    <Picker
      mode="time"
      accessibilityLabel={accessibilityLabel}
      value={toPickerValue({ date: TIME_PICKER_DATE, minuteOfDay: value })}
      valueText={formatTime(value)}
      onChange={(pickedValue) => onChange(fromPickerValue(pickedValue).minuteOfDay)}
    />
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radius.control },
});

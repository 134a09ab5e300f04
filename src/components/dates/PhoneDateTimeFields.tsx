import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import type { DateFieldProps, TimeFieldProps } from '../../services/dateTimeFields';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useDateFieldText } from './useDateFieldText';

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
      // The picker works in local time. Some zones skip midnight when the clocks change.
      value={parseISO(`${value}T12:00`)}
      valueText={valueText}
      onChange={(date) => onChange(formatISO(date, { representation: 'date' }))}
    />
  );
}

export function PhoneTimeField({ accessibilityLabel, value, onChange }: TimeFieldProps) {
  const { formatTime } = useLocale();
  return (
    <Picker
      mode="time"
      accessibilityLabel={accessibilityLabel}
      // A date without a clock change, so that every minute of the day exists.
      value={new Date(2024, 0, 10, 0, value)}
      valueText={formatTime(value)}
      onChange={(date) => onChange(date.getHours() * 60 + date.getMinutes())}
    />
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radius.control },
});

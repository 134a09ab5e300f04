import { type ChangeEvent, type CSSProperties, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFieldText } from '../../src/components/dates/useDateFieldText';
import { AppText } from '../../src/components/ui/AppText';
import { SUPPORTED_DATES } from '../../src/domain/time/calendarDate';
import { formatMinuteOfDay } from '../../src/domain/time/duration';
import { useLocale } from '../../src/locales/LocaleProvider';
import type { DateFieldProps, TimeFieldProps } from '../../src/services/dateTimeFields';
import { useTheme } from '../../src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme/tokens';
import { useTextStyle } from '../../src/theme/useTextStyle';

interface ValuePillProps {
  type: 'date' | 'time';
  accessibilityLabel: string;
  /** In the input's format: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  valueText: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}

// Transparent, not hidden, so that it takes clicks and keyboard focus.
const UNFOCUSED_INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'text',
};

/** Shows `valueText` in the app's format, and the browser's own input while it has the focus. */
function ValuePill({
  accessibilityLabel,
  value,
  valueText,
  onChange,
  ...inputProps
}: ValuePillProps) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('calloutStrong').style;
  const [isFocused, setIsFocused] = useState(false);
  // Typing passes through invalid values, such as the year 0020. They never reach `onChange`.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  function handleBlur() {
    setIsFocused(false);
    setInvalidValue(null);
  }

  return (
    <View style={[styles.pill, { backgroundColor: colors.fill }]}>
      {!isFocused && (
        <AppText aria-hidden variant="calloutStrong" isTabular style={styles.text}>
          {valueText}
        </AppText>
      )}
      <input
        {...inputProps}
        required
        aria-label={accessibilityLabel}
        aria-invalid={invalidValue !== null}
        value={invalidValue ?? value}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{
          boxSizing: 'border-box',
          minHeight: MIN_TOUCH_SIZE,
          padding: `0 ${spacing.md}px`,
          border: 0,
          borderRadius: radius.control,
          outline: `2px solid ${invalidValue === null ? colors.accent : colors.negative}`,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
          fontFamily,
          fontSize,
          ...(!isFocused && UNFOCUSED_INPUT_STYLE),
        }}
      />
    </View>
  );
}

export function BrowserDateField(props: DateFieldProps) {
  const valueText = useDateFieldText(props.value);
  return (
    <ValuePill
      {...props}
      type="date"
      valueText={valueText}
      min={SUPPORTED_DATES.fromDate}
      max={SUPPORTED_DATES.toDate}
    />
  );
}

export function BrowserTimeField({ accessibilityLabel, value, onChange }: TimeFieldProps) {
  const { formatTime } = useLocale();
  return (
    <ValuePill
      type="time"
      accessibilityLabel={accessibilityLabel}
      value={formatMinuteOfDay(value)}
      valueText={formatTime(value)}
      onChange={(time) => onChange(Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)))}
    />
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: radius.control },
  text: { paddingHorizontal: spacing.md },
});

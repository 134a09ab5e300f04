import { type CSSProperties, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFieldText } from '../../src/components/dates/useDateFieldText';
import { Icon } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import {
  addDays,
  isInRange,
  MINUTES_PER_DAY,
  SUPPORTED_DATES,
} from '../../src/domain/time/calendarDate';
import { useLocale } from '../../src/locales/LocaleProvider';
import type { DateFieldProps, TimeFieldProps } from '../../src/services/dateTimeFields';
import { useTheme } from '../../src/theme/ThemeProvider';
import { formatDateInput, getDateNotation, parseDateInput } from './dateInput';
import { parseTimeInput } from './timeInput';
import { TypedField } from './TypedField';

const TIME_STEP_MINUTES = 5;
const EXAMPLE_DATE = '2026-12-31';
const EXAMPLE_MINUTE_OF_DAY = 14 * 60 + 30;

/** The input only anchors the browser's calendar popup. */
const ANCHOR_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  visibility: 'hidden',
};

function CalendarButton({ accessibilityLabel, value, onChange }: DateFieldProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const anchorRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Touchable
        accessibilityLabel={t('desktopApp.fields.openCalendar', { name: accessibilityLabel })}
        onPress={() => anchorRef.current?.showPicker()}
        style={styles.calendarButton}
      >
        <Icon name="calendarOutline" color={colors.accent} size={18} />
      </Touchable>
      <input
        ref={anchorRef}
        type="date"
        required
        min={SUPPORTED_DATES.fromDate}
        max={SUPPORTED_DATES.toDate}
        value={value}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={ANCHOR_STYLE}
      />
    </>
  );
}

export function BrowserDateField(props: DateFieldProps) {
  const { t } = useLocale();
  const notation = getDateNotation(navigator.language);

  function parseSupportedDate(text: string) {
    const date = parseDateInput(text, notation, props.value);
    return date && isInRange(date, SUPPORTED_DATES) ? date : null;
  }

  return (
    <TypedField
      {...props}
      displayText={useDateFieldText(props.value)}
      errorMessage={t('desktopApp.fields.invalidDate', {
        example: formatDateInput(EXAMPLE_DATE, notation),
      })}
      characterCount={EXAMPLE_DATE.length - 1}
      format={(date) => formatDateInput(date, notation)}
      parse={parseSupportedDate}
      addStep={addDays}
    >
      <CalendarButton {...props} />
    </TypedField>
  );
}

export function BrowserTimeField(props: TimeFieldProps) {
  const { t, formatTime, uses24HourClock } = useLocale();
  const example = formatTime(EXAMPLE_MINUTE_OF_DAY);
  return (
    <TypedField
      {...props}
      displayText={formatTime(props.value)}
      errorMessage={t('desktopApp.fields.invalidTime', { example })}
      characterCount={example.length}
      format={formatTime}
      parse={(text) => parseTimeInput(text, uses24HourClock)}
      addStep={(minuteOfDay, step) =>
        (minuteOfDay + step * TIME_STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY
      }
    />
  );
}

const styles = StyleSheet.create({
  calendarButton: { alignItems: 'center', justifyContent: 'center' },
});

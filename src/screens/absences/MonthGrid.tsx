// This module evaluates react-native-calendars. Load it with `import()` only.
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { CalendarDay } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

function EmptyHeader() {
  return null;
}

/** Renders a `CalendarDay` for each date, inside a `MonthContext`. */
export function MonthGrid({ firstDate }: { firstDate: CalendarDate }) {
  // When its own month changes, the calendar announces that in English. The key avoids it.
  return (
    <Calendar
      key={firstDate}
      current={firstDate}
      firstDay={1}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={styles.calendar}
      customHeader={EmptyHeader}
      dayComponent={CalendarDay}
    />
  );
}

const styles = StyleSheet.create({ calendar: { paddingLeft: 0, paddingRight: 0 } });

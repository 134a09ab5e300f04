import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '../domain/time/calendarDate';

export interface TabNavigation {
  openToday: () => void;
  /** Without `date` it shows this week, and follows the clock into the next. */
  openWeek: (date?: CalendarDate) => void;
}

/** Opens a tab's first screen from anywhere, closing the sheets and screens above it. */
export function useTabNavigation(): TabNavigation {
  const navigation = useNavigation();
  const pop = true;
  return {
    openToday: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'TodayTab', params: { screen: 'Today', pop } },
        { pop },
      ),
    openWeek: (date) =>
      navigation.navigate(
        'Tabs',
        { screen: 'WeekTab', params: { screen: 'Week', params: { date }, pop } },
        { pop },
      ),
  };
}

import { useNavigation } from '@react-navigation/native';
import { isYearComplete } from '../../domain/absences/absence';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../ui/Row';

const ROUTE_NAMES = { publicHoliday: 'PublicHolidays', holiday: 'CalendarImport' } as const;

interface HolidaySetupRowProps {
  type: keyof typeof ROUTE_NAMES;
  /** Selects the school year. */
  date: CalendarDate;
  /** The workdays of this type in that school year. */
  dayCount?: number;
}

export function HolidaySetupRow({ type, date, dayCount = 0 }: HolidaySetupRowProps) {
  const navigation = useNavigation();
  const { t, formatNumber } = useLocale();
  const { getHueColor } = useTheme();
  const isDone = isYearComplete(type, dayCount);
  return (
    <Row
      isEmphasized
      icon={isDone ? 'check' : ABSENCE_STYLES[type].icon}
      iconColor={getHueColor(isDone ? 'green' : ABSENCE_STYLES[type].hue)}
      title={t(`holidays.setup.${type}.title`)}
      subtitle={
        dayCount > 0
          ? t('holidays.setup.enteredDays', { count: dayCount, number: formatNumber(dayCount) })
          : t(`holidays.setup.${type}.hint`)
      }
      onPress={() => navigation.navigate(ROUTE_NAMES[type], { date })}
    />
  );
}

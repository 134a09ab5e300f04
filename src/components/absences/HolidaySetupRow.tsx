import { useNavigation } from '@react-navigation/native';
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
  isDone?: boolean;
}

export function HolidaySetupRow({ type, date, isDone }: HolidaySetupRowProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  return (
    <Row
      isEmphasized
      icon={isDone ? 'check' : ABSENCE_STYLES[type].icon}
      iconColor={getHueColor(isDone ? 'green' : ABSENCE_STYLES[type].hue)}
      title={t(`holidays.setup.${type}.title`)}
      subtitle={t(isDone ? 'holidays.setup.done' : `holidays.setup.${type}.hint`)}
      onPress={() => navigation.navigate(ROUTE_NAMES[type], { date })}
    />
  );
}

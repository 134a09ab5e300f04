import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { overlapsRange } from '../../domain/absences/absence';
import { omitDeleted } from '../../domain/records/records';
import { type CalendarDate, getDayRange } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';

export function DayAbsences({ date }: { date: CalendarDate }) {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t, formatDateRange } = useLocale();
  const absences = useStoreState((state) =>
    omitDeleted(state.absences).filter((item) => overlapsRange(item, getDayRange(date))),
  );
  return (
    <RowGroup>
      {absences.map(({ id, type, startDate, endDate, note }) => (
        <Row
          key={id}
          isEmphasized
          icon={ABSENCE_STYLES[type].icon}
          iconColor={getHueColor(ABSENCE_STYLES[type].hue)}
          title={t(`common.absenceTypes.${type}`)}
          subtitle={formatDateRange({ fromDate: startDate, toDate: endDate })}
          note={note}
          onPress={() => navigation.navigate('AbsenceEditor', { absenceId: id, date })}
        />
      ))}
      <Row
        icon="sun"
        iconColor={getHueColor('amber')}
        title={t('week.addAbsence')}
        onPress={() => navigation.navigate('AbsenceEditor', { date })}
      />
    </RowGroup>
  );
}

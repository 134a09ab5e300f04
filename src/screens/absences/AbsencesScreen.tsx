import { ScrollView, StyleSheet, View } from 'react-native';
import { HolidaySetupRow } from '../../components/absences/HolidaySetupRow';
import { useSchoolYear } from '../../components/dates/useSchoolYear';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import { Section } from '../../components/ui/Section';
import { useLayout } from '../../components/ui/useLayout';
import { findAbsenceOn, listAbsencesIn } from '../../domain/absences/absence';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { AbsenceRow } from './AbsenceRow';
import { MIN_CALENDAR_WIDTH, MonthCalendar } from './MonthCalendar';
import { YearSummary } from './YearSummary';

export function AbsencesScreen({ navigation, route }: ScreenProps<'Absences'>) {
  const { t } = useLocale();
  const { hasColumns } = useLayout();
  const width = hasColumns ? 'columns' : 'single';
  const scrollProps = useScreenScrollProps(width);
  const setDate = (date: CalendarDate) => navigation.setParams({ date });
  const { date, range, moveYear } = useSchoolYear(route.params?.date, setDate);
  const absences = useStoreState((state) => state.absences);
  const yearAbsences = listAbsencesIn(absences, range);
  const columnScrollProps = {
    contentContainerStyle: [scrollProps.contentContainerStyle, styles.columnContent],
  };
  const addAbsence = () => navigation.navigate('AbsenceEditor', { date });

  function openDate(pressedDate: CalendarDate): void {
    const absenceId = findAbsenceOn(absences, pressedDate)?.id;
    navigation.navigate('AbsenceEditor', { absenceId, date: pressedDate });
  }

  const overview = (
    <>
      <YearSummary range={range} onMoveYear={moveYear} />
      <MonthCalendar date={date} onChangeDate={setDate} onPressDate={openDate} />
    </>
  );

  const list = (
    <RowList
      scrollProps={hasColumns ? columnScrollProps : scrollProps}
      items={yearAbsences}
      getKey={({ id }) => id}
      renderRow={(absence) => (
        <AbsenceRow
          absence={absence}
          onPress={() => navigation.navigate('AbsenceEditor', { absenceId: absence.id })}
        />
      )}
      header={
        <>
          {!hasColumns && overview}
          <RowGroup>
            <HolidaySetupRow type="publicHoliday" date={date} />
            <HolidaySetupRow type="holiday" date={date} />
          </RowGroup>
          <Section title={t('absences.periods')}>
            {yearAbsences.length === 0 && (
              <EmptyState
                icon="sun"
                title={t('absences.empty.title')}
                message={t('absences.empty.message')}
              >
                <Button isSmall label={t('absences.empty.action')} onPress={addAbsence} />
              </EmptyState>
            )}
          </Section>
        </>
      }
    />
  );

  return (
    <ScreenFrame
      width={width}
      header={
        <BackHeader
          title={t('absences.title')}
          actions={
            <IconButton icon="add" accessibilityLabel={t('absences.add')} onPress={addAbsence} />
          }
        />
      }
    >
      {hasColumns ? (
        <View style={[scrollProps.contentContainerStyle, styles.columns]}>
          <View style={[styles.column, styles.calendarColumn]}>
            <ScrollView {...columnScrollProps}>{overview}</ScrollView>
          </View>
          <View style={styles.column}>{list}</View>
        </View>
      ) : (
        list
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingTop: 0, paddingBottom: 0 },
  column: { flex: 1 },
  calendarColumn: { minWidth: MIN_CALENDAR_WIDTH },
  columnContent: { paddingHorizontal: 0 },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HolidaySetupRow } from '../../components/HolidaySetupRow';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { RowList } from '../../components/RowList';
import { ScreenFrame, useScreenScrollProps } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { findAbsenceOn, listAbsencesIn } from '../../domain/absence';
import type { CalendarDate } from '../../domain/calendarDate';
import { useAppState } from '../../hooks/useAppState';
import { useLayout } from '../../hooks/useLayout';
import { useSchoolYear } from '../../hooks/useSchoolYear';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { AbsenceRow } from './AbsenceRow';
import { MonthCalendar } from './MonthCalendar';
import { YearSummary } from './YearSummary';

/** Below this width a day of the calendar would be narrower than a touch target in two columns. */
const MIN_COLUMNS_WIDTH = 1000;
const MAX_COLUMNS_WIDTH = 1240;

export function AbsencesScreen({ navigation, route }: ScreenProps<'Absences'>) {
  const { t } = useLocale();
  const { isWide, isLargeText, windowWidth } = useLayout();
  const hasColumns = isWide && !isLargeText && windowWidth >= MIN_COLUMNS_WIDTH;
  const scrollProps = useScreenScrollProps();
  const { date, range, setDate, moveYear } = useSchoolYear(route.params?.date);
  const absences = useAppState((state) => state.absences);
  const yearAbsences = listAbsencesIn(absences, range);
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
      scrollProps={{
        ...scrollProps,
        contentContainerStyle: [scrollProps.contentContainerStyle, hasColumns && styles.trailing],
      }}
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
      width={hasColumns ? 'columns' : 'single'}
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
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScrollView contentContainerStyle={[scrollProps.contentContainerStyle, styles.leading]}>
              {overview}
            </ScrollView>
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
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMNS_WIDTH,
  },
  column: { flex: 1 },
  leading: { paddingRight: spacing.sm },
  trailing: { paddingLeft: spacing.sm },
});

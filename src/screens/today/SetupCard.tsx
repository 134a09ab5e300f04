import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HolidaySetupRow } from '../../components/absences/HolidaySetupRow';
import { useAbsenceDayCounts } from '../../components/absences/useAbsenceDayCounts';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { isYearComplete } from '../../domain/absences/absence';
import { getSchoolYearRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** 1.0.0 stored a dismissal without its date. It applies to the school year of that release. */
const DEFAULT_DISMISSED_DATE = '2027-01-10';

/** Shown in each school year while a step is incomplete, until it is dismissed for that year. */
export function SetupCard() {
  const navigation = useNavigation();
  const store = useAppStore();
  const { t } = useLocale();
  const { colors, getHueColor } = useTheme();
  const todayDate = useTodayDate();
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const schoolYear = getSchoolYearRange(todayDate, schoolYearStart);
  const isDismissed = useStoreState(
    ({ preferences }) =>
      preferences.isSetupCardDismissed &&
      (preferences.setupCardDismissedDate ?? DEFAULT_DISMISSED_DATE) >= schoolYear.fromDate,
  );
  const dayCounts = useAbsenceDayCounts(schoolYear);
  const hasTimetable = useStoreState((state) => state.timetableSlots.some((slot) => !slot.deleted));
  const hasHolidays =
    isYearComplete('publicHoliday', dayCounts.publicHoliday) &&
    isYearComplete('holiday', dayCounts.holiday);
  if (isDismissed || (hasHolidays && hasTimetable)) return null;

  return (
    <Card tint={colors.accent} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {t('holidays.setup.title')}
          </AppText>
          <AppText variant="footnote" tone="secondaryText">
            {t('holidays.setup.message')}
          </AppText>
        </View>
        <IconButton
          isPlain
          icon="close"
          accessibilityLabel={t('holidays.setup.dismiss')}
          onPress={() =>
            savePreferences(store, {
              isSetupCardDismissed: true,
              setupCardDismissedDate: todayDate,
            })
          }
        />
      </View>
      <HolidaySetupRow type="publicHoliday" date={todayDate} dayCount={dayCounts.publicHoliday} />
      <HolidaySetupRow type="holiday" date={todayDate} dayCount={dayCounts.holiday} />
      <Row
        isEmphasized
        icon={hasTimetable ? 'check' : 'calendar'}
        iconColor={getHueColor(hasTimetable ? 'green' : 'blue')}
        title={t('holidays.setup.timetable.title')}
        subtitle={t(hasTimetable ? 'holidays.setup.done' : 'holidays.setup.timetable.hint')}
        onPress={() => navigation.navigate('Timetable')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});

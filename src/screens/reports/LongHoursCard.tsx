import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ReportCard } from '../../components/reports/ReportCard';
import { useReport } from '../../components/reports/useReport';
import { Separator } from '../../components/ui/RowGroup';
import type { Report } from '../../domain/counting/report';
import {
  getContextRange,
  listLongDays,
  listLongWeeks,
  listShortRests,
  LONG_DAY_MINUTES,
  LONG_WEEK_MINUTES,
  MIN_REST_MINUTES,
} from '../../domain/reports/workPatterns';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { useTabNavigation } from '../../navigation/useTabNavigation';
import { spacing } from '../../theme/tokens';
import { PeriodList } from './PeriodList';

export function LongHoursCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { openWeek } = useTabNavigation();
  const { t, formatDate, formatDateRange } = useLocale();
  const contextReport = useReport(getContextRange(report.range));
  const openDay = ({ fromDate }: DateRange) => navigation.navigate('DayDetail', { date: fromDate });
  return (
    <ReportCard title={t('reports.longHours.title')} footnote={t('reports.longHours.footnote')}>
      <View style={styles.lists}>
        <PeriodList
          title={t('reports.longHours.days', { hours: LONG_DAY_MINUTES / 60 })}
          periods={listLongDays(report)}
          formatPeriod={({ fromDate }) => formatDate(fromDate, 'shortWithYear')}
          onOpen={openDay}
        />
        <Separator />
        <PeriodList
          title={t('reports.longHours.weeks', { hours: LONG_WEEK_MINUTES / 60 })}
          periods={listLongWeeks(contextReport, report.range)}
          formatPeriod={formatDateRange}
          onOpen={({ fromDate }) => openWeek(fromDate)}
        />
        <Separator />
        <PeriodList
          title={t('reports.longHours.rests', { hours: MIN_REST_MINUTES / 60 })}
          periods={listShortRests(contextReport, report.range)}
          formatPeriod={formatDateRange}
          onOpen={openDay}
        />
      </View>
    </ReportCard>
  );
}

// The rows have their own padding.
const styles = StyleSheet.create({
  lists: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});

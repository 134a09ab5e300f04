import { useDeferredValue } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RangePicker } from '../../components/dates/RangePicker';
import { useRangeSelection } from '../../components/dates/useRangeSelection';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useReport } from '../../components/reports/useReport';
import { IconButton } from '../../components/ui/IconButton';
import { PendingContent } from '../../components/ui/PendingContent';
import { SectionTitle } from '../../components/ui/Section';
import type { ReportPeriod } from '../../domain/reports/reportRange';
import { useTodayDate } from '../../hooks/useClock';
import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { usePageParams } from '../../navigation/usePageParams';
import { spacing } from '../../theme/tokens';
import { ReportCards } from './ReportCards';
import { ReportSummary } from './ReportSummary';
import { WeekTableHeader, WeekTableRow } from './WeekTable';

const DEFAULT_PERIOD: ReportPeriod = { mode: 'month' };
const TABLE_HEADER = 'tableHeader' as const;
/** `ListHeaderComponent` has the index 0. */
const STICKY_INDICES = [1];

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t, formatDateRange } = useLocale();
  const scrollProps = useScreenScrollProps('columns');
  const [params, setParams] = usePageParams<'Reports'>();
  const selection = useRangeSelection(params?.period ?? DEFAULT_PERIOD, (period) =>
    setParams({ period }),
  );
  const { range } = selection;
  const todayDate = useTodayDate();
  // The header and the picker respond first.
  const fromDate = useDeferredValue(range.fromDate);
  const toDate = useDeferredValue(range.toDate);
  const report = useReport({ fromDate, toDate });
  const showsContent = useIsAfterFirstRender();

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title={t('common.tabs.reports')}
        eyebrow={formatDateRange(range)}
        actions={
          <>
            <IconButton
              icon="search"
              accessibilityLabel={t('entryList.open')}
              onPress={() => navigation.navigate('EntryList', { reportRange: range })}
            />
            <IconButton
              icon="share"
              accessibilityLabel={t('reports.export')}
              onPress={() => navigation.navigate('Export', { range })}
            />
          </>
        }
      />
      <RangePicker selection={selection} hasColumns />
      {showsContent && (
        <PendingContent isPending={fromDate !== range.fromDate || toDate !== range.toDate}>
          <ReportSummary report={report} />
          <ReportCards report={report} />
        </PendingContent>
      )}
      {showsContent && <SectionTitle title={t('reports.table.title')} />}
    </View>
  );

  return (
    <ScreenFrame width="columns">
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.table]}
        ListHeaderComponent={header}
        data={showsContent ? [TABLE_HEADER, ...report.weeks] : []}
        stickyHeaderIndices={STICKY_INDICES}
        keyExtractor={(item) => (item === TABLE_HEADER ? item : item.range.fromDate)}
        renderItem={({ item }) =>
          item === TABLE_HEADER ? (
            <WeekTableHeader />
          ) : (
            <WeekTableRow todayDate={todayDate} week={item} isLast={item === report.weeks.at(-1)} />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  table: { gap: 0 },
});

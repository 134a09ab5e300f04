import { useMemo } from 'react';
import { View } from 'react-native';
import { useBudgetCategories } from '../../components/budgets/useBudgets';
import { BarChartCard } from '../../components/reports/BarChartCard';
import { CategoryShareRow } from '../../components/reports/CategoryShareRow';
import { ReportCard } from '../../components/reports/ReportCard';
import { type BudgetStatus, listBudgetWeeks } from '../../domain/budgets/budgetStatus';
import { addPercentages } from '../../domain/reports/percentages';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';

export function BudgetWeeksCard({ status }: { status: BudgetStatus }) {
  const { t, formatSpokenDuration } = useLocale();
  const { color } = useBudgetCategories(status.budget);
  const periods = useMemo(
    () =>
      listBudgetWeeks(status).map(({ range, usedMinutes, upcomingMinutes }) => ({
        range,
        actualMinutes: usedMinutes,
        plannedMinutes: upcomingMinutes === 0 ? 0 : usedMinutes + upcomingMinutes,
      })),
    [status],
  );
  return (
    <BarChartCard
      title={t('reports.chart.title')}
      description={t('budgets.page.chartDescription', {
        used: formatSpokenDuration(status.usedMinutes),
        forecast: formatSpokenDuration(status.forecastMinutes),
      })}
      periods={periods}
      color={color}
      actualLabel={t('budgets.used')}
      plannedLabel={t('budgets.forecast')}
      footnote={
        status.forecastMinutes > status.usedMinutes ? t('budgets.page.forecastHint') : undefined
      }
      formatValues={({ actualMinutes, plannedMinutes }, format) =>
        t(plannedMinutes === 0 ? 'budgets.page.weekValues' : 'budgets.page.weekForecastValues', {
          used: format(actualMinutes),
          forecast: format(plannedMinutes),
        })
      }
    />
  );
}

export function BudgetCategoriesCard({
  status,
  range,
}: {
  status: BudgetStatus;
  range: DateRange;
}) {
  const { t } = useLocale();
  const shares = addPercentages(
    status.categories.map(({ categoryId, usedMinutes }) => ({
      categoryId,
      recordedMinutes: usedMinutes,
    })),
  );
  return (
    <ReportCard title={t('reports.categories.title')}>
      <View>
        {shares.map((share) => (
          <CategoryShareRow key={share.categoryId} share={share} range={range} />
        ))}
      </View>
    </ReportCard>
  );
}

import { useMemo } from 'react';
import { hasDailyBars, listChartPeriods } from '../../charts/barChart';
import { BarChartCard } from '../../components/reports/BarChartCard';
import type { Report } from '../../domain/counting/report';
import { useLocale } from '../../locales/LocaleProvider';

export function WeeklyHoursCard({ report }: { report: Report }) {
  const { t, formatSpokenDuration } = useLocale();
  const periods = useMemo(() => listChartPeriods(report), [report]);
  const isDaily = hasDailyBars(report);
  return (
    <BarChartCard
      title={t(isDaily ? 'reports.chart.dailyTitle' : 'reports.chart.title')}
      description={t(isDaily ? 'reports.chart.dailyDescription' : 'reports.chart.description', {
        actual: formatSpokenDuration(report.actualMinutes),
        planned: formatSpokenDuration(report.plannedMinutes),
      })}
      periods={periods}
      actualLabel={t('reports.chart.actual')}
      plannedLabel={t('common.planned')}
      formatValues={({ actualMinutes, plannedMinutes }, format) =>
        plannedMinutes === 0
          ? format(actualMinutes)
          : t('reports.chart.values', {
              actual: format(actualMinutes),
              planned: format(plannedMinutes),
            })
      }
    />
  );
}

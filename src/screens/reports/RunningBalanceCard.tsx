import { useMemo } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { buildBalanceChart, listRunningBalances } from '../../charts/balanceChart';
import { ChartCanvas } from '../../components/reports/ChartCanvas';
import { ReportCard } from '../../components/reports/ReportCard';
import { useChartSize } from '../../components/reports/useChartSize';
import { DurationText, getBalanceTone } from '../../components/ui/DurationText';
import type { Report } from '../../domain/counting/report';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { tintAlpha } from '../../theme/tokens';

const END_POINT_RADIUS = 4;

export function RunningBalanceCard({ report }: { report: Report }) {
  const { colors } = useTheme();
  const { t, formatSpokenBalance } = useLocale();
  const todayDate = useTodayDate();
  const { size, viewProps } = useChartSize();
  const balances = useMemo(() => listRunningBalances(report, todayDate), [report, todayDate]);
  const chart = useMemo(
    () => buildBalanceChart(report, balances, { ...size, width: size.width - END_POINT_RADIUS }),
    [report, balances, size],
  );
  const { balanceToDateMinutes } = report;

  return (
    <ReportCard
      title={t('reports.runningBalance.title')}
      accessory={
        <DurationText
          variant="headline"
          isBalance
          minutes={balanceToDateMinutes}
          tone={getBalanceTone(balanceToDateMinutes, report.isInProgress)}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('reports.runningBalance.description', {
          lowest: formatSpokenBalance(Math.min(...balances)),
          highest: formatSpokenBalance(Math.max(...balances)),
          last: formatSpokenBalance(balanceToDateMinutes),
        })}
        {...viewProps}
      >
        <ChartCanvas frame={chart} size={size}>
          <Path d={chart.areaPath} fill={colors.accent} fillOpacity={tintAlpha.chip} />
          <Path
            d={chart.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            cx={chart.endPoint.x}
            cy={chart.endPoint.y}
            r={END_POINT_RADIUS}
            fill={colors.accent}
          />
        </ChartCanvas>
      </View>
    </ReportCard>
  );
}

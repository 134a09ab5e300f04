import { StyleSheet, View } from 'react-native';
import { ReportCard } from '../../components/reports/ReportCard';
import { ShareRow } from '../../components/reports/ShareRow';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { Report } from '../../domain/counting/report';
import type { Place } from '../../domain/records/records';
import { addPercentages } from '../../domain/reports/percentages';
import {
  EVENING_START_MINUTE,
  type OffHours,
  sumOffHours,
} from '../../domain/reports/workPatterns';
import { useLocale } from '../../locales/LocaleProvider';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const PLACE_ICONS: Record<Place, IconName> = { school: 'school', home: 'home', other: 'globe' };

const OFF_HOURS_ROWS: { key: keyof OffHours; icon: IconName }[] = [
  { key: 'eveningMinutes', icon: 'moon' },
  { key: 'weekendMinutes', icon: 'calendar' },
  { key: 'holidayMinutes', icon: 'sun' },
];

interface ShareBarProps {
  icon: IconName;
  label: string;
  minutes: number;
  percentage: number;
}

function ShareBar({ icon, ...rowProps }: ShareBarProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.share}>
      <ShareRow marker={<Icon name={icon} color={colors.accent} size={16} />} {...rowProps} />
      <ProgressBar value={rowProps.percentage} maximum={100} height={6} />
    </View>
  );
}

/** Omits the shares of 0 minutes. */
function ShareBars({ shares }: { shares: ShareBarProps[] }) {
  const { t } = useLocale();
  const usedShares = shares.filter(({ minutes }) => minutes > 0);
  if (usedShares.length === 0) {
    return (
      <AppText variant="callout" tone="secondaryText">
        {t('reports.noHours')}
      </AppText>
    );
  }
  return usedShares.map((share) => <ShareBar key={share.label} {...share} />);
}

export function PlaceCard({ report }: { report: Report }) {
  const { t } = useLocale();
  const shares = addPercentages(report.places).map(({ place, recordedMinutes, percentage }) => ({
    icon: PLACE_ICONS[place],
    label: t(`common.places.${place}`),
    minutes: recordedMinutes,
    percentage,
  }));
  return (
    <ReportCard title={t('reports.byPlace')}>
      <ShareBars shares={shares} />
    </ReportCard>
  );
}

export function OffHoursCard({ report }: { report: Report }) {
  const { t, formatTime } = useLocale();
  const offHours = sumOffHours(report);
  const shares = OFF_HOURS_ROWS.map(({ key, icon }) => ({
    icon,
    label: t(`reports.offHours.${key}`, { time: formatTime(EVENING_START_MINUTE) }),
    minutes: offHours[key],
    percentage: Math.round((offHours[key] * 100) / Math.max(report.recordedMinutes, 1)),
  }));
  const footnote = shares.some(({ minutes }) => minutes > 0)
    ? t('reports.offHours.footnote')
    : undefined;
  return (
    <ReportCard title={t('reports.offHours.title')} footnote={footnote}>
      <ShareBars shares={shares} />
    </ReportCard>
  );
}

const styles = StyleSheet.create({ share: { gap: spacing.sm, paddingBottom: spacing.xs } });

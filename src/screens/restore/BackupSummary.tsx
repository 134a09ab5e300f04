import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

interface BackupSummaryProps {
  createdAt: number;
  hasEffect: boolean;
}

export function BackupSummary({ createdAt, hasEffect }: BackupSummaryProps) {
  const { colors } = useTheme();
  const { t, formatDate, formatTime } = useLocale();
  const { date, minuteOfDay } = toLocalTime(toMoment(createdAt, deviceTimeZone));
  return (
    <Card tint={colors.accent}>
      <AppText role="heading" variant="subtitle">
        {t('backup.createdOn', {
          date: `${formatDate(date, 'medium')}, ${formatTime(minuteOfDay)}`,
        })}
      </AppText>
      <AppText variant="callout" tone="secondaryText">
        {t(hasEffect ? 'backup.mergeHint' : 'backup.upToDate')}
      </AppText>
    </Card>
  );
}

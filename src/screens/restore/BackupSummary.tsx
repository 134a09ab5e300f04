import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { RESTORE_EFFECTS, type RestoreEffect } from '../../domain/backups/restorePlan';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const EFFECT_STYLES = {
  added: { icon: 'add', tone: 'positive' },
  updated: { icon: 'refresh', tone: 'accent' },
  deleted: { icon: 'trash', tone: 'negative' },
} as const;

interface BackupSummaryProps {
  createdAt: number;
  effectCounts: Record<RestoreEffect, number>;
}

export function BackupSummary({ createdAt, effectCounts }: BackupSummaryProps) {
  const { colors } = useTheme();
  const { t, formatDate, formatTime, languageTag } = useLocale();
  const { date, minuteOfDay } = toLocalTime(toMoment(createdAt, deviceTimeZone));
  const effects = RESTORE_EFFECTS.filter((effect) => effectCounts[effect] > 0);
  return (
    <Card tint={colors.accent}>
      <AppText role="heading" variant="subtitle">
        {t('backup.createdOn', {
          date: `${formatDate(date, 'medium')}, ${formatTime(minuteOfDay)}`,
        })}
      </AppText>
      {effects.length > 0 && (
        <ChipGroup>
          {effects.map((effect) => (
            <Badge
              key={effect}
              icon={EFFECT_STYLES[effect].icon}
              color={colors[EFFECT_STYLES[effect].tone]}
              label={t(`backup.effects.${effect}`, {
                number: effectCounts[effect].toLocaleString(languageTag),
              })}
            />
          ))}
        </ChipGroup>
      )}
      <AppText variant="callout" tone="secondaryText">
        {t(effects.length > 0 ? 'backup.mergeHint' : 'backup.upToDate')}
      </AppText>
    </Card>
  );
}

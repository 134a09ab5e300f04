import { formatBalance } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { Badge } from '../ui/Badge';

/** The balance "so far" of a period that is still running, which is never shown in red. */
export function BalanceToDateBadge({ minutes }: { minutes: number }) {
  const { colors } = useTheme();
  const { t, formatSpokenBalance } = useLocale();
  return (
    <Badge
      label={t('common.soFar', { balance: formatBalance(minutes) })}
      accessibilityLabel={t('common.soFar', { balance: formatSpokenBalance(minutes) })}
      color={minutes > 0 ? colors.positive : colors.secondaryText}
    />
  );
}

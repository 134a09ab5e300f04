import type { DayPlan } from '../../domain/counting/plannedTime';
import type { AbsenceType } from '../../domain/records/records';
import { formatDuration } from '../../domain/time/duration';
import type { Translate } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Badge } from '../ui/Badge';

/** Returns one label for each absence type that applies on the date. */
export function describeAbsences(
  { absenceHalves, creditedMinutes }: DayPlan,
  t: Translate,
  formatMinutes = formatDuration,
): { type: AbsenceType; label: string }[] {
  const isFullDay = absenceHalves[0] === absenceHalves[1];
  return [...new Set(absenceHalves)].map((type) => {
    const name = t(`common.absenceTypes.${type}`);
    if (type === 'sick' && creditedMinutes > 0) {
      const duration = formatMinutes(creditedMinutes);
      return { type, label: t('common.creditedAbsence', { type: name, duration }) };
    }
    return { type, label: isFullDay ? name : t('common.halfDayOf', { type: name }) };
  });
}

export function AbsenceBadges({ plan }: { plan: DayPlan }) {
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  return describeAbsences(plan, t).map(({ type, label }) => {
    const { icon, hue } = ABSENCE_STYLES[type];
    return <Badge key={type} label={label} icon={icon} color={getHueColor(hue)} />;
  });
}

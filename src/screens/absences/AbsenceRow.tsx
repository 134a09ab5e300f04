import { Row } from '../../components/ui/Row';
import type { Absence } from '../../domain/records/records';
import { formatAbsenceDates, formatAbsenceType } from '../../locales/absenceLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_NAME_LENGTH = 60;

/** The note of an imported or public holiday is its name. */
function isNamedHoliday({ type, note }: Absence): boolean {
  const isHoliday = type === 'holiday' || type === 'publicHoliday';
  return isHoliday && note !== '' && note.length <= MAX_NAME_LENGTH;
}

export function AbsenceRow({ absence, onPress }: { absence: Absence; onPress: () => void }) {
  const locale = useLocale();
  const { getHueColor } = useTheme();
  const { icon, hue } = ABSENCE_STYLES[absence.type];
  const typeLabel = formatAbsenceType(absence, locale);
  const dates = formatAbsenceDates(absence, locale);
  const texts = isNamedHoliday(absence)
    ? { title: absence.note, subtitle: `${dates} · ${typeLabel}` }
    : { title: typeLabel, subtitle: dates, note: absence.note };
  return (
    <Row
      isEmphasized
      icon={icon}
      iconColor={getHueColor(hue)}
      {...texts}
      accessibilityLabel={[typeLabel, dates, absence.note].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

import { Row } from '../../components/Row';
import type { Absence } from '../../domain/records';
import { formatAbsenceDates, formatAbsenceType } from '../../locales/absenceLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';

export function AbsenceRow({ absence, onPress }: { absence: Absence; onPress: () => void }) {
  const locale = useLocale();
  const { getHueColor } = useTheme();
  const { icon, hue } = ABSENCE_STYLES[absence.type];
  const title = formatAbsenceType(absence, locale);
  const dates = formatAbsenceDates(absence, locale);
  return (
    <Row
      isEmphasized
      icon={icon}
      iconColor={getHueColor(hue)}
      title={title}
      subtitle={dates}
      note={absence.note}
      accessibilityLabel={[title, dates, absence.note].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

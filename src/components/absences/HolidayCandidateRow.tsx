import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findReplacedAbsence,
  type HolidayCandidate,
} from '../../domain/absences/holidayCandidates';
import { formatAbsenceDates, formatAbsenceType } from '../../locales/absenceLabels';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { useLayout } from '../ui/useLayout';

interface HolidayCandidateRowProps {
  candidate: HolidayCandidate;
  showsType?: boolean;
  error?: string;
  onToggle: () => void;
  /** A button at the trailing edge. It moves under the row when text is large. */
  children?: ReactNode;
}

/** Names what an update changes: the first day, the last day or both, and the type. */
function describeUpdate(candidate: HolidayCandidate, locale: Locale): string[] {
  const stored = findReplacedAbsence(candidate);
  if (!stored) return [];
  const { draft } = candidate;
  const { t, formatDate } = locale;
  const changes: string[] = [];
  const changedFields = (['startDate', 'endDate'] as const).filter(
    (field) => stored[field] !== draft[field],
  );
  const [field] = changedFields;
  if (changedFields.length === 2) {
    changes.push(t('holidays.update.dates', { previous: formatAbsenceDates(stored, locale) }));
  } else if (field) {
    const previous = formatDate(stored[field], 'dayMonth');
    const next = formatDate(draft[field], 'dayMonth');
    changes.push(t(`holidays.update.${field}`, { previous, next }));
  }
  if (stored.type !== draft.type) {
    const previous = formatAbsenceType(stored, locale);
    changes.push(t('holidays.update.type', { previous, next: formatAbsenceType(draft, locale) }));
  }
  return changes;
}

export function HolidayCandidateRow({ candidate, ...props }: HolidayCandidateRowProps) {
  const locale = useLocale();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { draft, isSelected, isAdded, times } = candidate;
  const title = draft.note || formatAbsenceType(draft, locale);
  const details = [formatAbsenceDates(draft, locale)];
  if (times) details.push(locale.formatTimeRange(times.startMinuteOfDay, times.endMinuteOfDay));
  if (isAdded) details.push(locale.t('holidays.alreadyAdded'));
  else if (props.showsType) details.push(formatAbsenceType(draft, locale));
  else if (draft.halfDay) details.push(locale.t('absences.halfDay'));
  const subtitle = details.join(' · ');
  const updates = describeUpdate(candidate, locale);

  return (
    <>
      <View style={!isLargeText && styles.line}>
        <View style={!isLargeText && styles.row}>
          {isAdded ? (
            <Row title={title} subtitle={subtitle} trailingIcon="check" />
          ) : (
            <Row
              role="checkbox"
              aria-checked={isSelected}
              isEmphasized
              title={title}
              subtitle={subtitle}
              accessibilityLabel={[title, subtitle, ...updates].join(', ')}
              error={props.error}
              trailingIcon={isSelected ? 'checkCircle' : 'circle'}
              onPress={props.onToggle}
            />
          )}
        </View>
        {props.children && <View style={styles.button}>{props.children}</View>}
      </View>
      {updates.length > 0 && (
        <View style={styles.updates}>
          {updates.map((label) => (
            <Badge key={label} label={label} color={colors.accent} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  updates: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  button: { alignItems: 'flex-end', paddingRight: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HolidayCandidate } from '../../domain/absences/holidayCandidates';
import { formatAbsenceDates, formatAbsenceType } from '../../locales/absenceLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { useLayout } from '../ui/useLayout';

interface HolidayCandidateRowProps {
  candidate: HolidayCandidate;
  isAdded: boolean;
  showsType?: boolean;
  error?: string;
  onToggle: () => void;
  /** A button at the trailing edge. It moves under the row when text is large. */
  children?: ReactNode;
}

export function HolidayCandidateRow({ candidate, isAdded, ...props }: HolidayCandidateRowProps) {
  const locale = useLocale();
  const { isLargeText } = useLayout();
  const { draft, isSelected } = candidate;
  const title = draft.note || formatAbsenceType(draft, locale);
  const details = [formatAbsenceDates(draft, locale)];
  if (isAdded) details.push(locale.t('holidays.alreadyAdded'));
  else if (props.showsType) details.push(formatAbsenceType(draft, locale));
  else if (draft.halfDay) details.push(locale.t('absences.halfDay'));
  const subtitle = details.join(' · ');

  return (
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
            error={props.error}
            trailingIcon={isSelected ? 'checkCircle' : 'circle'}
            onPress={props.onToggle}
          />
        )}
      </View>
      {props.children && <View style={styles.button}>{props.children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  button: { alignItems: 'flex-end', paddingRight: spacing.xs },
});

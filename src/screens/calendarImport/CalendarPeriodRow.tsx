import { StyleSheet, View } from 'react-native';
import {
  AbsenceTypePicker,
  PERIOD_ERROR_KEYS,
  PeriodRows,
} from '../../components/absences/AbsenceFields';
import { HolidayCandidateRow } from '../../components/absences/HolidayCandidateRow';
import type { CandidateEdit } from '../../components/absences/useHolidayPreview';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { toDateRange } from '../../domain/absences/absence';
import type { HolidayCandidate } from '../../domain/absences/holidayCandidates';
import { findRangeError } from '../../domain/reports/reportRange';
import { formatAbsenceDates } from '../../locales/absenceLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

interface CalendarPeriodRowProps {
  candidate: HolidayCandidate;
  showsType: boolean;
  isExpanded: boolean;
  onExpand: (isExpanded: boolean) => void;
  onToggle: () => void;
  onEdit: (edit: CandidateEdit) => void;
}

export function CalendarPeriodRow({ candidate, isExpanded, ...props }: CalendarPeriodRowProps) {
  const locale = useLocale();
  const { colors } = useTheme();
  const { t } = locale;
  const { draft, isAdded, isSelected, outdatedAbsence } = candidate;
  const name = draft.note || formatAbsenceDates(draft, locale);
  const rangeError = isSelected && !isExpanded && findRangeError(toDateRange(draft));
  return (
    <>
      <HolidayCandidateRow
        candidate={candidate}
        showsType={props.showsType}
        error={rangeError ? t(PERIOD_ERROR_KEYS[rangeError]) : undefined}
        onToggle={props.onToggle}
      >
        {!isAdded && (
          <IconButton
            isPlain
            icon={isExpanded ? 'down' : 'edit'}
            accessibilityLabel={t(`holidays.import.${isExpanded ? 'closeEditor' : 'edit'}`, {
              name,
            })}
            onPress={() => props.onExpand(!isExpanded)}
          />
        )}
      </HolidayCandidateRow>
      {isExpanded && !isAdded && (
        <View style={[styles.editor, { backgroundColor: colors.background }]}>
          <AbsenceTypePicker type={draft.type} onChange={(type) => props.onEdit({ type })} />
          <RowGroup>
            <PeriodRows period={draft} isSaved={false} onChange={props.onEdit} />
            {outdatedAbsence && (
              <SwitchRow
                title={t('holidays.update.keepStored')}
                subtitle={formatAbsenceDates(outdatedAbsence, locale)}
                value={candidate.keepsOutdated ?? false}
                onChange={(keepsOutdated) => props.onEdit({ keepsOutdated })}
              />
            )}
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: spacing.sm,
    margin: spacing.xs,
    marginTop: 0,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
  },
});

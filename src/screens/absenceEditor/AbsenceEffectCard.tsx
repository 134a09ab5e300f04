import { useMemo } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Stat, StatRow } from '../../components/ui/Stat';
import { type AbsenceEffect, getAbsenceEffect, toDateRange } from '../../domain/absences/absence';
import type { Absence } from '../../domain/records/records';
import { formatDuration } from '../../domain/time/duration';
import { useNow } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectReportInput } from '../../store/selectors';
import { ABSENCE_STYLES } from '../../theme/absenceStyles';
import { useTheme } from '../../theme/ThemeProvider';

function useAbsenceEffect(absence: Absence, savedRecords: readonly Absence[]): AbsenceEffect {
  const state = useStoreState((storeState) => storeState);
  const now = useNow();
  const { fromDate, toDate } = toDateRange(absence);
  // The notes are omitted, so that typing one builds no reports.
  const recordsJson = JSON.stringify(savedRecords.map((record) => ({ ...record, note: '' })));
  return useMemo(() => {
    const records: Absence[] = JSON.parse(recordsJson);
    return getAbsenceEffect(selectReportInput(state, { fromDate, toDate }, now), records);
  }, [state, now, fromDate, toDate, recordsJson]);
}

function getExplanationKey(effect: AbsenceEffect) {
  if (effect.addedCreditMinutes > 0) return 'credited';
  if (effect.plannedMinutes < effect.previousPlannedMinutes) return 'excused';
  if (effect.workdayCount > 0) return 'covered';
  return effect.hasUntrackedDates ? 'untracked' : 'noWorkdays';
}

interface AbsenceEffectCardProps {
  absence: Absence;
  /** Empty if saving changes nothing. */
  savedRecords: readonly Absence[];
  onUseHalfDay: () => void;
}

export function AbsenceEffectCard({ absence, savedRecords, ...props }: AbsenceEffectCardProps) {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const effect = useAbsenceEffect(absence, savedRecords);
  if (savedRecords.length === 0) return null;
  const [dayWithEntries] = effect.daysWithEntries;
  const explanationKey = getExplanationKey(effect);
  const isSingleDate = absence.startDate === absence.endDate;
  return (
    <>
      {dayWithEntries && isSingleDate && !absence.halfDay && explanationKey !== 'covered' && (
        <Notice
          kind="info"
          message={t('absences.suggestHalfDay', {
            duration: formatDuration(dayWithEntries.recordedMinutes),
          })}
          actions={[{ label: t('absences.useHalfDay'), onPress: props.onUseHalfDay }]}
        />
      )}
      <Card tint={getHueColor(ABSENCE_STYLES[absence.type].hue)}>
        <AppText variant="calloutStrong">
          {t(`absences.effect.${explanationKey}`, { count: effect.workdayCount })}
        </AppText>
        {effect.workdayCount > 0 && (
          <StatRow>
            <Stat label={t('absences.plannedBefore')} minutes={effect.previousPlannedMinutes} />
            <Stat label={t('absences.plannedAfter')} minutes={effect.plannedMinutes} />
            {effect.addedCreditMinutes !== 0 && (
              <Stat label={t('common.credited')} minutes={effect.addedCreditMinutes} isBalance />
            )}
          </StatRow>
        )}
        {dayWithEntries && !isSingleDate && (
          <AppText variant="footnote" tone="secondaryText">
            {t('absences.hasEntries', { count: effect.daysWithEntries.length })}
          </AppText>
        )}
      </Card>
    </>
  );
}

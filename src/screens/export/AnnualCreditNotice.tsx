import { useMemo } from 'react';
import { useAnnualTerms } from '../../components/reports/useAnnualAccount';
import { Notice } from '../../components/ui/Notice';
import { getMaskedTargetIncreaseMinutes } from '../../domain/absences/absenceMasking';
import type { DateRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';

/** Says by how much hiding absence types raises the annual target. `range` is a school year. */
export function AnnualCreditNotice({ range }: { range: DateRange }) {
  const { t } = useLocale();
  const absences = useStoreState((state) => state.absences);
  const workSchedules = useStoreState((state) => state.workSchedules);
  const settings = useAnnualTerms();
  const increaseMinutes = useMemo(
    () => getMaskedTargetIncreaseMinutes({ absences, workSchedules, range }, settings),
    [absences, workSchedules, range, settings],
  );
  if (increaseMinutes === 0) return null;
  const duration = formatDuration(increaseMinutes);
  return <Notice kind="warning" message={t('exports.options.annualCredit', { duration })} />;
}

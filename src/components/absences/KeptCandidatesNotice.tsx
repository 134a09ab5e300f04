import { toDateRange } from '../../domain/absences/absence';
import type { HolidayCandidate } from '../../domain/absences/holidayCandidates';
import { findRangeError } from '../../domain/reports/reportRange';
import { useLocale } from '../../locales/LocaleProvider';
import { Notice } from '../ui/Notice';

/** Explains why the header's action counts more periods than the list shows, or is disabled. */
export function KeptCandidatesNotice({ candidates }: { candidates: readonly HolidayCandidate[] }) {
  const { t } = useLocale();
  if (candidates.length === 0) return null;
  const invalidCandidate = candidates.find(({ draft }) => findRangeError(toDateRange(draft)));
  return invalidCandidate ? (
    <Notice
      kind="error"
      message={t('holidays.keptInvalid', { name: invalidCandidate.draft.note })}
    />
  ) : (
    <Notice kind="info" message={t('holidays.kept', { count: candidates.length })} />
  );
}

import { toAbsence, toDateRange } from '../../domain/absences/absence';
import { findReplacedAbsence, listCandidatesToSave } from '../../domain/absences/holidayCandidates';
import { markDeleted } from '../../domain/records/records';
import { findRangeError } from '../../domain/reports/reportRange';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveAbsences } from '../../store/actions/absenceActions';
import { useEditorSheet } from '../layout/useEditorSheet';
import { useToast } from '../ui/useToast';
import type { HolidayPreview } from './useHolidayPreview';

function getSubmissionKind(count: number, updateCount: number) {
  if (updateCount === 0) return 'add';
  return updateCount === count ? 'update' : 'save';
}

/** Returns the header action that saves the selected candidates and closes the sheet. */
export function useHolidaySubmission(preview: HolidayPreview) {
  const store = useAppStore();
  const { t } = useLocale();
  const showToast = useToast();
  const sheet = useEditorSheet(preview.hasDraftEdits);
  const absences = useStoreState((state) => state.absences);
  const selectedCandidates = listCandidatesToSave(
    [...preview.keptCandidates, ...preview.candidates],
    absences,
  );
  const count = selectedCandidates.length;
  const kind = getSubmissionKind(count, selectedCandidates.filter(findReplacedAbsence).length);

  async function saveCandidates(): Promise<boolean> {
    const changes = selectedCandidates.map((candidate) => {
      const replaced = findReplacedAbsence(candidate);
      const next = toAbsence(candidate.draft, replaced?.id ?? store.createId());
      return { next, previous: replaced ?? markDeleted(next) };
    });
    const saveVersion = (version: 'next' | 'previous') =>
      saveAbsences(
        store,
        changes.map((change) => change[version]),
      );
    const isStored = await saveVersion('next');
    if (isStored) {
      showToast({
        message: t(`holidays.submission.${kind}.result`, { count }),
        action: { label: t('common.undo'), onPress: () => saveVersion('previous') },
      });
    }
    return isStored;
  }

  return {
    label: count > 0 ? t(`holidays.submission.${kind}.action`, { count }) : t('holidays.add'),
    isDisabled:
      count === 0 || selectedCandidates.some(({ draft }) => findRangeError(toDateRange(draft))),
    onPress: () => void sheet.submit(saveCandidates),
  };
}

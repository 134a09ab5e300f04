import { toAbsence, toDateRange } from '../../domain/absences/absence';
import { type HolidayCandidate, listNewDrafts } from '../../domain/absences/holidayCandidates';
import { findRangeError } from '../../domain/reports/reportRange';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteAbsences, saveAbsences } from '../../store/actions/absenceActions';
import { useEditorSheet } from '../layout/useEditorSheet';
import { useToast } from '../ui/useToast';

/**
 * Returns the header action that adds the selected candidates and closes the sheet. Closing with
 * changed `edits` prompts for confirmation.
 */
export function useHolidaySubmission(candidates: readonly HolidayCandidate[], edits: unknown) {
  const store = useAppStore();
  const { t } = useLocale();
  const showToast = useToast();
  const sheet = useEditorSheet(edits);
  const absences = useStoreState((state) => state.absences);
  const drafts = listNewDrafts(candidates, absences);

  async function addDrafts(): Promise<boolean> {
    const addedAbsences = drafts.map((draft) => toAbsence(draft, store.createId()));
    const isStored = await saveAbsences(store, addedAbsences);
    if (isStored) {
      const undoAddition = () => deleteAbsences(store, addedAbsences);
      showToast({
        message: t('holidays.added', { count: addedAbsences.length }),
        action: { label: t('common.undo'), onPress: undoAddition },
      });
    }
    return isStored;
  }

  return {
    label: drafts.length > 0 ? t('holidays.addCount', { count: drafts.length }) : t('holidays.add'),
    isDisabled: drafts.length === 0 || drafts.some((draft) => findRangeError(toDateRange(draft))),
    onPress: () => void sheet.submit(addDrafts),
  };
}

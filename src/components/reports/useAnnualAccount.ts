import { useMemo } from 'react';
import type { Report } from '../../domain/counting/report';
import {
  type AnnualAccount,
  type AnnualTerms,
  buildAnnualAccount,
} from '../../domain/reports/annualAccount';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectSettings } from '../../store/selectors';

/** Ignores the other settings, so that typing a name for the PDF does not recompute the year. */
export function useAnnualTerms(): AnnualTerms {
  return useStoreState((state) => {
    const { annualLeaveDays, annualTargetMinutes, annualCategoryIds } = selectSettings(state);
    return { annualLeaveDays, annualTargetMinutes, annualCategoryIds };
  });
}

/** `report` covers one whole school year. */
export function useAnnualAccount(report: Report, settings: AnnualTerms): AnnualAccount {
  const records = useStoreState(({ absences, workSchedules }) => ({ absences, workSchedules }));
  const todayDate = useTodayDate();
  return useMemo(
    () => buildAnnualAccount({ ...records, report, settings, todayDate }),
    [records, report, settings, todayDate],
  );
}

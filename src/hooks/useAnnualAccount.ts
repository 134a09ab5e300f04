import { useMemo } from 'react';
import {
  type AnnualAccount,
  type AnnualTerms,
  buildAnnualAccount,
} from '../domain/reports/annualAccount';
import type { Report } from '../domain/report';
import { useAppState } from './useAppState';
import { useTodayDate } from './useClock';

/** `report` covers one whole school year. */
export function useAnnualAccount(report: Report, settings: AnnualTerms): AnnualAccount {
  const records = useAppState(({ absences, workSchedules }) => ({ absences, workSchedules }));
  const todayDate = useTodayDate();
  return useMemo(
    () => buildAnnualAccount({ ...records, report, settings, todayDate }),
    [records, report, settings, todayDate],
  );
}

import { useMemo, useState } from 'react';
import type { WorkSchedule } from '../../domain/records/records';
import { suggestDayCounts } from '../../domain/schedules/dayCounts';
import type { WorkTerms } from '../../domain/schedules/workSchedule';
import { createWorkTermsDraft, type WorkTermsDraft } from '../../domain/schedules/workTermsDraft';
import {
  completeDraftChanges,
  type ParsedWorkTerms,
  parseWorkTermsDraft,
} from '../../domain/schedules/workTermsParser';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectSettings } from '../../store/selectors';

interface WorkTermsFormOptions {
  /** The initial values. */
  schedule: WorkTerms & Pick<WorkSchedule, 'validFromDate'>;
  /** A day count that the user has not edited follows the school year of this date. */
  validFromDate: CalendarDate;
  allowsZero?: boolean;
  initialEdits?: Partial<WorkTermsDraft>;
}

export interface WorkTermsFormState extends ParsedWorkTerms {
  draft: WorkTermsDraft;
  changeDraft: (changes: Partial<WorkTermsDraft>) => void;
}

export function useWorkTermsForm(options: WorkTermsFormOptions): WorkTermsFormState {
  const { schedule, validFromDate } = options;
  const { formatNumber } = useLocale();
  const absences = useStoreState((state) => state.absences);
  const settings = useStoreState(selectSettings);
  const [edits, setEdits] = useState(options.initialEdits);
  const dayCounts = useMemo(
    () => suggestDayCounts({ schedule, validFromDate, absences, settings }),
    [schedule, validFromDate, absences, settings],
  );
  const draft = { ...createWorkTermsDraft(schedule, dayCounts, formatNumber), ...edits };
  return {
    ...parseWorkTermsDraft(draft, options.allowsZero),
    draft,
    changeDraft: (changes) => setEdits({ ...edits, ...completeDraftChanges(draft, changes) }),
  };
}

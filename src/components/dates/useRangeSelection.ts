import { useState } from 'react';
import {
  findRangePreset,
  findRangeError,
  getPresetRange,
  type ReportPeriod,
  type DateRangeError,
} from '../../domain/reports/reportRange';
import { addDays, type DateRange, isInRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectSettings } from '../../store/selectors';

export type RangeMode = ReportPeriod['mode'];

/** The state of a `RangePicker`. */
export interface RangeSelection {
  mode: RangeMode;
  /** Always valid: while `draft` has a `rangeError`, this is the last range without one. */
  range: DateRange;
  /** The dates as entered. */
  draft: DateRange;
  rangeError: DateRangeError | null;
  includesToday: boolean;
  /** A preset starts at its current period; the custom range starts as the one shown. */
  selectMode: (mode: RangeMode) => void;
  /** Moves a preset to the previous or the next period. */
  movePeriod: (direction: -1 | 1) => void;
  setDraft: (draft: DateRange) => void;
}

function useSchoolYearStart(): string {
  return useStoreState((state) => selectSettings(state).schoolYearStart);
}

/** The caller holds `period`. `setPeriod` receives only valid ranges. */
export function useRangeSelection(
  period: ReportPeriod,
  setPeriod: (period: ReportPeriod) => void,
): RangeSelection {
  const todayDate = useTodayDate();
  const schoolYearStart = useSchoolYearStart();
  const [invalidDraft, setInvalidDraft] = useState<DateRange | null>(null);
  if (invalidDraft && period.mode !== 'custom') setInvalidDraft(null);

  const range =
    period.mode === 'custom'
      ? period.range
      : getPresetRange(period.mode, period.date ?? todayDate, schoolYearStart);

  function setDraft(draft: DateRange): void {
    const isValid = findRangeError(draft) === null;
    setInvalidDraft(isValid ? null : draft);
    if (isValid) setPeriod({ mode: 'custom', range: draft });
  }

  return {
    mode: period.mode,
    range,
    draft: invalidDraft ?? range,
    rangeError: invalidDraft && findRangeError(invalidDraft),
    includesToday: isInRange(todayDate, range),
    selectMode: (mode) => (mode === 'custom' ? setDraft(range) : setPeriod({ mode })),
    movePeriod(direction) {
      if (period.mode === 'custom') return;
      const date = addDays(direction < 0 ? range.fromDate : range.toDate, direction);
      const isCurrent = isInRange(todayDate, getPresetRange(period.mode, date, schoolYearStart));
      setPeriod({ mode: period.mode, date: isCurrent ? undefined : date });
    },
    setDraft,
  };
}

/** Holds the period itself. It starts as the preset that matches `initialRange`, if there is one. */
export function useLocalRangeSelection(initialRange: DateRange): RangeSelection {
  const schoolYearStart = useSchoolYearStart();
  const [period, setPeriod] = useState((): ReportPeriod => {
    const mode = findRangePreset(initialRange, schoolYearStart);
    return mode ? { mode, date: initialRange.fromDate } : { mode: 'custom', range: initialRange };
  });
  return useRangeSelection(period, setPeriod);
}

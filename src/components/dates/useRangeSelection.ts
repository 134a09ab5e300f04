import { useState } from 'react';
import {
  findRangePreset,
  findRangeError,
  getPresetRange,
  type RangePreset,
  type DateRangeError,
} from '../../domain/reports/reportRange';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  isInRange,
} from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectSettings } from '../../store/selectors';

export type RangeMode = RangePreset | 'custom';

type SelectionState =
  /** Without a `date` the preset follows the clock. */
  | { mode: RangePreset; date?: CalendarDate }
  | { mode: 'custom'; draft: DateRange; validRange: DateRange };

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

/** `initial` is a preset, or a range, for which the matching preset is selected if there is one. */
export function useRangeSelection(initial: RangePreset | DateRange): RangeSelection {
  const todayDate = useTodayDate();
  const schoolYearStart = useStoreState((storeState) => selectSettings(storeState).schoolYearStart);
  const [state, setState] = useState((): SelectionState => {
    if (typeof initial === 'string') return { mode: initial };
    const mode = findRangePreset(initial, schoolYearStart);
    return mode
      ? { mode, date: initial.fromDate }
      : { mode: 'custom', draft: initial, validRange: initial };
  });

  const range =
    state.mode === 'custom'
      ? state.validRange
      : getPresetRange(state.mode, state.date ?? todayDate, schoolYearStart);

  function setDraft(draft: DateRange): void {
    setState({ mode: 'custom', draft, validRange: findRangeError(draft) ? range : draft });
  }

  return {
    mode: state.mode,
    range,
    draft: state.mode === 'custom' ? state.draft : range,
    rangeError: state.mode === 'custom' ? findRangeError(state.draft) : null,
    includesToday: isInRange(todayDate, range),
    selectMode: (mode) => (mode === 'custom' ? setDraft(range) : setState({ mode })),
    movePeriod(direction) {
      if (state.mode === 'custom') return;
      const date = addDays(direction < 0 ? range.fromDate : range.toDate, direction);
      const isCurrent = isInRange(todayDate, getPresetRange(state.mode, date, schoolYearStart));
      setState({ mode: state.mode, date: isCurrent ? undefined : date });
    },
    setDraft,
  };
}

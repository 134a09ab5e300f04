import { useMemo } from 'react';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { buildSearchIndex } from '../../domain/search/entrySearch';
import { type DateRange, SUPPORTED_DATES } from '../../domain/time/calendarDate';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState, useLastFocusedValue } from '../../hooks/useFocusedState';
import { listEntriesNear } from '../../store/entryIndex';

/** Indexes the entries of `range`. It pauses while its screen is not focused. */
export function useSearchIndex(range: DateRange = SUPPORTED_DATES) {
  const entries = useFocusedStoreState((state) => state.entries);
  const getCategory = useCategoryLookup();
  const now = useLastFocusedValue(useNow());
  // Only a running entry depends on the clock, so the index otherwise outlives each tick.
  const nowMs = entries.running ? now.timestampMs : 0;
  const index = useMemo(
    () =>
      buildSearchIndex({
        entries: listEntriesNear(entries, range),
        range,
        nowMs,
        getCategoryName: (id) => getCategory(id).name,
      }),
    [entries, range, nowMs, getCategory],
  );
  return { index, nowMs: now.timestampMs };
}

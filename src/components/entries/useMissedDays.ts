import { useState } from 'react';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState, useLastFocusedValue } from '../../hooks/useFocusedState';
import { createMissedDaysSelector, type MissedDay } from '../../store/missedDays';
import { useIsDownloadingAccount } from '../sync/useSync';

/** Returns the missed days, oldest first. A timer tap does not compute them again. */
export function useMissedDays({ isEnabled } = { isEnabled: true }): MissedDay[] {
  const [selectMissedDays] = useState(createMissedDaysSelector);
  const now = useLastFocusedValue(useNow());
  // During a first sync, a day without entries may only be waiting for them.
  const isDownloading = useIsDownloadingAccount();
  return useFocusedStoreState((state) =>
    isEnabled && !isDownloading ? selectMissedDays(state, now) : [],
  );
}

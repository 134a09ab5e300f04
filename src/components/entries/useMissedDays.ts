import { useState } from 'react';
import { useNow } from '../../hooks/useClock';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { createMissedDaysSelector, type MissedDay } from '../../store/missedDays';

/** Returns the missed days, oldest first. A timer tap does not compute them again. */
export function useMissedDays({ isEnabled } = { isEnabled: true }): MissedDay[] {
  const [selectMissedDays] = useState(createMissedDaysSelector);
  const now = useNow();
  return useFocusedStoreState((state) => (isEnabled ? selectMissedDays(state, now) : []));
}

import { useMemo } from 'react';
import { sortClassNames } from '../../domain/classes/classNames';
import { useTodayDate } from '../../hooks/useClock';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectClassRecords, selectRecentClassNames } from '../../store/classSelectors';

const MAX_CHIP_COUNT = 10;

/** `chipNames` are the latest of `recentNames`, by name, so that a chip does not move when used. */
export function useRecentClassNames(): { recentNames: string[]; chipNames: string[] } {
  const { languageTag } = useLocale();
  const todayDate = useTodayDate();
  const records = useFocusedStoreState(selectClassRecords);
  return useMemo(() => {
    const recentNames = selectRecentClassNames(records, todayDate);
    const chipNames = sortClassNames(recentNames.slice(0, MAX_CHIP_COUNT), languageTag);
    return { recentNames, chipNames };
  }, [records, todayDate, languageTag]);
}

import { countClassNames, sortClassNames } from '../../domain/classes/classNames';
import { useTodayDate } from '../../hooks/useClock';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCurrentSlots } from '../../store/classSelectors';
import { listAllEntries } from '../../store/entryIndex';

/** Returns every class by name. Reads all entries, and only while the screen is focused. */
export function useClassUsage() {
  const { languageTag } = useLocale();
  const todayDate = useTodayDate();
  const entries = useFocusedStoreState((state) => state.entries);
  const slots = useFocusedStoreState((state) => selectCurrentSlots(state, todayDate));
  const entryCounts = countClassNames(listAllEntries(entries));
  const slotCounts = countClassNames(slots);
  const names = new Set([...entryCounts.keys(), ...slotCounts.keys()]);
  return sortClassNames([...names], languageTag).map((className) => ({
    className,
    entryCount: entryCounts.get(className) ?? 0,
    slotCount: slotCounts.get(className) ?? 0,
  }));
}

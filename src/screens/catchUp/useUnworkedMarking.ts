import { useToast } from '../../components/ui/useToast';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setDaysUnworked } from '../../store/actions/unworkedDayActions';

/** Returns the function that stores "I did not work" and offers Undo. */
export function useUnworkedMarking(): (dates: readonly CalendarDate[]) => void {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  return (dates) => {
    void setDaysUnworked(store, dates, true);
    showToast({
      message: t('catchUp.markedUnworked', { count: dates.length }),
      action: { label: t('common.undo'), onPress: () => setDaysUnworked(store, dates, false) },
    });
  };
}

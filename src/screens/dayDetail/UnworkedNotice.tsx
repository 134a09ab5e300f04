import { Notice } from '../../components/ui/Notice';
import type { DayReport } from '../../domain/counting/report';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setDaysUnworked } from '../../store/actions/unworkedDayActions';
import { isDayUnworked } from '../../store/suggestedDays';

export function UnworkedNotice({ day }: { day: DayReport }) {
  const store = useAppStore();
  const { t } = useLocale();
  const isUnworked = useStoreState((state) => isDayUnworked(state, day));
  if (!isUnworked) return null;
  const clearUnworkedMark = () => setDaysUnworked(store, [day.date], false);
  return (
    <Notice
      kind="info"
      message={t('catchUp.unworked')}
      actions={[{ label: t('catchUp.askAgain'), onPress: clearUnworkedMark }]}
    />
  );
}

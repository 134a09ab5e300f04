import { useNavigation } from '@react-navigation/native';
import { getStartMoment, isForgottenTimer, isOverLimit } from '../../domain/entries/timeEntry';
import type { TimeEntry } from '../../domain/records/records';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { Notice } from '../ui/Notice';

/** Offers to correct the entries that are too long, one at a time, those that count as 0 first. */
export function LongEntryNotice({ entries }: { entries: readonly TimeEntry[] }) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const getCategory = useCategoryLookup();
  const nowMs = useNow().timestampMs;
  const [entry, ...otherEntries] = new Set([
    ...entries.filter((item) => isOverLimit(item, nowMs)),
    ...entries.filter((item) => isForgottenTimer(item, nowMs)),
  ]);
  if (!entry) return null;

  const forgottenKey = entry.end === null ? 'timer.forgottenRunning' : 'timer.forgottenEnded';
  const sentences = [
    t(isOverLimit(entry, nowMs) ? 'timer.overLimit' : forgottenKey, {
      name: getCategory(entry.categoryId).name,
      date: formatDate(toLocalTime(getStartMoment(entry)).date, 'dayMonth'),
    }),
  ];
  if (otherEntries.length > 0) {
    sentences.push(t('timer.moreLongEntries', { count: otherEntries.length }));
  }
  const openEditor = () => navigation.navigate('EntryEditor', { entryId: entry.id });
  return (
    <Notice
      kind="warning"
      message={sentences.join(' ')}
      actions={[{ label: t('timer.correct'), onPress: openEditor }]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { isForgottenTimer } from '../../domain/entries/entryChecks';
import { getDurationMs, getStartMoment, isOverLimit } from '../../domain/entries/timeEntry';
import type { TimeEntry } from '../../domain/records/records';
import { MS_PER_MINUTE } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { confirmTimerLength } from '../../store/actions/entryActions';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { Notice } from '../ui/Notice';

/** Returns the entries that need checking, those that count as 0 first. */
export function listLongEntries(entries: readonly TimeEntry[], nowMs: number): TimeEntry[] {
  return [
    ...new Set([
      ...entries.filter((entry) => isOverLimit(entry, nowMs)),
      ...entries.filter((entry) => isForgottenTimer(entry, nowMs)),
    ]),
  ];
}

export function describeLongEntry(
  entry: TimeEntry,
  categoryName: string,
  nowMs: number,
  { t, formatDate }: Locale,
): string {
  const forgottenKey = entry.end === null ? 'timer.forgottenRunning' : 'timer.forgottenEnded';
  return t(isOverLimit(entry, nowMs) ? 'timer.overLimit' : forgottenKey, {
    name: categoryName,
    date: formatDate(toLocalTime(getStartMoment(entry)).date, 'dayMonth'),
    duration: formatDuration(Math.round(getDurationMs(entry, nowMs) / MS_PER_MINUTE)),
  });
}

/** Offers to correct the entries that are too long or ran through the night, one at a time. */
export function LongEntryNotice({ entries }: { entries: readonly TimeEntry[] }) {
  const store = useAppStore();
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const getCategory = useCategoryLookup();
  const nowMs = useNow().timestampMs;
  const [entry, ...otherEntries] = listLongEntries(entries, nowMs);
  if (!entry) return null;

  const isCounted = !isOverLimit(entry, nowMs);
  const sentences = [describeLongEntry(entry, getCategory(entry.categoryId).name, nowMs, locale)];
  if (otherEntries.length > 0) {
    sentences.push(t('timer.moreLongEntries', { count: otherEntries.length }));
  }
  const correctAction = {
    label: t('timer.correct'),
    onPress: () => navigation.navigate('EntryEditor', { entryId: entry.id }),
  };
  const confirmAction = {
    label: t('timer.confirmLength'),
    onPress: () => confirmTimerLength(store, entry, Date.now()),
  };
  return (
    <Notice
      kind="warning"
      message={sentences.join(' ')}
      actions={isCounted ? [correctAction, confirmAction] : [correctAction]}
    />
  );
}

import { EntryRow } from '../../components/entries/EntryRow';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { UntrackedTimeNotice } from '../../components/reports/UntrackedTimeNotice';
import { useDayReport } from '../../components/reports/useReport';
import { DaySuggestions } from '../../components/timetable/DaySuggestions';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { buildDayTimeline, type TimelineItem } from '../../domain/entries/dayTimeline';
import type { EntryDraft } from '../../domain/entries/entryDraft';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { DayAbsences } from './DayAbsences';
import { DaySummary } from './DaySummary';
import { GapRow } from './GapRow';
import { UnworkedNotice } from './UnworkedNotice';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const { t, formatDate } = useLocale();
  const nowMs = useNow().timestampMs;
  const { report, day } = useDayReport(date);
  const timeline = buildDayTimeline(report);

  function addTime(draft?: Partial<EntryDraft>): void {
    navigation.navigate('EntryEditor', { draft: { ...draft, date } });
  }

  function renderItem(item: TimelineItem) {
    if (item.kind === 'entry') {
      const { entry, countedMinutes } = item;
      return (
        <EntryRow
          key={entry.id}
          entry={entry}
          date={date}
          segments={day.segments}
          countedMinutes={countedMinutes}
          nowMs={nowMs}
        />
      );
    }
    const times = { startMinuteOfDay: item.startMinuteOfDay, endMinuteOfDay: item.endMinuteOfDay };
    return <GapRow key={item.startMinuteOfDay} gap={item} onPress={() => addTime(times)} />;
  }

  const header = (
    <BackHeader
      title={formatDate(date, 'weekday')}
      eyebrow={formatDate(date, 'medium')}
      actions={<IconButton icon="add" accessibilityLabel={t('common.addTime')} onPress={addTime} />}
    />
  );

  return (
    <Screen header={header}>
      <DaySummary day={day} totals={report} />
      <LongEntryNotice entries={report.entries} />
      <UntrackedTimeNotice report={report} />
      <UnworkedNotice day={day} />
      <DaySuggestions date={date} />
      {timeline.length > 0 ? (
        <Section title={t('week.entries')}>
          <RowGroup>{timeline.map(renderItem)}</RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon="clock"
          title={t('week.emptyDay.title')}
          message={t('week.emptyDay.message')}
        >
          <Button isSmall label={t('week.emptyDay.action')} onPress={addTime} />
        </EmptyState>
      )}
      <DayAbsences date={date} />
    </Screen>
  );
}

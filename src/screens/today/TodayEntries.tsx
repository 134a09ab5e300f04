import { EntryRow } from '../../components/entries/EntryRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { sumMinutesByEntry } from '../../domain/counting/countedTime';
import type { Report } from '../../domain/counting/report';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';

/** `report` covers today alone. The running entry is on the timer card instead. */
export function TodayEntries({ report, nowMs }: { report: Report; nowMs: number }) {
  const { t } = useLocale();
  const emptyKey = useServices().ShortcutSection ? 'today.emptyOnDesktop' : 'today.empty';
  if (report.entries.length === 0) return <EmptyState icon="clock" message={t(emptyKey)} />;
  const newestFirst = report.entries.filter((entry) => entry.end !== null).reverse();
  if (newestFirst.length === 0) return null;
  const minutesByEntryId = sumMinutesByEntry(report.segments);
  return (
    <Section title={t('today.entries')}>
      <RowGroup>
        {newestFirst.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            date={report.range.fromDate}
            segments={report.segments}
            countedMinutes={minutesByEntryId.get(entry.id) ?? 0}
            nowMs={nowMs}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { getStartMoment } from '../../domain/entries/timeEntry';
import {
  omitDeleted,
  type RecordSet,
  type SyncedRecord,
  type TimeEntry,
} from '../../domain/records/records';
import type { DateRange } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const LISTED_TYPES = [
  { type: 'entries', icon: 'timer', hue: 'blue' },
  { type: 'absences', icon: 'sun', hue: 'amber' },
  { type: 'categories', icon: 'grid', hue: 'violet' },
  { type: 'workSchedules', icon: 'clock', hue: 'indigo' },
  { type: 'timetableSlots', icon: 'calendar', hue: 'teal' },
  { type: 'settings', icon: 'settings', hue: 'slate' },
] as const;

function findStartDateRange(entries: readonly TimeEntry[]): DateRange | null {
  if (entries.length === 0) return null;
  const first = entries.reduce((left, right) => (right.start < left.start ? right : left));
  const last = entries.reduce((left, right) => (right.start > left.start ? right : left));
  return {
    fromDate: toLocalTime(getStartMoment(first)).date,
    toDate: toLocalTime(getStartMoment(last)).date,
  };
}

export function BackupContents({ records }: { records: RecordSet }) {
  const { getHueColor } = useTheme();
  const { t, formatDateRange, languageTag } = useLocale();
  const entryRange = findStartDateRange(omitDeleted(records.entries));
  return (
    <Section title={t('backup.contents')}>
      <RowGroup>
        {LISTED_TYPES.map(({ type, icon, hue }) => (
          <Row
            key={type}
            icon={icon}
            iconColor={getHueColor(hue)}
            title={t(`backup.recordTypes.${type}`)}
            subtitle={type === 'entries' && entryRange ? formatDateRange(entryRange) : undefined}
            value={omitDeleted<SyncedRecord>(records[type]).length.toLocaleString(languageTag)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

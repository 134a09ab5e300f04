import { DISPLAYED_TYPES, RECORD_TYPE_STYLES } from '../../components/merge/recordTypeStyles';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { findStartDateRange } from '../../domain/entries/timeEntry';
import type { RecordSet, RecordType } from '../../domain/records/records';
import { listSeriesIds } from '../../domain/timetable/timetable';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

/** `records` are resolved. */
export function BackupContents({ records }: { records: RecordSet }) {
  const { getHueColor } = useTheme();
  const { t, formatDateRange, languageTag } = useLocale();
  const entryRange = findStartDateRange(records.entries);
  const types = DISPLAYED_TYPES.filter((type) => type !== 'settings' && records[type].length > 0);
  const countRecords = (type: RecordType) =>
    (type === 'timetableSlots' ? listSeriesIds(records.timetableSlots) : records[type]).length;
  return (
    <Section title={t('backup.contents')}>
      <RowGroup>
        {types.map((type) => (
          <Row
            key={type}
            icon={RECORD_TYPE_STYLES[type].icon}
            iconColor={getHueColor(RECORD_TYPE_STYLES[type].hue)}
            title={t(`backup.recordTypes.${type}`)}
            subtitle={type === 'entries' && entryRange ? formatDateRange(entryRange) : undefined}
            value={countRecords(type).toLocaleString(languageTag)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

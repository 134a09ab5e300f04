import { DateRow } from '../../components/dates/DateTimeRows';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import type { ValidFromCheck } from '../../domain/schedules/scheduleHistory';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';

const ERROR_KEYS = {
  unsupportedDate: 'common.unsupportedDate',
  dateTaken: 'settings.scheduleEditor.dateTaken',
} as const;

interface ValidFromFieldProps {
  date: CalendarDate;
  check: ValidFromCheck;
  onChange: (date: CalendarDate) => void;
}

/** The schedule's first date, and its effects on the other schedules. */
export function ValidFromField({ date, check, onChange }: ValidFromFieldProps) {
  const { t, formatDate } = useLocale();
  const effectDates = [
    ['replaces', check.isReplacement ? date : null],
    ['movesTrackingStart', check.trackingStartDate],
    ['endsBefore', check.validToDate],
  ] as const;
  const effects = effectDates.flatMap(([key, effectDate]) =>
    effectDate
      ? t(`settings.scheduleEditor.${key}`, { date: formatDate(effectDate, 'medium') })
      : [],
  );
  return (
    <>
      <RowGroup>
        <DateRow
          title={t('settings.scheduleEditor.validFrom')}
          value={date}
          error={check.error ? t(ERROR_KEYS[check.error]) : undefined}
          onChange={onChange}
        />
      </RowGroup>
      {!check.error && effects.length > 0 && <Notice kind="info" message={effects.join(' ')} />}
    </>
  );
}

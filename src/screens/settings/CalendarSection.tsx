import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import { SchoolYearRow } from './SchoolYearRow';
import { TrackingStartRow } from './TrackingStartRow';

const MONDAY = 1;

export function CalendarSection() {
  const { t, formatWeekday } = useLocale();
  return (
    <Section title={t('settings.sections.calendar')}>
      <RowGroup>
        <TrackingStartRow />
        <SchoolYearRow />
        <Row
          title={t('settings.weekStart')}
          subtitle={t('settings.weekStartHint')}
          value={formatWeekday(MONDAY, 'weekday')}
        />
      </RowGroup>
    </Section>
  );
}

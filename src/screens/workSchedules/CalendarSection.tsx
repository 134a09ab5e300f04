import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import { SchoolYearRow } from './SchoolYearRow';
import { TrackingStartRow } from './TrackingStartRow';

export function CalendarSection() {
  const { t } = useLocale();
  return (
    <Section title={t('settings.sections.calendar')} footer={t('settings.weekStart')}>
      <RowGroup>
        <TrackingStartRow />
        <SchoolYearRow />
      </RowGroup>
    </Section>
  );
}

import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLocale } from '../../locales/LocaleProvider';
import type { PdfOptions } from '../../pdf/pdfContent';

interface PdfPrivacySwitchesProps {
  options: PdfOptions;
  onChange: (changes: Partial<PdfOptions>) => void;
}

export function PdfPrivacySwitches({ options, onChange }: PdfPrivacySwitchesProps) {
  const { t } = useLocale();
  return (
    <Section
      title={t('exports.options.title')}
      footer={options.includesAbsenceTypes ? undefined : t('exports.options.masked')}
    >
      <RowGroup>
        <SwitchRow
          icon="chat"
          title={t('exports.options.notes')}
          subtitle={t('exports.options.notesHint')}
          value={options.includesNotes}
          onChange={(includesNotes) => onChange({ includesNotes })}
        />
        <SwitchRow
          icon="medical"
          title={t('exports.options.absenceTypes')}
          subtitle={t('exports.options.absenceTypesHint')}
          value={options.includesAbsenceTypes}
          onChange={(includesAbsenceTypes) => onChange({ includesAbsenceTypes })}
        />
      </RowGroup>
    </Section>
  );
}

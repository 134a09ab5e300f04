import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLocale } from '../../locales/LocaleProvider';
import type { PdfOptions } from '../../pdf/pdfContent';

interface PdfOptionsFieldsProps {
  options: PdfOptions;
  onChange: (options: PdfOptions) => void;
}

/** Notes are printed in the list of entries, so `includesNotes` requires `includesEntries`. */
export function PdfOptionsFields({ options, onChange }: PdfOptionsFieldsProps) {
  const { t } = useLocale();
  return (
    <Section
      title={t('exports.options.title')}
      footer={options.includesAbsenceTypes ? undefined : t('exports.options.masked')}
    >
      <RowGroup>
        <SwitchRow
          icon="list"
          title={t('exports.options.entries')}
          subtitle={t('exports.options.entriesHint')}
          value={options.includesEntries}
          onChange={(includesEntries) =>
            onChange({
              ...options,
              includesEntries,
              includesNotes: options.includesNotes && includesEntries,
            })
          }
        />
        <SwitchRow
          icon="edit"
          title={t('exports.options.notes')}
          subtitle={t('exports.options.notesHint')}
          value={options.includesNotes}
          onChange={(includesNotes) =>
            onChange({
              ...options,
              includesNotes,
              includesEntries: options.includesEntries || includesNotes,
            })
          }
        />
        <SwitchRow
          icon="medical"
          title={t('exports.options.absenceTypes')}
          subtitle={t('exports.options.absenceTypesHint')}
          value={options.includesAbsenceTypes}
          onChange={(includesAbsenceTypes) => onChange({ ...options, includesAbsenceTypes })}
        />
      </RowGroup>
    </Section>
  );
}

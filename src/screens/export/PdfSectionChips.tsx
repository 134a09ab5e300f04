import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { Section } from '../../components/ui/Section';
import type { Report } from '../../domain/counting/report';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { PdfOptions } from '../../pdf/pdfContent';
import { selectSettings } from '../../store/selectors';
import { selectBudgetYears } from './createExportFile';

interface PdfSectionChipsProps {
  report: Report;
  options: PdfOptions;
  onChange: (changes: Partial<PdfOptions>) => void;
}

/** Offers the optional sections that would have content. */
export function PdfSectionChips({ report, options, onChange }: PdfSectionChipsProps) {
  const { t } = useLocale();
  const { personalStatement } = useStoreState(selectSettings);
  const hasBudgets = useStoreState((state) => selectBudgetYears(state, report.range).length > 0);
  const keys = [
    personalStatement.trim() !== '' && 'includesPersonalStatement',
    'includesLongHours',
    'includesOffHours',
    report.entries.some(({ className }) => className) && 'includesClasses',
    hasBudgets && 'includesBudgets',
    'includesEntries',
  ] as const;
  return (
    <Section title={t('exports.sections.title')}>
      <ChipGroup>
        {keys.map(
          (key) =>
            key && (
              <ChoiceChip
                key={key}
                role="checkbox"
                icon={options[key] ? 'check' : 'add'}
                label={t(`exports.sections.${key}`)}
                isSelected={options[key]}
                onPress={() => onChange({ [key]: !options[key] })}
              />
            ),
        )}
      </ChipGroup>
    </Section>
  );
}

import { NumberRow } from '../../components/ui/NumberRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { getBudgetMinutes } from '../../domain/budgets/budget';
import {
  BUDGET_UNITS,
  type BudgetDraft,
  parseBudgetAmount,
} from '../../domain/budgets/budgetDraft';
import { MAX_ANNUAL_MINUTES } from '../../domain/records/recordSchemas';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';

interface BudgetAmountFieldsProps {
  draft: BudgetDraft;
  /** The base of a percentage. */
  annualMinutes: number | null;
  hasError: boolean;
  onChange: (changes: Partial<BudgetDraft>) => void;
}

export function BudgetAmountFields({
  draft,
  annualMinutes,
  hasError,
  onChange,
}: BudgetAmountFieldsProps) {
  const { t } = useLocale();
  const { unit } = draft;
  const minutes = getBudgetMinutes(parseBudgetAmount(draft), annualMinutes);
  const error = hasError
    ? t(`budgets.editor.errors.${unit}`, { limit: MAX_ANNUAL_MINUTES / 60 })
    : undefined;
  const result =
    minutes === null || annualMinutes === null
      ? undefined
      : t('budgets.editor.percentageResult', {
          duration: formatDuration(minutes),
          annual: formatDuration(annualMinutes),
        });
  const lacksBase = unit === 'percentage' && annualMinutes === null;

  return (
    <Section
      title={t('budgets.editor.amount')}
      footer={lacksBase ? t('budgets.editor.noAnnualHours') : undefined}
    >
      <SegmentedControl
        accessibilityLabel={t('budgets.editor.amount')}
        options={BUDGET_UNITS.map((value) => ({
          value,
          label: t(`budgets.editor.units.${value}`),
        }))}
        value={unit}
        onChange={(value) => onChange({ unit: value })}
      />
      <RowGroup>
        {unit === 'hours' ? (
          <NumberRow
            key="hours"
            kind="hours"
            title={t('budgets.editor.hours')}
            text={draft.hoursText}
            error={error}
            onChangeText={(hoursText) => onChange({ hoursText })}
          />
        ) : (
          <NumberRow
            key="percentage"
            kind="decimal"
            title={t('budgets.editor.percentage')}
            subtitle={result}
            text={draft.percentageText}
            error={error}
            onChangeText={(percentageText) => onChange({ percentageText })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

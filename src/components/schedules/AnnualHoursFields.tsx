import { ANNUAL_SOURCES, getHoursFields } from '../../domain/schedules/workTermsDraft';
import { useLocale } from '../../locales/LocaleProvider';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { describeAnnualCalculation } from './describeTerms';
import type { WorkTermsFormState } from './useWorkTermsForm';
import { WorkTermsRow } from './WorkTermsRow';

interface AnnualHoursFieldsProps {
  form: WorkTermsFormState;
  hasWeeklyHoursField?: boolean;
}

/** The annual hours, typed or calculated, and the school days over which they are spread. */
export function AnnualHoursFields({ form, hasWeeklyHoursField }: AnnualHoursFieldsProps) {
  const locale = useLocale();
  const { t } = locale;
  const { draft, terms, changeDraft } = form;
  const { weeklyField, annualField } = getHoursFields(draft);
  const isTyped = draft.annualSource === 'typed';
  const fiveDayHint = t('workTerms.fiveDayHint');
  return (
    <Section footer={terms ? describeAnnualCalculation(terms, locale) : undefined}>
      <SegmentedControl
        accessibilityLabel={t('workTerms.annualSource')}
        options={ANNUAL_SOURCES.map((value) => ({
          value,
          label: t(`workTerms.annualSources.${value}`),
        }))}
        value={draft.annualSource}
        onChange={(annualSource) => changeDraft({ annualSource })}
      />
      <RowGroup>
        {isTyped && <WorkTermsRow form={form} field={annualField} />}
        {!isTyped && hasWeeklyHoursField && (
          <WorkTermsRow
            form={form}
            field={weeklyField}
            hint={draft.model === 'teachingLoad' ? t('workTerms.weeklyHint') : undefined}
          />
        )}
        {!isTyped && <WorkTermsRow form={form} field="leaveDaysText" hint={fiveDayHint} />}
        {!isTyped && (
          <WorkTermsRow form={form} field="publicHolidaysText" hint={t('workTerms.weekdayHint')} />
        )}
        <WorkTermsRow form={form} field="schoolDaysText" hint={fiveDayHint} />
      </RowGroup>
    </Section>
  );
}

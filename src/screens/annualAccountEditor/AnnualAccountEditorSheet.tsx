import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { NumberRow } from '../../components/ui/NumberRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
  createAnnualTermsDraft,
  MAX_ANNUAL_HOURS,
  MAX_LEAVE_DAYS,
  parseAnnualTermsDraft,
  TARGET_SOURCES,
} from '../../domain/reports/annualTermsDraft';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';
import { CountedCategories } from './CountedCategories';
import { TargetPreview } from './TargetPreview';

export function AnnualAccountEditorSheet() {
  const store = useAppStore();
  const { t, formatNumber } = useLocale();
  const settings = useStoreState(selectSettings);
  const [draft, setDraft] = useState(() => createAnnualTermsDraft(settings, formatNumber));
  const sheet = useEditorSheet(draft);
  const { terms, invalidFields } = parseAnnualTermsDraft(draft, settings);
  // The field starts empty, and the footer already asks for the hours.
  const hasHoursError = invalidFields.includes('contractHoursText') && !!draft.contractHoursText;

  function saveTerms(): void {
    if (terms) void sheet.submit(() => saveSettings(store, terms));
  }

  return (
    <Sheet
      title={t('annualAccount.title')}
      action={{ label: t('common.save'), onPress: saveTerms, isDisabled: !terms }}
    >
      <Section
        title={t('annualAccount.editor.source')}
        footer={t(`annualAccount.editor.sourceHints.${draft.source}`)}
      >
        <SegmentedControl
          accessibilityLabel={t('annualAccount.editor.source')}
          options={TARGET_SOURCES.map((value) => ({
            value,
            label: t(`annualAccount.editor.sources.${value}`),
          }))}
          value={draft.source}
          onChange={(source) => setDraft({ ...draft, source })}
        />
        <RowGroup>
          {draft.source === 'leaveDays' ? (
            <NumberRow
              kind="decimal"
              title={t('annualAccount.editor.leaveDays')}
              text={draft.leaveDaysText}
              onChangeText={(leaveDaysText) => setDraft({ ...draft, leaveDaysText })}
              error={
                invalidFields.includes('leaveDaysText')
                  ? t('annualAccount.editor.invalidLeaveDays', { limit: MAX_LEAVE_DAYS })
                  : undefined
              }
            />
          ) : (
            <NumberRow
              kind="hours"
              title={t('annualAccount.editor.contractHours')}
              text={draft.contractHoursText}
              onChangeText={(contractHoursText) => setDraft({ ...draft, contractHoursText })}
              error={
                hasHoursError
                  ? t('annualAccount.editor.invalidHours', { limit: MAX_ANNUAL_HOURS })
                  : undefined
              }
            />
          )}
        </RowGroup>
      </Section>
      {draft.source === 'contractHours' && (
        <CountedCategories
          categoryIds={draft.categoryIds}
          isInvalid={invalidFields.includes('categoryIds')}
          onChange={(categoryIds) => setDraft({ ...draft, categoryIds })}
        />
      )}
      {terms && <TargetPreview terms={terms} schoolYearStart={settings.schoolYearStart} />}
    </Sheet>
  );
}

import { useState } from 'react';
import { useHolidaySubmission } from '../../components/absences/useHolidaySubmission';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { useSchoolYear } from '../../components/dates/useSchoolYear';
import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { CalendarPeriodRow } from './CalendarPeriodRow';
import { PreviewControls } from './PreviewControls';
import { useCalendarCandidates } from './useCalendarCandidates';
import { useCalendarFile } from './useCalendarFile';

export function CalendarImportSheet({ navigation, route }: ScreenProps<'CalendarImport'>) {
  const { t, formatDateRange } = useLocale();
  const scrollProps = useSheetScrollProps();
  const { date, range, moveYear } = useSchoolYear(route.params?.date);
  const { fileName, periods, errorCode, isPicking, pickFile } = useCalendarFile(range);
  const preview = useCalendarCandidates(periods);
  const action = useHolidaySubmission(preview.candidates, preview.editsByKey);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  const header = (
    <>
      <PeriodStepper preset="schoolYear" range={range} onMove={moveYear} />
      {errorCode && (
        <Notice
          kind="error"
          message={t(`holidays.import.errors.${errorCode}`, { range: formatDateRange(range) })}
        />
      )}
      {fileName === undefined ? (
        <EmptyState
          icon="calendar"
          title={t('holidays.import.introTitle')}
          message={t('holidays.import.intro')}
        >
          <Button
            icon="document"
            label={t('holidays.import.chooseFile')}
            isBusy={isPicking}
            onPress={pickFile}
          />
          <Button
            isSmall
            variant="plain"
            label={t('holidays.import.enterManually')}
            onPress={() => navigation.replace('AbsenceEditor', { date, type: 'holiday' })}
          />
        </EmptyState>
      ) : (
        <RowGroup>
          <Row
            isEmphasized
            icon="document"
            title={fileName}
            subtitle={t('holidays.import.chooseAnother')}
            onPress={pickFile}
          />
        </RowGroup>
      )}
      {periods.length > 0 && <PreviewControls preview={preview} />}
    </>
  );

  return (
    <SheetFrame title={t('holidays.import.title')} action={action}>
      <RowList
        scrollProps={scrollProps}
        header={header}
        items={preview.candidates}
        getKey={({ key }) => key}
        renderRow={(candidate) => (
          <CalendarPeriodRow
            candidate={candidate}
            showsType={candidate.draft.type !== preview.calendarType}
            isExpanded={candidate.key === expandedKey}
            onExpand={(isExpanded) => setExpandedKey(isExpanded ? candidate.key : null)}
            onToggle={() => preview.setSelected([candidate.key], !candidate.isSelected)}
            onEdit={(changes) => preview.editCandidate(candidate.key, changes)}
          />
        )}
      />
    </SheetFrame>
  );
}

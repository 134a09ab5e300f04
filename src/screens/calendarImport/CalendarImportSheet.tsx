import { useState } from 'react';
import { KeptCandidatesNotice } from '../../components/absences/KeptCandidatesNotice';
import { useHolidaySubmission } from '../../components/absences/useHolidaySubmission';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { useSchoolYear } from '../../components/dates/useSchoolYear';
import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { ProgressNotice } from '../../components/ui/ProgressNotice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { CalendarPeriodRow } from './CalendarPeriodRow';
import { PreviewControls } from './PreviewControls';
import { SkippedEvents } from './SkippedEvents';
import { useCalendarPreview } from './useCalendarPreview';

export function CalendarImportSheet({ navigation, route }: ScreenProps<'CalendarImport'>) {
  const { t, formatDateRange } = useLocale();
  const scrollProps = useSheetScrollProps();
  const [selectedDate, setSelectedDate] = useState(route.params?.date);
  const { date, range, moveYear } = useSchoolYear(selectedDate, setSelectedDate);
  const { file, preview, calendarType, setCalendarType, replaceFile } = useCalendarPreview(range);
  const { fileName, year, pickError, isPicking, progress } = file;
  const errorCode =
    pickError?.code ?? year?.errorCode ?? (year?.suggestions.length === 0 ? 'noEvents' : undefined);
  const action = useHolidaySubmission(preview);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  const header = (
    <>
      <PeriodStepper preset="schoolYear" range={range} onMove={moveYear} />
      {errorCode && (
        <Notice
          kind="error"
          message={t(`holidays.import.errors.${errorCode}`, {
            range: formatDateRange(range),
            fileName: pickError?.fileName ?? fileName ?? '',
          })}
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
            onPress={replaceFile}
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
            onPress={replaceFile}
          />
        </RowGroup>
      )}
      {progress !== null && (
        <ProgressNotice
          message={t('holidays.import.reading')}
          value={Math.round(progress * 100)}
          maximum={100}
        />
      )}
      <KeptCandidatesNotice candidates={preview.keptCandidates} />
      {year && <SkippedEvents events={year.skippedEvents} />}
      {year && year.suggestions.length > 0 && (
        <PreviewControls
          preview={preview}
          calendarType={calendarType}
          isMixed={year.suggestions.some(({ isSelected }) => !isSelected)}
          onChangeType={setCalendarType}
        />
      )}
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
            showsType={candidate.draft.type !== calendarType}
            isExpanded={candidate.key === expandedKey}
            onExpand={(isExpanded) => setExpandedKey(isExpanded ? candidate.key : null)}
            onToggle={() =>
              preview.editCandidates([candidate.key], { isSelected: !candidate.isSelected })
            }
            onEdit={(edit) =>
              preview.editCandidates([candidate.key], { ...edit, isSelected: true })
            }
          />
        )}
      />
    </SheetFrame>
  );
}

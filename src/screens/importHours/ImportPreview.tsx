import { useMemo, useState } from 'react';
import { SheetFooter, SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import {
  countAddedNotes,
  countNewCategories,
  type ImportPlan,
  MAX_NEW_CATEGORY_COUNT,
  planImport,
} from '../../domain/imports/importPlan';
import type { EntryCsv } from '../../domain/imports/parseEntryCsv';
import { MAX_NOTE_LENGTH } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { listAllEntries } from '../../store/entryIndex';
import { useTheme } from '../../theme/ThemeProvider';
import { FileRow } from './FileRow';
import { ImportSummary } from './ImportSummary';
import { NameGroupRow } from './NameGroupRow';
import { ReadingOptions } from './ReadingOptions';
import { type OmittedRow, SkippedRows } from './SkippedRows';
import { TrackingStartSwitch, useEarlierTrackingStart } from './TrackingStartSwitch';
import type { ImportFile } from './useImportFile';

export interface ImportChoices {
  /** The user's mappings, by the key of a `NameGroup`. */
  categoryIds: readonly { key: string; categoryId: string | null }[];
  includesRecordedDates: boolean;
  movesTrackingStart: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = {
  categoryIds: [],
  includesRecordedDates: false,
  movesTrackingStart: false,
};

function useImportPlan(
  { rows }: EntryCsv,
  { categoryIds, includesRecordedDates }: ImportChoices,
): ImportPlan {
  const entries = useStoreState((state) => state.entries);
  const categories = useStoreState((state) => state.categories);
  const imports = useStoreState((state) => state.imports);
  const plan = useMemo(
    () =>
      planImport({
        rows,
        entries: listAllEntries(entries),
        categories,
        imports,
        includesRecordedDates,
      }),
    [rows, entries, categories, imports, includesRecordedDates],
  );
  const groups = plan.groups.map((group) => ({
    ...group,
    ...categoryIds.find(({ key }) => key === group.key),
  }));
  return { ...plan, groups };
}

interface ImportPreviewProps {
  file: ImportFile;
  csv: EntryCsv;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  onEditColumns: () => void;
  onImport: (plan: ImportPlan, trackingStartDate: CalendarDate | null) => void;
}

export function ImportPreview({ file, csv, choices, onChange, ...props }: ImportPreviewProps) {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const scrollProps = useSheetScrollProps();
  const [showsSkippedRows, setShowsSkippedRows] = useState(false);
  const plan = useImportPlan(csv, choices);
  const earlierStartDate = useEarlierTrackingStart(plan.range);
  const { entries, recordedDateRows, truncatedNoteCount } = plan;
  const omittedRows = (choices.includesRecordedDates ? [] : recordedDateRows)
    .map(({ lineNumber }): OmittedRow => ({ lineNumber, reason: 'onRecordedDate' }))
    .concat(csv.skippedRows)
    .sort((left, right) => left.lineNumber - right.lineNumber);
  const [firstOmittedRow] = omittedRows;
  const newCategoryCount = countNewCategories(plan);
  const addedNoteCount = countAddedNotes(plan);
  const hasTooManyNames = newCategoryCount > MAX_NEW_CATEGORY_COUNT;

  if (showsSkippedRows)
    return <SkippedRows rows={omittedRows} onDone={() => setShowsSkippedRows(false)} />;

  function selectCategory(key: string, categoryId: string | null): void {
    const others = choices.categoryIds.filter((item) => item.key !== key);
    onChange({ ...choices, categoryIds: [...others, { key, categoryId }] });
  }

  const header = (
    <>
      <FileRow file={file} />
      <ImportSummary plan={plan} skippedRowCount={omittedRows.length} />
      {hasTooManyNames && (
        <Notice
          kind="error"
          message={t('imports.tooManyNames', {
            count: newCategoryCount,
            limit: MAX_NEW_CATEGORY_COUNT,
          })}
          actions={[{ label: t('imports.chooseCategoryColumn'), onPress: props.onEditColumns }]}
        />
      )}
      {addedNoteCount > 0 && (
        <Notice kind="info" message={t('imports.notes.hint', { count: addedNoteCount })} />
      )}
      {entries.length > 0 && <Section title={t('imports.categories.title')}>{null}</Section>}
    </>
  );
  const footer = (
    <>
      {(firstOmittedRow || earlierStartDate || recordedDateRows.length > 0) && (
        <RowGroup>
          {firstOmittedRow && (
            <Row
              isEmphasized
              icon="error"
              iconColor={getHueColor('amber')}
              title={t('imports.skipped.count', { count: omittedRows.length })}
              subtitle={t('imports.skipped.first', {
                number: firstOmittedRow.lineNumber,
                reason: t(`imports.skipped.reasons.${firstOmittedRow.reason}`),
              })}
              onPress={() => setShowsSkippedRows(true)}
            />
          )}
          {recordedDateRows.length > 0 && (
            <SwitchRow
              isEmphasized
              icon="add"
              iconColor={getHueColor('violet')}
              title={t('imports.recordedDates.title')}
              subtitle={t('imports.recordedDates.hint', { count: recordedDateRows.length })}
              value={choices.includesRecordedDates}
              onChange={(includesRecordedDates) => onChange({ ...choices, includesRecordedDates })}
            />
          )}
          {earlierStartDate && (
            <TrackingStartSwitch
              date={earlierStartDate}
              newEntries={entries}
              value={choices.movesTrackingStart}
              onChange={(movesTrackingStart) => onChange({ ...choices, movesTrackingStart })}
            />
          )}
        </RowGroup>
      )}
      {truncatedNoteCount > 0 && (
        <Notice
          kind="warning"
          message={t('imports.truncatedNotes', {
            count: truncatedNoteCount,
            limit: MAX_NOTE_LENGTH,
          })}
        />
      )}
      <ReadingOptions file={file} csv={csv} onEditColumns={props.onEditColumns} />
    </>
  );

  return (
    <SheetFrame title={t('imports.title')}>
      <RowList
        scrollProps={scrollProps}
        header={header}
        footer={footer}
        items={plan.groups}
        getKey={({ key }) => `name ${key}`}
        renderRow={(group) => (
          <NameGroupRow
            group={group}
            onSelect={(categoryId) => selectCategory(group.key, categoryId)}
          />
        )}
      />
      {entries.length + addedNoteCount > 0 && (
        <SheetFooter>
          <Button
            label={
              entries.length > 0
                ? t('imports.action', { count: entries.length })
                : t('imports.notes.action', { count: addedNoteCount })
            }
            isDisabled={hasTooManyNames}
            onPress={() =>
              props.onImport(plan, choices.movesTrackingStart ? earlierStartDate : null)
            }
          />
        </SheetFooter>
      )}
    </SheetFrame>
  );
}

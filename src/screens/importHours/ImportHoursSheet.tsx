import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { useToast } from '../../components/ui/useToast';
import { countAddedNotes, type ImportPlan } from '../../domain/imports/importPlan';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { importEntries, undoImport } from '../../store/actions/importActions';
import { listCategoryColours } from '../../theme/categoryAppearance';
import { ColumnAssignment } from './ColumnAssignment';
import { DateOrderPrompt } from './DateOrderPrompt';
import { EarlierImports } from './EarlierImports';
import { FileRow } from './FileRow';
import { DEFAULT_CHOICES, ImportPreview } from './ImportPreview';
import { useImportFile } from './useImportFile';

export function ImportHoursSheet() {
  const store = useAppStore();
  const { t } = useLocale();
  const showToast = useToast();
  const [step, setStep] = useState<'review' | 'columns' | 'importing'>('review');
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const file = useImportFile(() => {
    setStep('review');
    setChoices(DEFAULT_CHOICES);
  });
  const sheet = useEditorSheet([choices, file.options]);
  const { content, fileName } = file;

  function startImport(plan: ImportPlan, trackingStartDate: CalendarDate | null): Promise<void> {
    setStep('importing');
    return sheet.submit(async () => {
      const id = store.createId();
      const colours = listCategoryColours(store.getState().categories);
      const isStored = await importEntries(store, {
        id,
        fileName,
        plan,
        colours,
        trackingStartDate,
      });
      if (isStored) {
        showToast({
          message:
            plan.entries.length > 0
              ? t('imports.imported', { count: plan.entries.length })
              : t('imports.notes.added', { count: countAddedNotes(plan) }),
          action: { label: t('common.undo'), onPress: () => void undoImport(store, id) },
        });
      }
      return isStored;
    });
  }

  if (step === 'importing') {
    return (
      <Sheet title={t('imports.title')}>
        <EmptyState icon="download" title={t('imports.importing')} message={fileName} />
      </Sheet>
    );
  }
  if ('layout' in content && (step === 'columns' || content.status === 'unknownColumns')) {
    const isDisabled = content.status === 'unknownColumns';
    return (
      <Sheet
        title={t('imports.columns.title')}
        footer={
          <Button
            label={t('imports.columns.continue')}
            isDisabled={isDisabled}
            onPress={() => setStep('review')}
          />
        }
      >
        <FileRow file={file} />
        <ColumnAssignment
          layout={content.layout}
          onChange={(columns) => {
            setStep('columns');
            file.changeOptions({ columns });
          }}
        />
      </Sheet>
    );
  }
  if (content.status === 'parsed') {
    return (
      <ImportPreview
        file={file}
        csv={content}
        choices={choices}
        onChange={setChoices}
        onEditColumns={() => setStep('columns')}
        onImport={startImport}
      />
    );
  }
  if (content.status === 'ambiguousDateOrder' && content.layout.ambiguousDate) {
    return (
      <Sheet title={t('imports.title')}>
        <FileRow file={file} />
        <DateOrderPrompt
          ambiguousDate={content.layout.ambiguousDate}
          onSelect={(dateOrder) => file.changeOptions({ dateOrder })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('imports.title')}>
      {content.status === 'rejected' && (
        <Notice kind="error" message={t(`imports.errors.${content.errorCode}`)} />
      )}
      <EmptyState
        icon="download"
        title={t('imports.intro.title')}
        message={t('imports.intro.message')}
      >
        <Button
          icon="document"
          label={t('imports.chooseFile')}
          isBusy={file.isPicking}
          onPress={file.pickFile}
        />
      </EmptyState>
      <EarlierImports />
    </Sheet>
  );
}

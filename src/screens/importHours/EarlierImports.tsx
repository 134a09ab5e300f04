import { useMemo } from 'react';
import { useConfirmation } from '../../components/layout/useConfirmation';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useToast } from '../../components/ui/useToast';
import {
  findRestoredTrackingStart,
  type ImportListItem,
  listImports,
} from '../../domain/imports/importHistory';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { undoImport } from '../../store/actions/importActions';
import { listAllEntries } from '../../store/entryIndex';

export function EarlierImports() {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { t, formatDate } = useLocale();
  const showToast = useToast();
  const imports = useStoreState((state) => state.imports);
  const entries = useStoreState((state) => state.entries);
  const items = useMemo(() => listImports(imports, listAllEntries(entries)), [imports, entries]);

  async function requestUndo({ record, entryCount, noteCount }: ImportListItem): Promise<void> {
    const startDate = findRestoredTrackingStart(record, store.getState().workSchedules);
    const sentences = [
      entryCount > 0 &&
        t('imports.history.confirmMessage', { count: entryCount, fileName: record.fileName }),
      noteCount > 0 && t('imports.history.removesNotes', { count: noteCount }),
      startDate && t('imports.history.restoresStart', { date: formatDate(startDate, 'medium') }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('imports.history.confirmTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('imports.history.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await undoImport(store, record.id)))
      showToast({ message: t('imports.history.undone') });
  }

  if (items.length === 0) return null;
  return (
    <Section title={t('imports.history.title')}>
      <RowGroup>
        {items.map((item) => {
          const { id, fileName, createdAt } = item.record;
          const date = formatDate(toLocalTime(toMoment(createdAt, deviceTimeZone)).date, 'medium');
          const details = [
            item.entryCount > 0 && t('imports.history.entries', { count: item.entryCount }),
            item.noteCount > 0 && t('imports.history.notes', { count: item.noteCount }),
            date,
          ];
          return (
            <Row
              key={id}
              isEmphasized
              icon="document"
              title={fileName}
              subtitle={details.filter(Boolean).join(' · ')}
            >
              <Button
                isSmall
                variant="secondary"
                label={t('common.undo')}
                accessibilityLabel={t('imports.history.undo', { fileName })}
                onPress={() => requestUndo(item)}
              />
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

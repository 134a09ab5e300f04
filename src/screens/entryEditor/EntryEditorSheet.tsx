import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { toEntryDraft } from '../../domain/entries/entryDraft';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps, SheetParamList } from '../../navigation/routes';
import type { AppStore } from '../../store/appStore';
import { getCurrentMoment } from '../../store/clock';
import { createInitialDraft } from './createInitialDraft';
import { EntryForm, type EntryFormProps } from './EntryForm';

/** Returns `null` when the entry is deleted, or when a new one has no category to use. */
function createFormProps(
  store: AppStore,
  { entryId, draft }: SheetParamList['EntryEditor'],
): EntryFormProps | null {
  if (entryId && !draft) {
    const entry = store.findRecord('entries', entryId);
    if (!entry || entry.deleted) return null;
    return { entryId, isNew: false, initialDraft: toEntryDraft(entry) };
  }
  const initialDraft = createInitialDraft(store.getState(), draft ?? {}, getCurrentMoment());
  return initialDraft && { entryId: entryId ?? store.createId(), isNew: true, initialDraft };
}

export function EntryEditorSheet({ route }: ScreenProps<'EntryEditor'>) {
  const store = useAppStore();
  const { t } = useLocale();
  const [formProps] = useState(() => createFormProps(store, route.params));
  if (formProps) return <EntryForm {...formProps} />;
  return route.params.entryId ? (
    <Sheet title={t('entryEditor.editTitle')}>
      <EmptyState
        icon="trash"
        title={t('entryEditor.missing.title')}
        message={t('entryEditor.missing.message')}
      />
    </Sheet>
  ) : (
    <Sheet title={t('common.addTime')}>
      <EmptyState icon="grid" message={t('entryEditor.errors.noCategory')} />
    </Sheet>
  );
}

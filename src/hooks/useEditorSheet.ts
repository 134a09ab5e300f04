import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { useAppState } from './useAppState';
import { useServices } from './useServices';

export interface EditorSheet {
  /** Runs `write`, and closes the sheet once it is stored, at once or after a retry. */
  submit: (write: () => Promise<boolean>) => Promise<void>;
  /** Asks first, then submits `write`. */
  submitDeletion: (question: { title: string; message: string }, write: Write) => Promise<void>;
}

type Write = () => Promise<boolean>;

/** Asks before a sheet closes with changes to `draft`, which holds its fields as plain data. */
export function useEditorSheet(draft: unknown): EditorSheet {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { t } = useLocale();
  const hasWriteFailed = useAppState((state) => state.hasWriteFailed);
  const draftJson = JSON.stringify(draft);
  const [savedJson, setSavedJson] = useState(draftJson);
  const [phase, setPhase] = useState<'editing' | 'writing' | 'submitted'>('editing');
  const isDirty = draftJson !== savedJson;

  usePreventRemove(isDirty, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const isFinished = phase === 'submitted' && !hasWriteFailed && !isDirty;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function submit(write: Write): Promise<void> {
    if (phase === 'writing' || isFinished) return;
    setPhase('writing');
    setSavedJson(draftJson);
    await write();
    setPhase('submitted');
  }

  return {
    submit,
    async submitDeletion(question, write) {
      const isConfirmed = await dialogs.requestConfirmation({
        ...question,
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) await submit(write);
    },
  };
}

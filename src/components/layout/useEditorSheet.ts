import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ConfirmationRequest } from '../../services/dialogs';
import { useConfirmation, useDiscardConfirmation } from './useConfirmation';

type Write = () => Promise<boolean>;
type ConfirmationPrompt = Pick<ConfirmationRequest, 'title' | 'message'>;

export interface EditorSheet {
  /** Runs `write`, and closes the sheet once it is stored, at once or after a retry. */
  submit: (write: Write) => Promise<void>;
  /**
   * Like `submit`, for the draft of an existing record. It skips `write` while the draft is
   * unchanged, since that would overwrite another device's edit.
   */
  submitChanges: (write: Write) => Promise<void>;
  confirmDeletion: (prompt: ConfirmationPrompt) => Promise<boolean>;
  /** Prompts for confirmation, then submits `write`. */
  submitDeletion: (prompt: ConfirmationPrompt, write: Write) => Promise<void>;
}

/** Prompts before a sheet closes with changes to `draft`, which holds its fields as plain data. */
export function useEditorSheet(draft: unknown): EditorSheet {
  const navigation = useNavigation();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const { t } = useLocale();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const draftJson = JSON.stringify(draft);
  const [savedJson, setSavedJson] = useState(draftJson);
  const [phase, setPhase] = useState<'editing' | 'writing' | 'submitted'>('editing');
  const isDirty = draftJson !== savedJson;

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const isFinished = phase === 'submitted' && !hasWriteFailed && !isDirty;
  useEffect(() => {
    // `goBack` closes the top sheet, which is another one while this one is not focused.
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  async function submit(write: Write): Promise<void> {
    if (phase === 'writing' || isFinished) return;
    setPhase('writing');
    setSavedJson(draftJson);
    await write();
    setPhase('submitted');
  }

  function submitChanges(write: Write): Promise<void> {
    return submit(isDirty ? write : store.flushWrites);
  }

  function confirmDeletion(prompt: ConfirmationPrompt): Promise<boolean> {
    const labels = { confirmLabel: t('common.delete'), cancelLabel: t('common.cancel') };
    return requestConfirmation({ ...prompt, ...labels, isDestructive: true });
  }

  async function submitDeletion(prompt: ConfirmationPrompt, write: Write): Promise<void> {
    if (await confirmDeletion(prompt)) await submit(write);
  }

  return { submit, submitChanges, confirmDeletion, submitDeletion };
}

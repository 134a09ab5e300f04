import { useRef } from 'react';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import type { ConfirmationRequest } from '../../services/dialogs';

/** The returned function resolves to `false` while its dialog is open, so a double tap asks once. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  const isDialogOpenRef = useRef(false);
  return async (request) => {
    if (isDialogOpenRef.current) return false;
    isDialogOpenRef.current = true;
    const isConfirmed = await dialogs.requestConfirmation(request);
    isDialogOpenRef.current = false;
    return isConfirmed;
  };
}

/** The returned function asks whether unsaved changes may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const { t } = useLocale();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

import { useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import type { ConfirmationRequest } from '../../services/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { useConfirmation } from '../layout/useConfirmation';
import { Row } from '../ui/Row';

interface DeletionRowProps {
  title: string;
  prompt: Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'>;
  errorMessage: string;
  /** Called after the confirmation. Resolves to `false` if the deletion failed. */
  onDelete: () => Promise<boolean>;
}

/** Deletes stored copies of the user's data. */
export function DeletionRow({ title, prompt, errorMessage, onDelete }: DeletionRowProps) {
  const requestConfirmation = useConfirmation();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const request = { ...prompt, cancelLabel: t('common.cancel'), isDestructive: true };
    if (await requestConfirmation(request)) setHasFailed(!(await onDelete()));
  }

  return (
    <Row
      icon="trash"
      iconColor={getHueColor('amber')}
      title={title}
      trailingIcon={null}
      error={hasFailed ? errorMessage : undefined}
      onPress={confirmDeletion}
    />
  );
}

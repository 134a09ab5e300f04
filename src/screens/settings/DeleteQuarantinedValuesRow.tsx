import { useState } from 'react';
import { Row } from '../../components/ui/Row';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteQuarantinedValues } from '../../store/actions/storageActions';
import { useTheme } from '../../theme/ThemeProvider';

export function DeleteQuarantinedValuesRow() {
  const store = useAppStore();
  const { dialogs } = useServices();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('recovery.deletion.title'),
      message: t('recovery.deletion.message'),
      confirmLabel: t('recovery.deletion.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) setHasFailed(!(await deleteQuarantinedValues(store)));
  }

  return (
    <Row
      icon="trash"
      iconColor={getHueColor('amber')}
      title={t('recovery.deletion.action')}
      trailingIcon={null}
      error={hasFailed ? t('recovery.deletion.failed') : undefined}
      onPress={confirmDeletion}
    />
  );
}

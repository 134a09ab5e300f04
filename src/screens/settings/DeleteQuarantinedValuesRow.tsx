import { DeletionRow } from '../../components/backups/DeletionRow';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteQuarantinedValues } from '../../store/actions/storageActions';

export function DeleteQuarantinedValuesRow() {
  const store = useAppStore();
  const { t } = useLocale();
  return (
    <DeletionRow
      title={t('recovery.deletion.action')}
      prompt={{
        title: t('recovery.deletion.title'),
        message: t('recovery.deletion.message'),
        confirmLabel: t('recovery.deletion.confirm'),
      }}
      errorMessage={t('recovery.deletion.failed')}
      onDelete={() => deleteQuarantinedValues(store)}
    />
  );
}

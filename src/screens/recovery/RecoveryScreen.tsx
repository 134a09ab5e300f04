import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { createDefaultCategories } from '../../domain/records/defaults';
import { RECORD_TYPES } from '../../domain/records/records';
import { useServices } from '../../hooks/useServices';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { JOURNAL_NAME } from '../../store/persistence/journal';
import { canQuarantine } from '../../store/persistence/quarantine';
import { parsePartitionName } from '../../store/persistence/storageFormat';
import { FailureScreen } from './FailureScreen';

function describeSubject(name: string | null, { t, formatDate }: Locale): string {
  if (name === null) return t('recovery.storage');
  if (name === JOURNAL_NAME) return t('recovery.lastChange');
  const month = parsePartitionName(name);
  if (month) return t('recovery.monthEntries', { month: formatDate(`${month}-01`, 'monthYear') });
  return t(`backup.recordTypes.${RECORD_TYPES.find((type) => type === name) ?? 'settings'}`);
}

/** A successful load unmounts this screen, so an attempt that ends with it mounted has failed. */
export function RecoveryScreen() {
  const store = useAppStore();
  const { dialogs } = useServices();
  const readErrors = useStoreState((state) => state.readErrors);
  const locale = useLocale();
  const { t } = locale;
  const [failedAttempt, setFailedAttempt] = useState<'retry' | 'quarantine' | null>(null);

  async function retryLoad(): Promise<void> {
    setFailedAttempt(null);
    await store.load();
    setFailedAttempt('retry');
  }

  async function confirmQuarantine(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('recovery.quarantine.title'),
      message: t('recovery.quarantine.message'),
      confirmLabel: t('recovery.quarantine.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    setFailedAttempt(null);
    await store.quarantineAndLoad(
      createDefaultCategories((key) => t(`onboarding.categories.${key}`)),
    );
    setFailedAttempt('quarantine');
  }

  return (
    <FailureScreen
      title={t('recovery.title')}
      message={t('recovery.message')}
      onRetry={retryLoad}
      footer={
        <>
          {canQuarantine(readErrors) && (
            <Button
              variant="secondary"
              label={t('recovery.quarantine.action')}
              onPress={confirmQuarantine}
            />
          )}
          {failedAttempt && (
            <Notice kind="error" message={t(`recovery.failedAttempts.${failedAttempt}`)} />
          )}
        </>
      }
    >
      <RowGroup>
        {readErrors.map(({ name, cause }) => (
          <Row
            key={name}
            isEmphasized
            title={describeSubject(name, locale)}
            subtitle={t(`recovery.causes.${cause}`)}
          />
        ))}
      </RowGroup>
    </FailureScreen>
  );
}

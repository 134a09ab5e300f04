import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import type { ConfirmationRequest } from '../../services/dialogs';
import type { ExportFormat } from './createExportFile';

interface ExportActionProps {
  format: ExportFormat;
  /** Builds and shares the file. */
  onExport: () => Promise<void>;
  /** Must be confirmed before `onExport` is called. */
  confirmation?: ConfirmationRequest;
  isDisabled?: boolean;
}

/** The export button, with its progress and its error. */
export function ExportAction({ format, onExport, confirmation, isDisabled }: ExportActionProps) {
  const { dialogs, logger } = useServices();
  const { t } = useLocale();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isBusy = status === 'busy';
  useAnnouncement(isBusy ? t('exports.progress') : null);

  async function runExport(): Promise<void> {
    try {
      await onExport();
      setStatus('idle');
    } catch (error) {
      logger.logError(`The ${format} export failed`, error);
      setStatus('failed');
    }
  }

  async function startExport(): Promise<void> {
    if (confirmation && !(await dialogs.requestConfirmation(confirmation))) return;
    setStatus('busy');
    // Building the file blocks the JavaScript thread, so the progress renders first.
    setTimeout(runExport, 0);
  }

  const hasFailed = status === 'failed';
  const idleLabel = hasFailed
    ? t('common.retry')
    : t('exports.action', { format: t(`exports.formats.${format}`) });
  return (
    <>
      {hasFailed && <Notice kind="error" message={t('exports.failed')} />}
      <Button
        icon={hasFailed ? 'refresh' : 'share'}
        label={isBusy ? t('exports.progress') : idleLabel}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => void startExport()}
      />
    </>
  );
}

import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { DateRange } from '../../domain/time/calendarDate';
import { useNow } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { PdfOptions } from '../../pdf/pdfContent';
import { selectReportInput, selectSettings } from '../../store/selectors';
import { createCsvFile, createPdfDocument, type ExportFormat } from './createExportFile';

interface ExportActionProps {
  format: ExportFormat;
  range: DateRange;
  options: PdfOptions;
  includesClassColumn: boolean;
  isDisabled: boolean;
}

/** The button that builds and shares the file, with its progress and its error. */
export function ExportAction({
  format,
  range,
  options,
  includesClassColumn,
  isDisabled,
}: ExportActionProps) {
  const store = useAppStore();
  const { files, logger } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isBusy = status === 'busy';
  useAnnouncement(isBusy ? t('exports.progress') : null);

  async function shareFile(): Promise<void> {
    const state = store.getState();
    const input = { ...selectReportInput(state, range, now), categories: state.categories, locale };
    try {
      await (format === 'csv'
        ? files.shareTextFile(createCsvFile(input, includesClassColumn))
        : files.sharePdf(
            createPdfDocument({ ...input, settings: selectSettings(state), options }),
          ));
      setStatus('idle');
    } catch (error) {
      logger.logError(`The ${format} export failed`, error);
      setStatus('failed');
    }
  }

  function startExport(): void {
    setStatus('busy');
    // Building the file blocks the JavaScript thread, so the progress renders first.
    setTimeout(shareFile, 0);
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
        onPress={startExport}
      />
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { IconChip } from '../../components/IconChip';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { exportRawData } from '../../store/readStorage';
import { useTheme } from '../../theme/ThemeProvider';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Replaces the whole app, and always offers a copy of the stored data. */
export function FailureScreen({ title, message, onRetry, children }: FailureScreenProps) {
  const { storage, files } = useServices();
  const { colors } = useTheme();
  const { t } = useLocale();
  const [exportStatus, setExportStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function shareRawData(): Promise<void> {
    setExportStatus('busy');
    try {
      await files.shareTextFile({
        fileName: 'afterbell-raw-data.json',
        mimeType: 'application/json',
        text: await exportRawData(storage),
      });
      setExportStatus('idle');
    } catch {
      setExportStatus('failed');
    }
  }

  return (
    <Screen width="form">
      <Hero title={title} message={message}>
        <IconChip icon="warning" color={colors.warning} size={72} />
      </Hero>
      {children}
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button
        variant="secondary"
        icon="share"
        label={t('recovery.export')}
        isBusy={exportStatus === 'busy'}
        onPress={shareRawData}
      />
      {exportStatus === 'failed' && <Notice kind="error" message={t('recovery.exportFailed')} />}
    </Screen>
  );
}

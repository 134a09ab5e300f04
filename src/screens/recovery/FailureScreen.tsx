import type { ReactNode } from 'react';
import { useRawDataExport } from '../../components/backups/useRawDataExport';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
  /** Follows the retry and export buttons. */
  footer?: ReactNode;
}

/** Replaces the whole app, and always offers a copy of the stored data. */
export function FailureScreen({ title, message, onRetry, children, footer }: FailureScreenProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { status, shareRawData } = useRawDataExport();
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
        isBusy={status === 'sharing'}
        onPress={shareRawData}
      />
      {status === 'failed' && <Notice kind="error" message={t('recovery.exportFailed')} />}
      {footer}
    </Screen>
  );
}

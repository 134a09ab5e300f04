import { Sheet } from '../../components/layout/Sheet';
import { useRequiredSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import type { AccountDownload } from '../../sync/accountOperations';
import type { SyncCode } from '../../sync/encryption/syncCode';
import { useTheme } from '../../theme/ThemeProvider';
import { useAccountOperation } from './useAccountOperation';
import { useSheetCompletion } from './useSheetCompletion';

export function JoinPreview({ code, download }: { code: SyncCode; download: AccountDownload }) {
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const { colors } = useTheme();
  const { runOperation, isRunning, failure } = useAccountOperation();
  const closeSheet = useSheetCompletion();
  return (
    <Sheet
      title={t('sync.join.title')}
      footer={
        <Button
          label={t('sync.join.confirm')}
          isBusy={isRunning}
          onPress={() => runOperation(() => engine.joinAccount(code, download), closeSheet)}
        />
      }
    >
      {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
      <Hero title={t('sync.join.previewHeadline')} message={t('sync.join.previewMessage')}>
        <IconChip icon="sync" color={colors.accent} size={56} />
      </Hero>
    </Sheet>
  );
}

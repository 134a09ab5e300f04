import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { useBackupExport } from '../backups/useBackupExport';
import { Notice } from '../ui/Notice';
import { ProgressNotice } from '../ui/ProgressNotice';

/** A backup is built from memory, so it holds the changes that the storage lacks. */
function SlowWriteNotice() {
  const { t } = useLocale();
  const { error, exportBackup } = useBackupExport('share');
  return (
    <Notice
      isPinned
      kind="error"
      message={[t('storage.slow'), error].filter(Boolean).join(' ')}
      actions={[{ label: t('backup.create'), onPress: exportBackup }]}
    />
  );
}

function useWriteNotice(): ReactNode {
  const store = useAppStore();
  const { t } = useLocale();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const isWriteSlow = useStoreState((state) => state.isWriteSlow);
  const progress = useStoreState((state) => state.writeProgress);
  if (isWriteSlow) return <SlowWriteNotice />;
  if (hasWriteFailed) {
    const retry = { label: t('common.retry'), onPress: store.flushWrites };
    return <Notice isPinned kind="error" message={t('common.writeFailed')} actions={[retry]} />;
  }
  if (!progress) return null;
  const { storedCount, totalCount } = progress;
  return <ProgressNotice message={t('storage.saving')} value={storedCount} maximum={totalCount} />;
}

/** Every screen and sheet shows it outside its scroll view. */
export function WriteStatusNotice() {
  const notice = useWriteNotice();
  return notice ? <View style={styles.container}>{notice}</View> : null;
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

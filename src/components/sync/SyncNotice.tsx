import { useNavigation } from '@react-navigation/native';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { dismissUnlinkReason, dismissUnreadableRows } from '../../store/actions/syncActions';
import { Notice } from '../ui/Notice';
import { useSyncEngine, useSyncState } from './useSync';

/** Reports the rows that could not be decrypted, until the user dismisses it. */
export function UnreadableRowsNotice() {
  const store = useAppStore();
  const { t } = useLocale();
  const count = useStoreState((state) => state.syncLink?.unreadableRowCount ?? 0);
  if (count === 0) return null;
  return (
    <Notice
      kind="warning"
      message={t('sync.unreadableRows', { count })}
      actions={[{ label: t('sync.dismiss'), onPress: () => dismissUnreadableRows(store) }]}
    />
  );
}

/** The banner that shows for as long as sync is failing, and after the device was unlinked. */
export function SyncNotice() {
  const store = useAppStore();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const state = useSyncState();
  const { t } = useLocale();
  if (!engine) return null;
  const message = t(`sync.states.${state}.message`);
  switch (state) {
    case 'offline':
    case 'failed':
    case 'overQuota':
      return (
        <Notice
          kind={state === 'offline' ? 'info' : 'error'}
          message={message}
          actions={[{ label: t('common.retry'), onPress: engine.requestSync }]}
        />
      );
    case 'needsUpdate':
      return <Notice kind="warning" message={message} />;
    case 'codeChanged':
    case 'deleted':
    case 'keyMissing':
      return (
        <Notice
          kind="warning"
          message={message}
          actions={[
            { label: t('sync.enterCode'), onPress: () => navigation.navigate('JoinSync') },
            { label: t('sync.dismiss'), onPress: () => dismissUnlinkReason(store) },
          ]}
        />
      );
    default:
      return <UnreadableRowsNotice />;
  }
}

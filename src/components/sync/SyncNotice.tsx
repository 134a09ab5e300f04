import { useStore } from 'zustand';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { SyncEngine } from '../../sync/syncEngine';
import { useIsEntitled } from '../subscription/useIsEntitled';
import { Notice } from '../ui/Notice';
import { useSyncEngine } from './useSync';

function SyncErrorNotice({ engine }: { engine: SyncEngine }) {
  const { t } = useLocale();
  const result = useStore(engine.status, (status) => status.result);
  if (result === 'synced' || result === 'off') return null;
  return (
    <Notice
      kind={result === 'offline' ? 'info' : 'error'}
      message={t(`sync.errors.${result}`)}
      actions={[{ label: t('common.retry'), onPress: engine.requestSync }]}
    />
  );
}

/** The banner that shows for as long as sync is on and its last round did not succeed. */
export function SyncNotice() {
  const engine = useSyncEngine();
  const isSyncEnabled = useStoreState((state) => state.preferences.syncEnabled);
  const isEntitled = useIsEntitled();
  return engine && isSyncEnabled && isEntitled ? <SyncErrorNotice engine={engine} /> : null;
}

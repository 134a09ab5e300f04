import type { AppStore } from '../appStore';

export function dismissUnlinkReason(store: AppStore): Promise<boolean> {
  return store.saveDeviceData('syncUnlinkReason', null);
}

export function dismissUnreadableRows(store: AppStore): Promise<boolean> {
  const { syncLink } = store.getState();
  return store.saveDeviceData('syncLink', syncLink && { ...syncLink, unreadableRowCount: 0 });
}

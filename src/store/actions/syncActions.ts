import type { AppStore } from '../appStore';

export function dismissCutOffReason(store: AppStore): Promise<boolean> {
  return store.saveDeviceData('syncCutOffReason', null);
}

export function dismissUnreadableRows(store: AppStore): Promise<boolean> {
  const { syncLink } = store.getState();
  return store.saveDeviceData('syncLink', syncLink && { ...syncLink, unreadableRowCount: 0 });
}

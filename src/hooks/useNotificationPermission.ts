import { useCallback, useState } from 'react';
import type { NotificationPermission } from '../services/notifications';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

interface NotificationPermissionState {
  /** `null` until it has been read. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<NotificationPermission>;
}

/** Reads the permission again on return from the system settings. A failed call counts as denied. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, () => setPermission('denied'));
  }, [notifications]);
  useForegroundEffect(readPermission);

  const requestPermission = useCallback(async () => {
    const answer = await notifications.requestPermission().catch(() => 'denied' as const);
    setPermission(answer);
    return answer;
  }, [notifications]);

  return { permission, requestPermission };
}

import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '../services/notifications';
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

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(setPermission, () => setPermission('denied'));
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  const requestPermission = useCallback(async () => {
    const answer = await notifications.requestPermission().catch(() => 'denied' as const);
    setPermission(answer);
    return answer;
  }, [notifications]);

  return { permission, requestPermission };
}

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
  const { notifications, logger } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, (error: unknown) => {
      logger.logError('Reading the notification permission failed', error);
      setPermission('denied');
    });
  }, [notifications, logger]);
  useForegroundEffect(readPermission);

  const requestPermission = useCallback(async () => {
    const response = await notifications.requestPermission().catch((error: unknown) => {
      logger.logError('Requesting the notification permission failed', error);
      return 'denied' as const;
    });
    setPermission(response);
    return response;
  }, [notifications, logger]);

  return { permission, requestPermission };
}

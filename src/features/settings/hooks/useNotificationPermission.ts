import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import type { PermissionStatus } from '@/services';
import { useServices } from '@/services/useServices';

interface NotificationPermission {
  /** Null until the status is read, and if reading it fails. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the Settings app, since iOS prompts only once. */
  changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function readStatus(): void {
      notifier.getPermissionStatus().then(setStatus, () => setStatus(null));
    }
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [notifier]);

  function changePermission(): void {
    if (status !== 'notDetermined') void Linking.openSettings();
    else notifier.requestPermission().then(setStatus, () => Linking.openSettings());
  }

  return { status, changePermission };
}

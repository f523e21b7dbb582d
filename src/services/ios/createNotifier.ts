import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';

import type { PermissionStatus } from '../HealthStore';
import type { Notifier } from '../Notifier';

function readPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notDetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Call this once, at launch: Notifee accepts one background handler. */
export function createNotifier(): Notifier {
  const handlers = new Set<(runId: string) => void>();
  // The press that launches the app can precede the first subscriber.
  let pendingRunId: string | undefined;

  function deliverPendingPress(): void {
    const runId = pendingRunId;
    if (runId === undefined || handlers.size === 0) return;
    pendingRunId = undefined;
    handlers.forEach((handler) => handler(runId));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) return;
    pendingRunId = detail.notification?.id;
    deliverPendingPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermissionStatus() {
      return readPermissionStatus(await notifee.getNotificationSettings());
    },

    async requestPermission() {
      return readPermissionStatus(await notifee.requestPermission());
    },

    async postRunSaved(runId) {
      await notifee.displayNotification({
        id: runId,
        title: 'Run saved',
        body: 'Tap to see how it went.',
      });
    },

    onRunPress(handler) {
      handlers.add(handler);
      deliverPendingPress();
      return () => handlers.delete(handler);
    },
  };
}

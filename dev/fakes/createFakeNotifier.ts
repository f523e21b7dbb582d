import type { Notifier, PermissionStatus } from '@/services';

import { createEmitter } from './createEmitter';

interface FakeNotifierOptions {
  permission?: PermissionStatus;
  /** The runner's answer to the system prompt. */
  promptResult?: PermissionStatus;
}

export interface FakeNotifier extends Notifier {
  /** The runs whose notification was shown, which requires permission. */
  postedRunIds: string[];
  setPermission(permission: PermissionStatus): void;
  pressNotification(runId: string): void;
  /** Makes `onRunPress` throw, which the app does not expect. */
  setSubscribeFailure(isFailing: boolean): void;
}

export function createFakeNotifier({
  permission = 'notDetermined',
  promptResult = 'granted',
}: FakeNotifierOptions = {}): FakeNotifier {
  const postedRunIds: string[] = [];
  const presses = createEmitter<string>();
  let isSubscribeFailing = false;

  return {
    getPermissionStatus: async () => permission,
    async requestPermission() {
      if (permission === 'notDetermined') permission = promptResult;
      return permission;
    },
    async postRunSaved(runId) {
      if (permission === 'granted') postedRunIds.push(runId);
    },
    onRunPress(handler) {
      if (isSubscribeFailing) throw new Error('Injected onRunPress failure');
      return presses.subscribe(handler);
    },
    postedRunIds,
    setPermission(status) {
      permission = status;
    },
    pressNotification: presses.emit,
    setSubscribeFailure(isFailing) {
      isSubscribeFailing = isFailing;
    },
  };
}

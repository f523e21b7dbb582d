import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createNotifier } from '@/services/ios/createNotifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  default: {
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

function emitEvent(registerObserver, type) {
  const [observer] = registerObserver.mock.lastCall;
  observer({ type, detail: { notification: { id: 'run-1' } } });
}

function collectRunIds(notifier) {
  const runIds = [];
  notifier.onRunPress((runId) => runIds.push(runId));
  return runIds;
}

it.each([
  ['NOT_DETERMINED', 'notDetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports authorization status %s as %s', async (statusName, expected) => {
  const authorizationStatus = AuthorizationStatus[statusName];
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createNotifier().getPermissionStatus()).toBe(expected);
});

it('posts "Run saved" with no health values', async () => {
  await createNotifier().postRunSaved('run-1');

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    id: 'run-1',
    title: 'Run saved',
    body: 'Tap to see how it went.',
  });
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', (methodName) => {
  const runIds = collectRunIds(createNotifier());

  emitEvent(notifee[methodName], EventType.PRESS);

  expect(runIds).toEqual(['run-1']);
});

it('ignores a dismissed notification', () => {
  const runIds = collectRunIds(createNotifier());

  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(runIds).toEqual([]);
});

it('reports the press that launched the app to the first subscriber only', () => {
  const notifier = createNotifier();

  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect([collectRunIds(notifier), collectRunIds(notifier)]).toEqual([['run-1'], []]);
});

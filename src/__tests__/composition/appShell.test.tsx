import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createFakeNotifier, createFakeStorage } from '../../../dev/fakes';
import { createRunSummary } from '../../../dev/synthetic';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const route = '/settings';

it('shows "Page not found" for an unknown route', async () => {
  await renderApp({ route: '/unknown' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

it('leads from an unknown route to the Run screen', async () => {
  await renderApp({ route: '/unknown' });

  await pressButton('Go to Run');

  expect(screen.getByText('Start on Watch')).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function failWrite() {
    const { storage } = await renderApp({ route });
    storage.setWriteFailure(true);
    await selectOption('Relaxed');
    return storage;
  }

  it('shows a banner', async () => {
    await failWrite();

    expect(screen.getByText('Couldn’t save your changes')).toBeOnTheScreen();
  });

  it('loses its banner when a retry succeeds', async () => {
    const storage = await failWrite();
    storage.setWriteFailure(false);

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t save your changes')).toBeNull();
  });
});

describe('an unreadable record', () => {
  it('shows a banner', async () => {
    await renderApp({ storage: createFakeStorage({ 'settings/0': '{' }) });

    expect(screen.getByText('Couldn’t read some data')).toBeOnTheScreen();
  });

  it('has a banner that can be dismissed', async () => {
    await renderApp({ storage: createFakeStorage({ 'settings/0': '{' }) });

    await pressButton('OK');

    expect(screen.queryByText('Couldn’t read some data')).toBeNull();
  });
});

it('asks for an update after a message of a newer protocol', async () => {
  const { watchLink } = await renderApp({ route });

  await act(async () => watchLink.addToInbox('{"protocolVersion":2}'));

  expect(screen.getByText('Update the iPhone app')).toBeOnTheScreen();
});

describe('an invalid message', () => {
  it('shows a banner', async () => {
    const { watchLink } = await renderApp({ route });

    await act(async () => watchLink.addToInbox('{'));

    expect(screen.getByText('Couldn’t read data from your watch')).toBeOnTheScreen();
  });

  it('shows its banner after another one was dismissed', async () => {
    const { watchLink } = await renderApp({ storage: createFakeStorage({ 'settings/0': '{' }) });
    await pressButton('OK');

    await act(async () => watchLink.addToInbox('{'));

    expect(screen.getByText('Couldn’t read data from your watch')).toBeOnTheScreen();
  });
});

it('recovers from an unexpected error on "Try again"', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const notifier = createFakeNotifier();
  notifier.setSubscribeFailure(true);
  await renderApp({ notifier });
  notifier.setSubscribeFailure(false);
  logError.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Start on Watch')).toBeOnTheScreen();
});

it('opens the run of a tapped notification', async () => {
  const cachedSummaries = [createRunSummary({ runId: 'run-7', secondsInWindow: 2412 })];
  const { notifier } = await renderApp({ route, cachedSummaries });

  await act(async () => notifier.pressNotification('run-7'));
  await advanceTime();

  expect(screen.getByText('40:12 in window')).toBeOnTheScreen();
});

it('opens the run of the notification that launched the app', async () => {
  const notifier = createFakeNotifier();
  jest.spyOn(notifier, 'onRunPress').mockImplementationOnce((handler) => {
    handler('run-7');
    return () => {};
  });
  const cachedSummaries = [createRunSummary({ runId: 'run-7', secondsInWindow: 2412 })];

  await renderApp({ notifier, cachedSummaries });

  expect(screen.getByText('40:12 in window')).toBeOnTheScreen();
});

it('limits the back swipe to the edge of the screen', async () => {
  await renderApp({ route: '/interval-plans/new' });

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});

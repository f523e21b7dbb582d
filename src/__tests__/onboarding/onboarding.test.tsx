import { act, screen } from '@testing-library/react-native';

import { createFakeHealthStore } from '../../../dev/fakes';
import { renderApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const FIRST_LAUNCH = { hasCompletedOnboarding: false };

describe('health access', () => {
  it('is not requested before the runner taps', async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    const requestRead = jest.spyOn(healthStore, 'requestRead');

    await renderApp({ ...FIRST_LAUNCH, healthStore });

    expect(requestRead).not.toHaveBeenCalled();
  });

  it('leads to the Run screen once granted', async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    await renderApp({ ...FIRST_LAUNCH, healthStore });

    await pressButton('Allow health access');

    expect(screen.getByText('Start on Watch')).toBeOnTheScreen();
  });

  it('is not offered when the watch has already granted it', async () => {
    await renderApp(FIRST_LAUNCH);

    expect(screen.queryByText('Allow health access')).toBeNull();
    expect(screen.getByText('Get started')).toBeOnTheScreen();
  });

  it('is checked again before the prompt', async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    const requestRead = jest.spyOn(healthStore, 'requestRead');
    await renderApp({ ...FIRST_LAUNCH, healthStore });
    healthStore.setPermission('granted');

    await pressButton('Allow health access');

    expect(requestRead).not.toHaveBeenCalled();
  });

  it('explains a refusal, and lets the runner continue', async () => {
    const healthStore = createFakeHealthStore({
      permission: 'notDetermined',
      promptResult: 'denied',
    });
    await renderApp({ ...FIRST_LAUNCH, healthStore });

    await pressButton('Allow health access');

    expect(screen.getByText('Health access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get started' })).toBeEnabled();
  });

  it('shows an error when requestRead rejects', async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    jest.spyOn(healthStore, 'requestRead').mockRejectedValue(new Error('Unavailable'));
    await renderApp({ ...FIRST_LAUNCH, healthStore });

    await pressButton('Allow health access');

    expect(screen.getByText('Couldn’t open Health. Please try again.')).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    await renderApp({ ...FIRST_LAUNCH, healthStore });

    await pressButton('Not now');

    expect(screen.getByText('Start on Watch')).toBeOnTheScreen();
  });
});

it.each([
  ['unpaired', 'Pair a watch to use cues'],
  ['appNotInstalled', 'Install Holdpace on your watch'],
])('explains the pairing status %s', async (connection, expectedText) => {
  await renderApp({ ...FIRST_LAUNCH, connection });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('removes the pairing message when a watch is paired', async () => {
  const { watchLink } = await renderApp({ ...FIRST_LAUNCH, connection: 'unpaired' });

  await act(async () => watchLink.setConnection('reachable'));

  expect(screen.queryByText('Pair a watch to use cues')).toBeNull();
});

it('sends the chosen warm-up to the watch', async () => {
  const { watch } = await renderApp(FIRST_LAUNCH);

  await selectOption('5 min');

  expect(watch.getSettings()).toMatchObject({ warmUpMuteDurationS: 300 });
});

it.each([
  '/zones',
  '/saved-windows',
  '/interval-plans/new',
  '/interval-plans/1',
  '/runs/1',
  '/help',
])('is shown for a link to %s', async (route) => {
  await renderApp({ ...FIRST_LAUNCH, route });

  expect(screen.getByText('Get started')).toBeOnTheScreen();
});

it('is shown for an unknown link', async () => {
  await renderApp({ ...FIRST_LAUNCH, route: '/unknown' });

  expect(screen.getByText('Get started')).toBeOnTheScreen();
});

it('is not shown at the next launch', async () => {
  const { storage } = await renderApp(FIRST_LAUNCH);
  await pressButton('Get started');
  screen.unmount();

  await renderApp({ storage });

  expect(screen.getByText('Start on Watch')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createFakeNotifier } from '../../../dev/fakes';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, pressButton, selectOption } from '../support/userActions';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const route = '/settings';

async function editProfile(rowName: RegExp, text: string) {
  await pressButton(rowName);
  enterText(/Your age|Beats per minute/, text);
  await pressButton('Save');
}

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode: 'IE' }]);
});

describe('units', () => {
  it.each([
    ['US', 'mi'],
    ['DE', 'km'],
  ])('in region %s start as %s', async (regionCode, name) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode }]);

    await renderApp({ route });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('apply to the pace margin in the description of the sensitivity', async () => {
    await renderApp({ route, settings: { units: 'mi', sensitivity: 'relaxed' } });

    expect(screen.getByText(/8 seconds at 5 bpm .* 12 seconds at 32 s\/mi/)).toBeOnTheScreen();
  });
});

describe('acceptance check 11: units changed while the watch is unreachable', () => {
  async function selectMilesWhileUnreachable() {
    const services = await renderApp({ route });
    await act(async () => services.watchLink.setConnection('unreachable'));
    await selectOption('mi');
    return services;
  }

  it('show "Waiting for watch"', async () => {
    const { watch } = await selectMilesWhileUnreachable();

    expect(screen.getByText('Waiting for watch')).toBeOnTheScreen();
    expect(watch.getSettings()).toMatchObject({ units: 'km' });
  });

  it('reach the watch when it reconnects', async () => {
    const { watch, watchLink } = await selectMilesWhileUnreachable();

    await act(async () => watchLink.setConnection('reachable'));

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(watch.getSettings()).toMatchObject({ units: 'mi' });
  });
});

it.each([
  ['Tick Ring', { displayDefault: 'ring' }],
  ['Tuner', { displayDefault: 'tuner' }],
  ['Relaxed', { sensitivity: 'relaxed' }],
  ['10 min', { warmUpMuteDurationS: 600 }],
])('sends the option "%s" to the watch', async (name, expected) => {
  const { watch } = await renderApp({ route });

  await selectOption(name);

  expect(watch.getSettings()).toMatchObject(expected);
});

it('turns off "Quiet when stopped"', async () => {
  const { watch } = await renderApp({ route });

  fireEvent(screen.getByLabelText('Quiet when stopped'), 'valueChange', false);
  await advanceTime();

  expect(watch.getSettings()).toMatchObject({ isQuietWhenStopped: false });
});

describe('the heart-rate profile', () => {
  it('shows the maximum that follows from the age', async () => {
    await renderApp({ route });

    await editProfile(/^Age/, ' 40');

    expect(screen.getByText('180, from age')).toBeOnTheScreen();
  });

  it('sends personal zones to the watch', async () => {
    const { watch } = await renderApp({ route });

    await editProfile(/^Maximum heart rate/, '190');
    await editProfile(/^Resting heart rate/, '50');

    expect(watch.getSettings()?.zoneBounds).toEqual([120, 134, 148, 162, 176, 190]);
  });

  it('clears the maximum for blank input', async () => {
    const { watch } = await renderApp({ route, settings: { maxHr: 190 } });

    await editProfile(/^Maximum heart rate/, ' ');

    expect(watch.getSettings()).toMatchObject({ maxHr: null });
  });

  it.each([
    [/^Age/, '', 'Enter a whole number from 10 to 100'],
    [/^Maximum heart rate/, '221', 'Enter a whole number from 120 to 220'],
    [/^Resting heart rate/, '50,5', 'Enter a whole number from 30 to 90'],
  ])('refuses %s typed as "%s"', async (rowName, text, expectedMessage) => {
    const settings = { age: 40, maxHr: 190, restingHr: 60 };
    const { watch } = await renderApp({ route, settings });

    await editProfile(rowName, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(watch.getSettings()).toMatchObject(settings);
  });
});

describe('with no watch', () => {
  it('is read-only', async () => {
    await renderApp({ route, connection: 'unpaired' });

    expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
    expect(screen.queryByRole('button', { name: /^Age/ })).toBeNull();
  });

  it('becomes editable when a watch is paired', async () => {
    const { watchLink } = await renderApp({ route, connection: 'unpaired' });

    await act(async () => watchLink.setConnection('reachable'));

    expect(screen.getByRole('radio', { name: 'mi' })).toBeEnabled();
  });
});

describe('Notifications', () => {
  it('asks for no permission before a tap', async () => {
    const { notifier } = await renderApp({ route });

    expect(await notifier.getPermissionStatus()).toBe('notDetermined');
  });

  it('shows "On" once permission is granted', async () => {
    await renderApp({ route });

    await pressButton(/^Notifications/);

    expect(screen.getByText('On')).toBeOnTheScreen();
  });

  it('opens the Settings app after a refusal', async () => {
    await renderApp({ route, notifier: createFakeNotifier({ permission: 'denied' }) });

    await pressButton(/^Notifications/);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it('opens the help page', async () => {
  await renderApp({ route });

  await pressButton(/^Help/);

  expect(screen.getByText('Check your headphones')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { SAMPLE_SAVED_WINDOWS, SAMPLE_WINDOWS } from '../../../dev/synthetic';
import { holdTrack } from '../support/dragTrack';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

async function renderDuringRun({ route, settings, liveRun } = {}) {
  const services = await renderApp({
    route,
    settings: { savedWindows: SAMPLE_SAVED_WINDOWS, ...settings },
  });
  services.watch.startRun(liveRun);
  await advanceTime(1);
  return services;
}

describe('Start on Watch', () => {
  it('acceptance check 6: shows "Running on watch" once a reachable watch starts', async () => {
    await renderApp();

    await pressButton('Start on Watch');

    expect(screen.getByText('Running on watch')).toBeOnTheScreen();
  });

  it('shows "Starting…" until the timeout', async () => {
    await renderApp({ connection: 'unreachable' });

    await pressButton('Start on Watch');
    await advanceTime(9999);

    expect(screen.getByRole('button', { name: 'Starting…' })).toBeDisabled();
  });

  it('asks to open the watch app after 10 s', async () => {
    await renderApp({ connection: 'unreachable' });

    await pressButton('Start on Watch');
    await advanceTime(10_000);

    expect(screen.getByText('Open the app on your watch')).toBeOnTheScreen();
  });

  it('shows "Running on watch" for a reply after the timeout', async () => {
    const { watchLink } = await renderApp({ connection: 'unreachable' });
    await pressButton('Start on Watch');
    await advanceTime(15_000);

    act(() => watchLink.setConnection('reachable'));
    await advanceTime();

    expect(screen.getByText('Running on watch')).toBeOnTheScreen();
  });

  it.each([
    ['health', 'Allow health access on your watch'],
    ['location', 'Allow location on your watch'],
  ])('names a missing %s permission', async (permission, expected) => {
    const { watch } = await renderApp();
    await selectOption('Pace');
    watch.setMissingPermission(permission);

    await pressButton('Start on Watch');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('indoors', () => {
  it('launches an indoor workout', async () => {
    const { watchLink } = await renderApp();
    const launchWatchApp = jest.spyOn(watchLink, 'launchWatchApp');

    await selectOption('Indoor');
    await pressButton('Start on Watch');

    expect(launchWatchApp).toHaveBeenCalledWith({ isIndoor: true });
  });

  it('refuses to start with a pace window', async () => {
    await renderApp({ settings: { environment: 'indoor' } });

    await selectOption('Pace');

    expect(screen.getByText('Pace needs GPS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start on Watch' })).toBeDisabled();
  });

  it('refuses a pace window during a run', async () => {
    const { watch } = await renderDuringRun({ settings: { environment: 'indoor' } });

    await selectOption('Pace');
    await pressButton('OK');

    expect(watch.getSettings().activeWindow.metric).toBe('hr');
  });
});

describe('the live card', () => {
  it('shows the word, value and totals of the watch', async () => {
    const totals = { durationS: 768, distanceM: 2310, secondsInWindow: 91, secondsMoving: 100 };

    await renderDuringRun({ liveRun: { statusLabel: 'Ease off', displayedValue: 161, ...totals } });

    expect(screen.getByTestId('live-run')).toHaveTextContent(
      'Ease off161bpm12:48 · 2.31 km · 91% in window'
    );
  });

  it('disappears when the run ends', async () => {
    const { watch } = await renderDuringRun();

    watch.endRun();
    await advanceTime();

    expect(screen.queryByTestId('live-run')).toBeNull();
  });
});

describe('a window changed during a run', () => {
  it('reaches the watch', async () => {
    const { watch } = await renderDuringRun();

    await pressButton('Increase High');

    expect(watch.getSettings().activeWindow.high).toBe(151);
  });

  it.each([
    ['the toggle', '/', () => selectOption('Pace')],
    ['a chip', '/', () => pressButton(/^Tempo/)],
    ['the saved list', '/saved-windows', () => pressButton(/^Tempo/)],
  ])('asks before %s changes the metric', async (_name, route, selectPace) => {
    await renderDuringRun({ route });

    await selectPace();

    expect(screen.getByText('Switch this run to pace?')).toBeOnTheScreen();
  });

  it('asks before a zone changes the metric', async () => {
    const window = { metric: 'pace', mode: 'max', low: 300 };
    await renderDuringRun({ route: '/zones', settings: { age: 40 }, liveRun: { window } });

    await pressButton(/^Z3/);

    expect(screen.getByText('Switch this run to heart rate?')).toBeOnTheScreen();
  });

  it('changes the metric on confirmation', async () => {
    const { watch } = await renderDuringRun();

    await selectOption('Pace');
    await pressButton('Switch');

    expect(watch.getSettings().activeWindow.metric).toBe('pace');
  });

  it('keeps the metric on Cancel', async () => {
    const { watch } = await renderDuringRun();

    await selectOption('Pace');
    await pressButton('Cancel');

    expect(watch.getSettings().activeWindow.metric).toBe('hr');
  });
});

describe('the window editor during an interval step', () => {
  const liveRun = {
    stepLabel: 'Work 2/4',
    window: { metric: 'hr', mode: 'range', low: 155, high: 168 },
  };

  it('shows the window of the step', async () => {
    await renderDuringRun({ liveRun });

    expect(screen.getByLabelText('Target 155–168 bpm')).toBeOnTheScreen();
  });

  it('sends an edit of that window', async () => {
    const { watch } = await renderDuringRun({ liveRun });

    await pressButton('Increase High');

    expect(watch.getSettings().activeWindow).toMatchObject({ low: 155, high: 169 });
  });

  it('shows an edit before the watch acknowledges it', async () => {
    const { watchLink } = await renderDuringRun({ liveRun });
    act(() => watchLink.setConnection('slow'));

    await pressButton('Increase High');

    expect(screen.getByLabelText('Target 155–169 bpm')).toBeOnTheScreen();
  });

  it('applies the steady window to the step', async () => {
    const settings = { activeWindow: SAMPLE_WINDOWS.easy };
    await renderDuringRun({ settings, liveRun });

    await pressButton(/^Easy run/);

    expect(screen.getByLabelText('Target 126–144 bpm')).toBeOnTheScreen();
  });

  it('does not change the step when its window is saved', async () => {
    await renderDuringRun({ liveRun });

    await pressButton('Save window');
    await pressButton('Save');

    expect(screen.getByLabelText('Target 155–168 bpm')).toBeOnTheScreen();
  });

  it('follows the next step after an edit', async () => {
    const { watch } = await renderDuringRun({ liveRun });
    await pressButton('Increase High');

    watch.startRun({ stepLabel: 'Cool-down', window: { metric: 'hr', mode: 'max', high: 140 } });
    await advanceTime();

    expect(screen.getByLabelText('Target Max 140 bpm')).toBeOnTheScreen();
  });

  it('cancels a drag when the step changes', async () => {
    const { watch } = await renderDuringRun({ liveRun });
    await holdTrack({ fromX: 150, toX: 175 });

    watch.startRun({ stepLabel: 'Work 3/4' });
    await advanceTime();

    expect(screen.getByLabelText('Target 155–168 bpm')).toBeOnTheScreen();
  });

  it('says that a step has no cues', async () => {
    await renderDuringRun({ liveRun: { stepLabel: 'Recover 2/4', window: undefined } });

    expect(screen.getByText(/^Recover 2\/4 has no cues/)).toBeOnTheScreen();
  });
});

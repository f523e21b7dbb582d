import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { dragTrack, holdTrack, moveTouch } from '../support/dragTrack';
import { advanceTime, renderApp } from '../support/renderApp';
import { performAccessibilityAction, pressButton, selectOption } from '../support/userActions';

jest.mock('expo-haptics');

/** Drags the low marker of 141–151 to 150. */
async function renderNarrowWindow() {
  const activeWindow = { metric: 'hr', mode: 'range', low: 141, high: 151 };
  const services = await renderApp({ settings: { activeWindow } });
  await dragTrack({ fromX: 125, toX: 170 });
  return services;
}

describe('dragging', () => {
  it('updates the bounds on screen before the release', async () => {
    await renderApp();

    await holdTrack({ fromX: 200, toX: 225 });

    expect(screen.getByLabelText('Target 130–155 bpm')).toBeOnTheScreen();
  });

  it.each([
    ['screen', 'Saved windows'],
    ['track', 'Speed up'],
  ])('does not render the %s for a step', async (_name, text) => {
    await renderApp();
    await holdTrack({ fromX: 200, toX: 210 });
    const { props } = screen.getByText(text, { includeHiddenElements: true });

    await moveTouch(225);

    expect(screen.getByText(text, { includeHiddenElements: true }).props).toBe(props);
  });

  it('plays one haptic for each whole step', async () => {
    await renderApp();
    await holdTrack({ fromX: 200, toX: 210 });
    selectionAsync.mockClear();

    await moveTouch(211);
    await moveTouch(215);

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('writes nothing to storage before the release', async () => {
    const { storage } = await renderApp();
    const entriesBeforeDrag = new Map(storage.entries);

    await holdTrack({ fromX: 200, toX: 225 });

    expect(storage.entries).toEqual(entriesBeforeDrag);
  });

  it('sends no message before the release', async () => {
    const { watchLink } = await renderApp();
    const send = jest.spyOn(watchLink, 'send');

    await holdTrack({ fromX: 200, toX: 225 });

    expect(send).not.toHaveBeenCalled();
  });

  it('sends the window to the watch on release', async () => {
    const { watch } = await renderApp();

    await dragTrack({ fromX: 150, toX: 175 });

    expect(watch.getSettings().activeWindow).toMatchObject({ low: 135, high: 155 });
  });
});

describe('a window that is too narrow', () => {
  it('acceptance check 7: disables Save with "Window too narrow" at 150–151', async () => {
    await renderNarrowWindow();

    expect(screen.getByLabelText('Target 150–151 bpm')).toBeOnTheScreen();
    expect(screen.getByText('Window too narrow')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save window' })).toBeDisabled();
  });

  it('disables Start', async () => {
    await renderNarrowWindow();

    expect(screen.getByRole('button', { name: 'Start on Watch' })).toBeDisabled();
  });

  it('never reaches the watch', async () => {
    const { watch } = await renderNarrowWindow();

    expect(watch.getSettings().activeWindow).toMatchObject({ low: 141, high: 151 });
  });

  it('applies once it is wide enough', async () => {
    const { watch } = await renderNarrowWindow();

    await pressButton('Increase High');
    await pressButton('Increase High');

    expect(watch.getSettings().activeWindow).toMatchObject({ low: 150, high: 153 });
  });
});

describe('metric and mode', () => {
  it.each([
    ['Heart rate', 'Max', 'Target Max 150 bpm'],
    ['Heart rate', 'Min', 'Target Min 130 bpm'],
    ['Pace', 'Window', 'Target 5:30–6:00 /km'],
    ['Pace', 'Max', 'Target Max 5:30 /km'],
    ['Pace', 'Min', 'Target Min 6:00 /km'],
  ])('opens %s, %s with its default', async (metric, mode, expected) => {
    await renderApp({ settings: { units: 'km' } });

    await selectOption(metric);
    await selectOption(mode);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('restores the last bounds of a mode', async () => {
    await renderApp();
    await pressButton('Decrease Low');

    await selectOption('Max');
    await selectOption('Window');

    expect(screen.getByLabelText('Target 129–150 bpm')).toBeOnTheScreen();
  });
});

describe('steppers and markers', () => {
  it('steps a pace by one displayed second per mile', async () => {
    const activeWindow = { metric: 'pace', mode: 'max', low: 335 };
    await renderApp({ settings: { units: 'mi', activeWindow } });

    await pressButton('Increase Fastest');

    expect(screen.getByLabelText('Target Max 9:00 /mi')).toBeOnTheScreen();
  });

  it('sends no message while a stepper is held', async () => {
    const { watchLink } = await renderApp();
    const send = jest.spyOn(watchLink, 'send');

    fireEvent(screen.getByRole('button', { name: 'Increase High' }), 'longPress');
    await advanceTime(100);

    expect(screen.getByLabelText('Target 130–152 bpm')).toBeOnTheScreen();
    expect(send).not.toHaveBeenCalled();
  });

  it('has no growing value, which on iOS would wrap the steppers onto two rows', async () => {
    await renderApp();

    expect(screen.getByLabelText('Low 130')).not.toHaveStyle({ flexGrow: 1 });
  });

  it('disables a stepper at the limit of the metric', async () => {
    await renderApp({ settings: { activeWindow: { metric: 'hr', mode: 'max', high: 220 } } });

    expect(screen.getByRole('button', { name: 'Increase Max' })).toBeDisabled();
  });

  it('adjusts a marker through VoiceOver', async () => {
    const { watch } = await renderApp();

    await performAccessibilityAction(screen.getByRole('adjustable', { name: 'Low' }), 'increment');

    expect(watch.getSettings().activeWindow.low).toBe(131);
  });
});

describe('without a watch', () => {
  it.each([
    ['radio', 'Pace'],
    ['radio', 'Indoor'],
    ['adjustable', 'Low'],
    ['button', 'Increase High'],
    ['button', 'Save window'],
    ['button', 'Start on Watch'],
  ])('disables the %s "%s"', async (role, name) => {
    await renderApp({ connection: 'unpaired' });

    expect(screen.getByRole(role, { name })).toBeDisabled();
  });
});

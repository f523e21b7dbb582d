import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SAMPLE_SAVED_WINDOWS } from '../../../dev/synthetic';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '../support/userActions';

function renderSavedWindows(savedWindows = SAMPLE_SAVED_WINDOWS) {
  return renderApp({ route: '/saved-windows', settings: { savedWindows } });
}

function listNames(watch) {
  return watch.getSettings().savedWindows.map(({ name }) => name);
}

async function saveWindowAs(text) {
  await pressButton('Save window');
  enterText(/^Name/, text);
  await pressButton('Save');
}

async function deleteWindow(name) {
  await pressButton(`Options for ${name}`);
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('Save window', () => {
  it.each([
    ['trims a name', '  Long   run ', 'Long run'],
    ['names a blank one after its bounds', '', '130–150 bpm'],
    ['limits a name to 40 characters', 'a'.repeat(200), 'a'.repeat(40)],
    ['keeps emoji', '🏃‍♀️ Hills', '🏃‍♀️ Hills'],
  ])('%s', async (_name, text, expected) => {
    const { watch } = await renderApp();

    await saveWindowAs(text);

    expect(listNames(watch)).toEqual([expected]);
  });

  it('appends to the list', async () => {
    const { watch } = await renderApp({ settings: { savedWindows: SAMPLE_SAVED_WINDOWS } });

    await saveWindowAs('Hills');

    expect(listNames(watch)).toEqual(['Easy run', 'Tempo', 'Recovery', 'Hills']);
  });

  it('names the active window', async () => {
    const { watch } = await renderApp();

    await saveWindowAs('Hills');

    expect(watch.getSettings().activeWindow.name).toBe('Hills');
  });

  it('keeps 9:00 /mi after a switch to km and back', async () => {
    const activeWindow = { metric: 'pace', mode: 'max', low: 335 };
    await renderApp({ settings: { units: 'mi', activeWindow } });
    await pressButton('Increase Fastest');
    await saveWindowAs('Steady');

    act(() => router.navigate('/settings'));
    await selectOption('km');
    await selectOption('mi');
    act(() => router.navigate('/saved-windows'));

    expect(screen.getByText('Pace · Max 9:00 /mi')).toBeOnTheScreen();
  });

  it('refuses a 201st window', async () => {
    const savedWindows = Array.from({ length: 200 }, (_, sortIndex) => ({
      ...SAMPLE_SAVED_WINDOWS[0],
      id: `window-${sortIndex}`,
      sortIndex,
    }));
    await renderApp({ settings: { savedWindows } });

    await pressButton('Save window');

    expect(screen.getByText('You can keep 200 windows')).toBeOnTheScreen();
  });
});

describe('Saved windows', () => {
  it('shows the empty state', async () => {
    await renderSavedWindows([]);

    expect(screen.getByText('No saved windows yet')).toBeOnTheScreen();
  });

  it('applies a tapped window on the Run screen', async () => {
    await renderSavedWindows();

    await pressButton(/^Tempo/);

    expect(screen.getByLabelText('Target 4:45–5:00 /km')).toBeOnTheScreen();
  });

  it('renames a window', async () => {
    const { watch } = await renderSavedWindows();

    await pressButton('Options for Tempo');
    await pressButton('Rename');
    enterText(/^Name/, 'Half marathon pace');
    await pressButton('Save');

    expect(listNames(watch)).toEqual(['Easy run', 'Half marathon pace', 'Recovery']);
  });

  it('deletes a window after confirmation', async () => {
    const { watch } = await renderSavedWindows();

    await deleteWindow('Tempo');

    expect(listNames(watch)).toEqual(['Easy run', 'Recovery']);
  });

  it('keeps a window whose deletion is canceled', async () => {
    const { watch } = await renderSavedWindows();

    await pressButton('Options for Tempo');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(listNames(watch)).toEqual(['Easy run', 'Tempo', 'Recovery']);
  });

  it.each([
    ['moveUp', ['Tempo', 'Easy run', 'Recovery']],
    ['moveDown', ['Easy run', 'Recovery', 'Tempo']],
  ])('reorders by the accessibility action %s', async (actionName, expected) => {
    const { watch } = await renderSavedWindows();

    await performAccessibilityAction(screen.getByRole('button', { name: /^Tempo/ }), actionName);

    expect(listNames(watch)).toEqual(expected);
  });
});

it('restores the last bounds without the name of a deleted window', async () => {
  const { watch } = await renderApp({ settings: { savedWindows: SAMPLE_SAVED_WINDOWS } });
  await pressButton(/^Tempo/);
  await selectOption('Heart rate');
  await pressButton('See all');
  await deleteWindow('Tempo');
  await pressButton('Back');

  await selectOption('Pace');

  expect(watch.getSettings().activeWindow).toEqual({
    metric: 'pace',
    mode: 'range',
    low: 285,
    high: 300,
  });
});

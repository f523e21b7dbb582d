import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_PLAN } from '../../../dev/synthetic';
import { dragTrack } from '../support/dragTrack';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, selectOption } from '../support/userActions';

async function openStep(buttonName) {
  const services = await renderApp({
    route: `/interval-plans/${SAMPLE_PLAN.id}`,
    settings: { intervalPlans: [SAMPLE_PLAN] },
  });
  await pressButton(buttonName);
  return services;
}

async function saveAndGetRepeatSteps(watch, submitLabel = 'Done') {
  await pressButton(submitLabel);
  await pressButton('Save');
  return watch.getSettings().intervalPlans[0].blocks[1].steps;
}

it('stores a typed distance', async () => {
  const { watch } = await openStep(/^Work/);

  await selectOption('Distance');
  enterText('Length', '0,8 km');
  const [work] = await saveAndGetRepeatSteps(watch);

  expect(work.end).toEqual({ type: 'distance', distanceM: 800 });
});

it('stores a dragged window', async () => {
  const { watch } = await openStep(/^Work/);

  await dragTrack({ fromX: 150, toX: 160 });
  const [work] = await saveAndGetRepeatSteps(watch);

  expect(work.window).toMatchObject({ low: 157, high: 170 });
});

it('stores no window with cues off', async () => {
  const { watch } = await openStep(/^Work/);

  fireEvent(screen.getByRole('switch', { name: 'Cues' }), 'valueChange', false);
  const [work] = await saveAndGetRepeatSteps(watch);

  expect(work.window).toBeUndefined();
});

it('ends a recovery by heart rate, with a time limit', async () => {
  const { watch } = await openStep(/^Recover/);

  await selectOption('Heart rate');
  enterText('Down to (bpm)', '125');
  const [, recovery] = await saveAndGetRepeatSteps(watch);

  expect(recovery.end).toEqual({ type: 'heartRate', bpm: 125, timeLimitS: 150 });
});

it('ends by time once a heart-rate recovery becomes work', async () => {
  await openStep(/^Recover/);
  await selectOption('Heart rate');

  await selectOption('Work');

  expect(screen.getByText('Ends after 2 min 30 s.')).toBeOnTheScreen();
});

it('adds a step to a repeat', async () => {
  const { watch } = await openStep('Add to repeat');

  await selectOption('Button');
  const steps = await saveAndGetRepeatSteps(watch, 'Add');

  expect(steps[2].end).toEqual({ type: 'button' });
});

it('removes a step', async () => {
  const { watch } = await openStep(/^Work/);

  const steps = await saveAndGetRepeatSteps(watch, 'Remove step');

  expect(steps).toMatchObject([{ kind: 'recovery' }]);
});

it('explains a duration that it cannot parse', async () => {
  await openStep(/^Work/);

  enterText('Duration', '4:75');
  await pressButton('Done');

  expect(screen.getByText('Enter a time like 4:30, 90 s or 10 min.')).toBeOnTheScreen();
});

it('refuses a window that is too narrow', async () => {
  await openStep(/^Work/);

  await dragTrack({ fromX: 100, toX: 200 });
  await pressButton('Done');

  expect(screen.getByText('Window too narrow')).toBeOnTheScreen();
});

it('returns to the workout on Back', async () => {
  await openStep(/^Work/);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Threshold repeats' })).toBeOnTheScreen();
});

it('asks before Back discards typed text', async () => {
  await openStep(/^Work/);
  enterText('Duration', '5');

  await pressButton('Back');

  expect(screen.getByText('Your edits to this step haven’t been saved.')).toBeOnTheScreen();
});

it('explains an invalid duration when the keyboard closes', async () => {
  await openStep(/^Work/);
  enterText('Duration', '2 s');

  fireEvent(screen.getByLabelText('Duration'), 'endEditing');

  expect(screen.getByText('Enter 5 s to 6 h.')).toBeOnTheScreen();
});

it.each([
  ['32 s', 'A step this short may end before a pace cue can start'],
  ['33 s', 'Taps keep you on target'],
])('describes the cues of a pace step of %s', async (text, expected) => {
  await openStep(/^Work/);
  await selectOption('Pace');

  enterText('Duration', text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { SAMPLE_PLAN } from '../../../dev/synthetic';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, selectOption } from '../support/userActions';

function renderIntervals(settings = { intervalPlans: [SAMPLE_PLAN] }) {
  return renderApp({ route: '/intervals', settings });
}

async function openPlan(blocks = SAMPLE_PLAN.blocks) {
  const services = await renderIntervals({ intervalPlans: [{ ...SAMPLE_PLAN, blocks }] });
  await pressButton(/^Threshold repeats/);
  return services;
}

async function saveAndGetBlocks(watch) {
  await pressButton('Save');
  return watch.getSettings().intervalPlans[0].blocks;
}

describe('the list', () => {
  it('shows the empty state', async () => {
    await renderIntervals({});

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  it('saves a template with targets from the zones of the runner', async () => {
    const { watch } = await renderIntervals({ maxHr: 200 });

    await pressButton(/^4 × 4 min/);
    const blocks = await saveAndGetBlocks(watch);

    expect(blocks[1].steps[0].window).toMatchObject({ low: 170, high: 190 });
  });

  it('renames a workout', async () => {
    await renderIntervals();

    await pressButton('Options for Threshold repeats');
    await pressButton('Rename');
    enterText(/^Name/, 'Tuesday track');
    await pressButton('Save');

    expect(screen.getByText('Tuesday track')).toBeOnTheScreen();
  });

  it('deletes a workout after confirmation', async () => {
    const { watch } = await renderIntervals();

    await pressButton('Options for Threshold repeats');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(watch.getSettings().intervalPlans).toEqual([]);
  });

  it('refuses a 101st workout', async () => {
    const intervalPlans = Array.from({ length: 100 }, (_, index) => ({
      ...SAMPLE_PLAN,
      id: `plan-${index}`,
    }));
    const route = '/interval-plans/new?templateId=run-walk';

    await renderApp({ route, settings: { intervalPlans } });

    expect(screen.getByText('You can keep 100 workouts')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('the workout editor', () => {
  it('reports an unknown id', async () => {
    await renderApp({ route: '/interval-plans/missing' });

    expect(screen.getByText('Workout not found')).toBeOnTheScreen();
  });

  it('cannot save a workout with no steps', async () => {
    await renderApp({ route: '/interval-plans/new' });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('returns to the updated list on Save', async () => {
    await openPlan();

    await pressButton('More repeats');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '49 min · 24 min of work' })).toBeOnTheScreen();
  });

  it('refuses more than 200 expanded steps', async () => {
    await openPlan([{ ...SAMPLE_PLAN.blocks[1], repeatCount: 100 }]);

    await pressButton('Add repeat');

    expect(screen.getByText('This one has 208, counting repeats.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['Move Repeat up', [['work', 'recovery'], ['warmUp'], ['coolDown']]],
    ['Move Work down', [['warmUp'], ['recovery', 'work'], ['coolDown']]],
    ['Remove Recover', [['warmUp'], ['work'], ['coolDown']]],
    ['Remove Repeat', [['warmUp'], ['coolDown']]],
  ])('applies "%s"', async (buttonName, expected) => {
    const { watch } = await openPlan();

    await pressButton('Reorder');
    await pressButton(buttonName);
    const blocks = await saveAndGetBlocks(watch);

    expect(blocks.map(({ steps }) => steps.map(({ kind }) => kind))).toEqual(expected);
  });

  it('keeps unsaved edits on "Keep editing"', async () => {
    await openPlan();
    await pressButton('More repeats');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('4×')).toBeOnTheScreen();
  });

  it('drops unsaved edits on "Discard"', async () => {
    await openPlan();
    await pressButton('More repeats');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('40 min 30 s · 18 min of work')).toBeOnTheScreen();
  });

  it('starts the workout on the watch', async () => {
    await openPlan();

    await pressButton('Start on Watch');

    expect(screen.getByTestId('live-run')).toHaveTextContent(/Warm-up/);
  });

  it('stores the edits of a workout that it starts', async () => {
    const { watch } = await openPlan();
    await pressButton('More repeats');

    await pressButton('Start on Watch');

    expect(watch.getSettings().intervalPlans[0].blocks[1].repeatCount).toBe(4);
  });

  it('refuses to start a pace step indoors', async () => {
    const window = { metric: 'pace', mode: 'max', low: 300 };
    await openPlan([
      { repeatCount: 1, steps: [{ kind: 'work', end: { type: 'button' }, window }] },
    ]);

    await selectOption('Indoor');

    expect(screen.getByText('Pace needs GPS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start on Watch' })).toBeDisabled();
  });
});

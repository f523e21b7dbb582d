import { defineScreenshot, endTouch, fillSettingsList, startTouch, tapControls } from '../support';

const TEMPLATE_ROUTE = '/interval-plans/new?templateId=four-by-four';

defineScreenshot('intervals-list', { route: '/intervals', expectedText: 'Threshold repeats' });

defineScreenshot('intervals-empty', {
  route: '/intervals',
  options: { settings: 'default' },
  expectedText: 'No workouts yet',
});

defineScreenshot('intervals-delete-confirmation', {
  route: '/intervals',
  prepare: (page) => tapControls(page, 'Options for Threshold repeats', 'Delete'),
  expectedText: 'Delete “Threshold repeats”?',
});

defineScreenshot('intervals-unknown-id', {
  route: '/interval-plans/missing',
  expectedText: 'Workout not found',
});

defineScreenshot('intervals-editor-empty', {
  route: '/interval-plans/new',
  expectedText: 'No steps yet',
});

defineScreenshot('intervals-editor-read-only', {
  route: TEMPLATE_ROUTE,
  options: { watch: 'unpaired' },
  expectedText: 'Pair a watch to use cues',
});

for (const [name, controlNames, expectedText] of [
  ['editor', [], '43 min · 16 min of work'],
  ['editor-reordering', ['Reorder'], 'Repeat 4×'],
  ['editor-unsaved-changes', ['More repeats', 'Back'], 'Discard your changes?'],
  ['editor-indoor-pace', [/^Work/, 'Pace', 'Done', 'Indoor'], 'Pace needs GPS'],
  ['editor-running', ['Start on Watch'], 'Running on watch'],
  ['step-time', [/^Work/], 'Ends after 4 min.'],
  ['step-distance', [/^Work/, 'Pace', 'Distance'], 'Ends after 400 m.'],
  ['step-button', [/^Warm-up/, 'Button'], 'Ends when you tap'],
  ['step-heart-rate', [/^Recover/, 'Heart rate'], 'Time limit'],
] as const) {
  defineScreenshot(`intervals-${name}`, {
    route: TEMPLATE_ROUTE,
    prepare: (page) => tapControls(page, ...controlNames),
    expectedText,
  });
}

defineScreenshot('intervals-step-invalid', {
  route: TEMPLATE_ROUTE,
  async prepare(page) {
    await tapControls(page, /^Recover/);
    await page.getByLabel('Duration').fill('4:75');
    await tapControls(page, 'Done');
  },
  expectedText: 'Enter a time like',
});

defineScreenshot('intervals-step-limit', {
  route: TEMPLATE_ROUTE,
  async prepare(page) {
    await startTouch(page.getByRole('button', { name: 'More repeats' }));
    await page.getByText('100×').waitFor({ timeout: 60_000 });
    await endTouch(page);
  },
  expectedText: 'This one has 202, counting repeats.',
});

defineScreenshot('intervals-workout-limit', {
  route: TEMPLATE_ROUTE,
  prepare: (page) => fillSettingsList(page, 'intervalPlans', 100),
  expectedText: 'You can keep 100 workouts',
});

import { defineScreenshot, tapControls } from '../support';

const route = '/settings';

defineScreenshot('settings', { route, expectedText: 'Synced' });

defineScreenshot('settings-scrolled', { route, expectedText: 'Cues', isScrolled: true });

defineScreenshot('settings-waiting-for-watch', {
  route,
  options: { watch: 'unreachable' },
  prepare: (page) => tapControls(page, 'mi'),
  expectedText: 'Waiting for watch',
});

defineScreenshot('settings-no-watch', {
  route,
  options: { watch: 'unpaired', settings: 'default' },
  expectedText: 'No watch',
});

defineScreenshot('settings-age-dialog', {
  route,
  prepare: (page) => tapControls(page, /^Age/),
  expectedText: 'Your age',
});

defineScreenshot('settings-invalid-maximum-heart-rate', {
  route,
  async prepare(page) {
    await tapControls(page, /^Maximum heart rate/);
    await page.getByLabel('Beats per minute').fill('300');
    await tapControls(page, 'Save');
  },
  expectedText: 'Enter a whole number from 120 to 220',
});

defineScreenshot('help', { route: '/help', expectedText: 'What the taps mean' });

defineScreenshot('help-scrolled', {
  route: '/help',
  expectedText: 'If taps are missing',
  isScrolled: true,
});

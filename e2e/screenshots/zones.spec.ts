import type { Page } from '@playwright/test';

import { defineScreenshot, tapControls } from '../support';

const route = '/zones';

async function typeAge(page: Page, text: string) {
  await page.getByLabel('Your age').tap();
  await page.keyboard.type(text);
}

defineScreenshot('zones', { route, expectedText: 'Estimated maximum 180 bpm' });

defineScreenshot('zones-no-age', {
  route,
  options: { settings: 'default' },
  expectedText: 'Enter your age to see your zones',
});

defineScreenshot('zones-typing', {
  route,
  options: { settings: 'default' },
  prepare: (page) => typeAge(page, '28'),
  expectedText: 'Estimated maximum 192 bpm',
});

defineScreenshot('zones-invalid-age', {
  route,
  options: { settings: 'default' },
  prepare: (page) => typeAge(page, '140'),
  expectedText: 'Enter a whole number from 10 to 100',
});

defineScreenshot('zones-personal', {
  route,
  async prepare(page) {
    await tapControls(page, /^Maximum heart rate/);
    await page.getByLabel('Beats per minute').fill('190');
    await tapControls(page, 'Save');
    await tapControls(page, /^Resting heart rate/);
    await page.getByLabel('Beats per minute').fill('50');
    await tapControls(page, 'Save');
  },
  expectedText: '134–148 bpm',
});

defineScreenshot('zones-no-watch', {
  route,
  options: { watch: 'unpaired' },
  expectedText: 'Pair a watch to use cues',
});

import type { Page } from '@playwright/test';

import { createRun, SAMPLE_WINDOWS, type RunOptions } from '../../dev/synthetic';
import { defineScreenshot, startTouch } from '../support';

/** Pairs of a run id in the sample history and text that its screen shows. */
const SAMPLE_RUNS = [
  ['heart-rate', 'Splits'],
  ['heart-rate-max', 'Splits'],
  ['heart-rate-min', 'Splits'],
  ['pace', 'Splits'],
  ['pace-max', 'Splits'],
  ['pace-min', 'Splits'],
  ['changed-window', 'Window changed once'],
  ['intervals', 'Steps'],
  ['indoor', 'Indoor'],
  ['signal-gaps', 'Splits'],
  ['no-distance', 'Heart-rate zones'],
];

for (const [runId, expectedText] of SAMPLE_RUNS) {
  defineScreenshot(`run-detail-${runId}`, { route: `/runs/${runId}`, expectedText });
}

function defineDeliveredRunScreenshot(name: string, options: RunOptions, expectedText: string) {
  defineScreenshot(`run-detail-${name}`, {
    route: '/runs/run-1',
    prepare: (page) => page.evaluate((run) => fakes.watch.deliverRun(run), createRun(options)),
    expectedText,
  });
}

defineDeliveredRunScreenshot('no-heart-rate', { hasHeartRate: false }, 'No heart rate');
defineDeliveredRunScreenshot('two-minutes', { durationS: 130 }, 'Splits');
defineDeliveredRunScreenshot('ten-hours', { durationS: 36000 }, 'Splits');
defineDeliveredRunScreenshot(
  'both-metrics',
  { windowEdits: [{ t: 900, window: SAMPLE_WINDOWS.tempo }] },
  'Splits'
);

async function openRunWithRecording(page: Page, json: string) {
  await page.evaluate((value) => fakes.storage.setItem('recording/heart-rate', value), json);
  await page.getByRole('button', { name: 'in window' }).first().tap();
}

defineScreenshot('run-detail-unreadable', {
  route: '/history',
  prepare: (page) => openRunWithRecording(page, '{"schemaVersion":1,"sam'),
  expectedText: 'Couldn’t read this run’s chart',
});

defineScreenshot('run-detail-newer-version', {
  route: '/history',
  prepare: (page) => openRunWithRecording(page, '{"schemaVersion":99}'),
  expectedText: 'Update Holdpace to see this chart',
});

defineScreenshot('run-detail-readout', {
  route: '/runs/heart-rate',
  prepare: (page) => startTouch(page.getByRole('img', { name: 'Heart rate over' }), { dx: -50 }),
  expectedText: 'Splits',
});

defineScreenshot('run-detail-splits', {
  route: '/runs/pace',
  expectedText: 'Splits',
  isScrolled: true,
});

defineScreenshot('run-detail-steps', {
  route: '/runs/intervals',
  expectedText: 'Duration',
  isScrolled: true,
});

defineScreenshot('run-detail-no-age', {
  route: '/runs/no-zones',
  options: { settings: 'default' },
  expectedText: 'Add your age',
  isScrolled: true,
});

defineScreenshot('run-detail-no-samples', { route: '/runs/older-1', expectedText: 'No chart' });

defineScreenshot('run-detail-delete-confirmation', {
  route: '/runs/heart-rate',
  prepare: (page) => page.getByRole('button', { name: 'Delete Run' }).tap(),
  expectedText: 'Delete this run?',
});

defineScreenshot('run-detail-unknown-id', {
  route: '/runs/unknown',
  expectedText: 'Run not found',
});

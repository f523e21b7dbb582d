import {
  defineScreenshot,
  dragElement,
  endTouch,
  fillSettingsList,
  startTouch,
  tapControls,
} from '../support';

const LIVE_TOTALS = { durationS: 768, distanceM: 2310, secondsInWindow: 699, secondsMoving: 768 };

for (const [name, metric, mode, expectedText] of [
  ['heart-rate-window', 'Heart rate', 'Window', 'Zones 3–4'],
  ['heart-rate-max', 'Heart rate', 'Max', 'only above'],
  ['heart-rate-min', 'Heart rate', 'Min', 'only below'],
  ['pace-window', 'Pace', 'Window', '5K in'],
  ['pace-max', 'Pace', 'Max', 'faster than this'],
  ['pace-min', 'Pace', 'Min', 'slower than this'],
]) {
  defineScreenshot(`run-${name}`, {
    prepare: (page) => tapControls(page, metric, mode),
    expectedText,
  });
}

defineScreenshot('run-wide-pace-window', {
  async prepare(page) {
    await tapControls(page, 'Pace');
    await startTouch(page.getByTestId('drag-track'), { position: { x: 135, y: 30 }, dx: -160 });
    await page.getByText('5:30–20:00').waitFor();
    await endTouch(page);
  },
  expectedText: '5:30–20:00',
});

defineScreenshot('run-invalid-window', {
  prepare: (page) =>
    dragElement(page.getByTestId('drag-track'), { position: { x: 120, y: 30 }, dx: 120 }),
  expectedText: 'Window too narrow',
});

defineScreenshot('run-starting', {
  options: { watch: 'unreachable' },
  prepare: (page) => tapControls(page, 'Start on Watch'),
  expectedText: 'Starting…',
});

defineScreenshot('run-timeout', {
  options: { watch: 'unreachable' },
  async prepare(page) {
    await tapControls(page, 'Start on Watch');
    await page.clock.fastForward(10_000);
  },
  expectedText: 'Open the app on your watch',
});

for (const permission of ['health', 'location'] as const) {
  defineScreenshot(`run-missing-${permission}-permission`, {
    async prepare(page) {
      await page.evaluate((name) => fakes.watch.setMissingPermission(name), permission);
      await tapControls(page, 'Pace', 'Start on Watch');
    },
    expectedText: `Allow ${permission}`,
  });
}

for (const [name, liveRun] of [
  ['in-range', { cueState: 'inRange', statusLabel: 'In range' }],
  ['ease-off', { cueState: 'tooHigh', statusLabel: 'Ease off', displayedValue: 163 }],
  ['no-signal', { cueState: undefined, statusLabel: 'No heart rate', displayedValue: undefined }],
  [
    'interval-step',
    { stepLabel: 'Work 2/4', window: { metric: 'hr', mode: 'range', low: 155, high: 168 } },
  ],
  [
    'step-without-cues',
    { stepLabel: 'Recover 2/4', statusLabel: 'No cues', window: undefined, cueState: undefined },
  ],
] as const) {
  defineScreenshot(`run-live-${name}`, {
    prepare: (page) =>
      page.evaluate((fields) => fakes.watch.startRun(fields), { ...LIVE_TOTALS, ...liveRun }),
    expectedText: 'Running on watch',
  });
}

defineScreenshot('run-metric-confirmation', {
  async prepare(page) {
    await tapControls(page, 'Start on Watch');
    await page.getByText('Running on watch').waitFor();
    await tapControls(page, 'Pace');
  },
  expectedText: 'Switch this run to pace?',
});

defineScreenshot('run-indoor-pace', {
  prepare: (page) => tapControls(page, 'Pace', 'Indoor'),
  expectedText: 'Pace needs GPS',
});

defineScreenshot('run-read-only', {
  options: { watch: 'unpaired' },
  expectedText: 'Pair a watch to use cues',
});

defineScreenshot('run-no-saved-windows', {
  options: { settings: 'default' },
  expectedText: 'No saved windows yet',
  isScrolled: true,
});

defineScreenshot('run-saved-window-applied', {
  prepare: (page) => tapControls(page, /^Easy run/),
  expectedText: 'Saved windows',
  isScrolled: true,
});

defineScreenshot('run-save-dialog', {
  prepare: (page) => tapControls(page, 'Save window'),
  expectedText: /^Name/,
});

defineScreenshot('run-save-limit', {
  async prepare(page) {
    await fillSettingsList(page, 'savedWindows', 200);
    await tapControls(page, 'Save window');
  },
  expectedText: 'You can keep 200 windows',
});

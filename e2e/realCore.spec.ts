import type { Page } from '@playwright/test';

import { buildSimulator, isSwiftInstalled } from '../dev/simulator-bridge/simulatorProcess';
import { startBridge } from '../dev/simulator-bridge/startBridge';
import { dragElement, expect, getButton, openApp, tapControls, test } from './support';

const BUILD_TIMEOUT_MS = 600_000;

const getWatchScreen = (page: Page) => page.getByLabel('Watch screen');
const getCues = (page: Page) => page.getByRole('list', { name: 'Cues' }).getByRole('listitem');

/** Makes the synthetic runner hold `effort` for `minuteCount` minutes of simulated time. */
async function holdEffort(page: Page, effort: string, minuteCount: number) {
  await page.getByLabel('Runner').selectOption(effort);
  for (let minute = 0; minute < minuteCount; minute++) await getButton(page, 'Skip 1 min').click();
  await expect(getButton(page, 'Skip 1 min')).toBeEnabled();
}

async function endAndOpenRun(page: Page) {
  await getButton(page, 'End').click();
  await page.getByRole('tab', { name: 'History' }).tap();
  await getButton(page, /% in window/).tap();
}

async function startSampleWorkout(page: Page) {
  await page.getByRole('tab', { name: 'Intervals' }).tap();
  await tapControls(page, /^Threshold repeats/, 'Start on Watch', 'Back');
  await page.getByRole('tab', { name: 'Run' }).tap();
}

async function advanceToStep(page: Page, stepLabel: string) {
  await getButton(page, 'Next step').click();
  await page.getByRole('heading', { name: stepLabel }).waitFor();
}

test.skip(!process.env.CI && !isSwiftInstalled(), 'Swift is not installed');
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.use({ viewport: { width: 900, height: 900 } });

let bridge: Awaited<ReturnType<typeof startBridge>>;

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  buildSimulator();
  bridge = await startBridge(0);
});

test.afterAll(() => bridge.stop());

test.beforeEach(async ({ page }) => {
  await openApp(page, '/', { watchApp: 'simulator', simulatorPort: bridge.port, runCount: 0 });
  await page.getByText('Synced').waitFor();
});

test('a run started on the phone gets all three cues and reaches History', async ({ page }) => {
  await dragElement(page.getByRole('slider', { name: 'High' }), { dx: 27 });
  await getButton(page, 'Start on Watch').tap();
  await expect(page.getByText('Running on watch')).toBeVisible();

  await holdEffort(page, 'tooEasy', 1);
  await expect(getWatchScreen(page)).toContainText('Speed up');
  await holdEffort(page, 'onTarget', 3);
  await expect(getWatchScreen(page)).toContainText('In range');
  await holdEffort(page, 'tooHard', 1);
  await expect(getWatchScreen(page)).toContainText('Ease off');
  await expect(getCues(page)).toHaveText([/^Ease off/, 'Back in range × 1', /^Speed up/]);
  await endAndOpenRun(page);

  const coreTimeInWindow = (await getWatchScreen(page).innerText()).match(/\d:\d\d in window/)![0];
  await expect(page.getByText(coreTimeInWindow, { exact: true })).toBeVisible();
  await expect(page.getByText(/^140–160\sbpm · average/)).toBeVisible();
});

test('a 4 × 4 workout runs step by step and fills the step table', async ({ page }) => {
  await page.getByRole('tab', { name: 'Intervals' }).tap();
  await getButton(page, 'New workout').tap();
  await getButton(page, 'Add repeat').tap();
  await getButton(page, /^Work/).tap();
  await page.getByLabel('Duration').fill('4:00');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Start on Watch').tap();
  await expect(getWatchScreen(page)).toContainText('Work 1/4');
  await getButton(page, 'Back').tap();

  await holdEffort(page, 'onTarget', 24);
  await endAndOpenRun(page);

  await expect(page.getByRole('table', { name: 'Steps' }).getByRole('row')).toHaveText(
    [
      /^Work 1\/4\s144–162\sbpm\s4:00\s0\.7\d km\s1\d\d\sbpm\s\d+%/,
      /^Recover 1\/4\sNo cues\s2:00\s0\.29 km/,
      /^Work 2\/4\s144–162\sbpm\s4:00\s0\.76 km\s14\d\sbpm\s100%/,
      /^Recover 2\/4\sNo cues\s2:00\s0\.29 km/,
      /^Work 3\/4\s144–162\sbpm\s4:00\s0\.76 km\s14\d\sbpm\s100%/,
      /^Recover 3\/4\sNo cues\s2:00\s0\.29 km/,
      /^Work 4\/4\s144–162\sbpm\s4:00\s0\.76 km\s14\d\sbpm\s100%/,
      /^Recover 4\/4\sNo cues\s2:00\s0\.29 km/,
    ],
    { useInnerText: true }
  );
});

test('a window changed on the phone reaches the run', async ({ page }) => {
  await getButton(page, 'Start on Watch').tap();
  await holdEffort(page, 'onTarget', 1);

  await getButton(page, /^Easy run/).tap();
  await holdEffort(page, 'onTarget', 1);
  await endAndOpenRun(page);

  await expect(page.getByText('Window changed once')).toBeVisible();
});

test('"Next step" shows the window of that step on the Run screen', async ({ page }) => {
  await startSampleWorkout(page);

  await getButton(page, 'Next step').click();

  await expect(page.getByLabel('Target 155–168 bpm')).toBeVisible();
});

test('a step edited on the phone keeps its window in the next repeat', async ({ page }) => {
  await startSampleWorkout(page);
  await advanceToStep(page, 'Work 1/3');

  await tapControls(page, 'Increase High');
  await advanceToStep(page, 'Recover 1/3');
  await advanceToStep(page, 'Work 2/3');

  await expect(page.getByLabel('Target 155–169 bpm')).toBeVisible();
});

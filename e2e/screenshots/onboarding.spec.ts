import { defineScreenshot } from '../support';

const FIRST_LAUNCH = { onboarding: 'show', settings: 'default', runCount: 0 } as const;

defineScreenshot('onboarding', {
  options: { ...FIRST_LAUNCH, health: 'notDetermined' },
  expectedText: 'Allow health access',
});

defineScreenshot('onboarding-no-watch', {
  options: { ...FIRST_LAUNCH, health: 'notDetermined', watch: 'unpaired' },
  expectedText: 'Pair a watch to use cues',
});

defineScreenshot('onboarding-watch-app-not-installed', {
  options: { ...FIRST_LAUNCH, health: 'notDetermined', watch: 'appNotInstalled' },
  expectedText: 'Install Holdpace on your watch',
});

defineScreenshot('onboarding-access-granted', {
  options: FIRST_LAUNCH,
  expectedText: 'Get started',
});

defineScreenshot('onboarding-access-denied', {
  options: { ...FIRST_LAUNCH, health: 'denied' },
  expectedText: 'Health access is off',
});

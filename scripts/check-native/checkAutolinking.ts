import assert from 'node:assert/strict';

import { runTool } from './runTool';

interface LinkedPackage {
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

const EXPECTED_CLASS_NAMES = [
  'HoldpaceHealthModule',
  'HoldpaceWatchLinkModule',
  'WatchLinkAppDelegateSubscriber',
];

export function checkAutolinking(): void {
  const output = runTool('expo-modules-autolinking', ['resolve', '--platform', 'apple', '--json']);
  const packages: LinkedPackage[] = JSON.parse(output).modules;
  const classNames = packages.flatMap(({ modules, appDelegateSubscribers }) => [
    ...modules.map((module) => module.class),
    ...appDelegateSubscribers,
  ]);

  for (const className of EXPECTED_CLASS_NAMES) {
    assert(classNames.includes(className), `Expected ${className} to be autolinked`);
  }
}

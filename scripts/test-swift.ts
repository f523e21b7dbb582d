import { spawnSync } from 'node:child_process';

import { buildSimulator, isSwiftInstalled } from '../dev/simulator-bridge/simulatorProcess';

/** The default Jest run does not match these files. */
const JEST_ARGUMENTS = ['jest', '--testMatch', '**/__tests__/**/*.simulator.ts'];

function runCommand(command: string, commandArguments: string[]): boolean {
  return spawnSync(command, commandArguments, { stdio: 'inherit' }).status === 0;
}

function runSuites(): boolean {
  if (!runCommand('swift', ['test', '--package-path', 'watch'])) return false;
  buildSimulator();
  return runCommand('npx', [...JEST_ARGUMENTS, '--runInBand']);
}

function skipSuites(): boolean {
  console.log('Skipped these suites, because `swift` is not on PATH:');
  console.log('watch/Tests (the watch core)');
  runCommand('npx', [...JEST_ARGUMENTS, '--listTests']);
  const isSwiftRequired = process.env.REQUIRE_SWIFT === '1';
  if (isSwiftRequired) console.error('REQUIRE_SWIFT=1 makes a skipped suite a failure.');
  return !isSwiftRequired;
}

const hasPassed = isSwiftInstalled() ? runSuites() : skipSuites();
process.exitCode = hasPassed ? 0 : 1;

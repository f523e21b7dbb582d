import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { exportIosBundle } from './exportIosBundle';

export function checkBundle(outputDirectory: string): void {
  // Expo ships no Hermes compiler for Linux on Arm, and the check needs only the source map.
  const bundlePath = exportIosBundle(outputDirectory, ['--no-bytecode', '--source-maps']);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  assert(sources.includes('/src/services/ios/index.ts'), 'Expected the iOS services in the bundle');
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.equal(devSources.length, 0, `The iOS bundle holds dev/ files: ${devSources.join(', ')}`);
}

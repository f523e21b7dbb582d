import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './runTool';

export function checkBundle(outputDirectory: string): void {
  // Expo ships no Hermes compiler for Linux on Arm, and the check needs only the source map.
  const options = ['--platform', 'ios', '--no-bytecode', '--source-maps'];
  runTool('expo', ['export', ...options, '--output-dir', outputDirectory]);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const sourceMapPath = path.join(outputDirectory, `${metadata.fileMetadata.ios.bundle}.map`);
  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;

  assert(sources.includes('/src/services/ios/index.ts'), 'Expected the iOS services in the bundle');
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.equal(devSources.length, 0, `The iOS bundle holds dev/ files: ${devSources.join(', ')}`);
}

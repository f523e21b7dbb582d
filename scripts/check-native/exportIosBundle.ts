import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './runTool';

/** Exports the production entry with the given `expo export` options. Returns the bundle's path. */
export function exportIosBundle(outputDirectory: string, options: string[]): string {
  runTool('expo', ['export', '--platform', 'ios', ...options, '--output-dir', outputDirectory]);
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata.ios.bundle);
}

import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs an executable of node_modules offline, and returns its stdout. Throws if it fails. */
export function runTool(name: string, args: string[], cwd = REPOSITORY_DIRECTORY): string {
  return execFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

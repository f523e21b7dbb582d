import { z } from 'zod';

import { DEFAULT_BRIDGE_PORT } from './simulator-bridge/protocol';

/** Keeps the stored runs within the quota of `sessionStorage`. */
const MAX_RUN_COUNT = 3000;

/** Each option is a URL parameter. dev/README.md describes the values. */
export const devOptionsSchema = z.object({
  watch: z
    .enum(['reachable', 'slow', 'unreachable', 'unpaired', 'appNotInstalled'])
    .default('reachable'),
  watchApp: z.enum(['fake', 'simulator']).default('fake'),
  simulatorPort: z.coerce.number().int().min(1).max(65535).default(DEFAULT_BRIDGE_PORT),
  health: z
    .enum(['granted', 'notDetermined', 'denied', 'empty', 'slow', 'readFailure', 'deleteFailure'])
    .default('granted'),
  notifications: z
    .enum(['notDetermined', 'granted', 'denied', 'subscribeFailure'])
    .default('notDetermined'),
  storage: z.enum(['working', 'writeFailure']).default('working'),
  onboarding: z.enum(['show', 'skip']).default('show'),
  settings: z.enum(['sample', 'default']).default('sample'),
  runCount: z.coerce.number().int().min(0).max(MAX_RUN_COUNT).default(60),
  runSource: z.enum(['phone', 'healthStore']).default('phone'),
});
export type DevOptions = z.infer<typeof devOptionsSchema>;

export function formatQuery(options: Partial<DevOptions>): string {
  const entries = Object.entries(options).map(([name, value]) => [name, String(value)]);
  return new URLSearchParams(entries).toString();
}

/** Whether both options give the same stored data at the first launch. */
export function hasSameInitialData(first: DevOptions, second: DevOptions): boolean {
  const names = ['onboarding', 'settings', 'runCount', 'runSource'] as const;
  return names.every((name) => first[name] === second[name]);
}

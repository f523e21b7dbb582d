import { getSummaryKey, RECORDING_KEY_PREFIX } from '@/features/history/lib/runRecords';
import { editSettings, type SettingsChanges } from '@/features/settings/lib/editSettings';
import { createDefaultSettings } from '@/features/settings/lib/syncedSettings';
import type { Run, RunSummary } from '@/shared/model';

import { getWorkoutId } from '../synthetic';

export interface StoredState {
  hasCompletedOnboarding?: boolean;
  /** Edits on top of the defaults. The units are then km unless given. */
  settings?: SettingsChanges;
  /** Runs received from the watch, with samples. */
  runs?: Run[];
  /** Runs cached from the health store, without samples. */
  cachedSummaries?: RunSummary[];
}

/** Returns the storage entries, in schema version 1, of a phone that has been used before. */
export function createStoredEntries({
  hasCompletedOnboarding = true,
  settings,
  runs = [],
  cachedSummaries = [],
}: StoredState): Record<string, string> {
  const entries: Record<string, string> = {};

  function addRecord(key: string, fields: object): void {
    entries[key] = JSON.stringify({ schemaVersion: 1, ...fields });
  }

  function addSummary(summary: RunSummary): void {
    addRecord(getSummaryKey(summary), { summary, workoutId: getWorkoutId(summary.runId) });
  }

  function addDocument(key: string, value: object): void {
    addRecord(`${key}/0`, { sequenceNumber: 0, value });
  }

  if (hasCompletedOnboarding)
    addDocument('preferences', { hasCompletedOnboarding, lastWindows: [] });
  if (settings) {
    addDocument('settings', {
      revisionId: 'stored-revision',
      isAcknowledged: false,
      settings: editSettings(createDefaultSettings('km'), settings),
    });
  }
  for (const { summary, recording } of runs) {
    addSummary(summary);
    addRecord(RECORDING_KEY_PREFIX + summary.runId, recording);
  }
  cachedSummaries.forEach(addSummary);
  return entries;
}

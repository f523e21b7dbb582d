import type { SyncedSettings, Timestamped } from '@/shared/model';

import { areEqualAsJson } from './areEqualAsJson';

interface Edit {
  device: 'phone' | 'watch';
  /** A setting's name, or a list's name and an entry's id. */
  path: string;
  value: unknown;
  replacedValue: unknown;
  /** The editing device's wall clock. */
  clockMs: number;
  /** An edit is `interrupted`, and may be absent, if the app is killed while it is `pending`. */
  status: 'pending' | 'stored' | 'interrupted';
}

interface LoggedEdit extends Edit {
  index: number;
  isAfterClockChange: boolean;
  isShownAsSynced: boolean;
}

/** What the runner edited. It decides which edit must win without the production merge. */
export interface EditLog {
  addEdit(edit: Edit): void;
  recordClockChange(): void;
  resolvePendingEdits(status: 'stored' | 'interrupted'): void;
  /** Call whenever the phone shows "Synced". */
  recordSynced(): void;
  /** Returns the paths whose entry is older than an edit that was stored. */
  findLostEdits(settings: SyncedSettings): string[];
  /** Returns the paths whose entry is older than a phone edit that was shown as synced. */
  findLostSyncedEdits(settings: SyncedSettings): string[];
}

function listEntries(settings: SyncedSettings): Map<string, Timestamped<unknown>> {
  const { savedWindows, intervalPlans, ...scalars } = settings;
  const entries = new Map<string, Timestamped<unknown>>(Object.entries(scalars));
  for (const [listName, list] of Object.entries({ savedWindows, intervalPlans })) {
    for (const [id, entry] of Object.entries(list)) entries.set(`${listName}/${id}`, entry);
  }
  return entries;
}

export function createEditLog(): EditLog {
  const edits: LoggedEdit[] = [];
  let hasClockChanged = false;

  /** Only concurrent edits on two devices are ordered by the wall clocks. */
  function canSupersede(winner: LoggedEdit, updatedAt: string, other: LoggedEdit): boolean {
    if (winner.index >= other.index) return true;
    // Only a window's value is unique, and so identifies the edit that was replaced.
    const isReplaced =
      winner.path === 'activeWindow' && areEqualAsJson(winner.value, other.replacedValue);
    const isConcurrent = winner.device !== other.device && !isReplaced;
    return isConcurrent && other.isAfterClockChange && Date.parse(updatedAt) >= other.clockMs;
  }

  function findLostPaths(settings: SyncedSettings, requiredEdits: LoggedEdit[]): string[] {
    const entries = listEntries(settings);
    return [...new Set(requiredEdits.map(({ path }) => path))].filter((path) => {
      // An entry that was deleted before it was ever stored is absent.
      const { value = null, updatedAt = '' } = entries.get(path) ?? {};
      const candidates = edits.filter(
        (edit) => edit.path === path && areEqualAsJson(edit.value, value)
      );
      const required = requiredEdits.filter((edit) => edit.path === path);
      return !candidates.some((winner) =>
        required.every((edit) => canSupersede(winner, updatedAt, edit))
      );
    });
  }

  return {
    addEdit(edit) {
      edits.push({
        ...edit,
        index: edits.length,
        isAfterClockChange: hasClockChanged,
        isShownAsSynced: false,
      });
    },
    recordClockChange() {
      hasClockChanged = true;
    },
    resolvePendingEdits(status) {
      for (const edit of edits) if (edit.status === 'pending') edit.status = status;
    },
    recordSynced() {
      for (const edit of edits) {
        if (edit.device === 'phone' && edit.status !== 'interrupted') edit.isShownAsSynced = true;
      }
    },
    findLostEdits: (settings) =>
      findLostPaths(
        settings,
        edits.filter(({ status }) => status === 'stored')
      ),
    findLostSyncedEdits: (settings) =>
      findLostPaths(
        settings,
        edits.filter((edit) => edit.isShownAsSynced)
      ),
  };
}

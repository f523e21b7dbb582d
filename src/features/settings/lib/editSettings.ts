import type { z } from 'zod';

import {
  computeZoneBounds,
  intervalPlanSchema,
  MAX_INTERVAL_PLAN_COUNT,
  MAX_SAVED_WINDOW_COUNT,
  savedWindowSchema,
  syncedSettingsSchema,
  type Settings,
  type SyncedSettings,
  type Timestamped,
} from '@/shared/model';

import { combineSettings } from './mergeSettings';
import {
  areValuesEqual,
  DEFAULT_UPDATED_AT,
  listItems,
  SCALAR_SETTING_NAMES,
  type ListEntries,
} from './syncedSettings';

export type SettingsChanges = Partial<Omit<Settings, 'zoneBounds'>>;

/** Dates `value` later than the one that it replaces, whatever the clock says. */
function replaceEntry<Value>(
  entry: Timestamped<Value> | undefined,
  value: Value
): Timestamped<Value> {
  const earliestMs = Date.parse(entry?.updatedAt ?? DEFAULT_UPDATED_AT) + 1;
  return { value, updatedAt: new Date(Math.max(Date.now(), earliestMs)).toISOString() };
}

function editEntry<Value>(entry: Timestamped<Value> | undefined, value: Value): Timestamped<Value> {
  return entry && areValuesEqual(entry.value, value) ? entry : replaceEntry(entry, value);
}

function editList<Item extends { id: string }>(
  entries: ListEntries<Item>,
  items: Item[],
  { schema, maxCount }: { schema: z.ZodType<Item>; maxCount: number }
): ListEntries<Item> {
  // A merge can exceed the limit, and such a list must stay editable.
  if (items.length > Math.max(maxCount, listItems(entries).length)) {
    throw new RangeError(`List of ${items.length} items; expected at most ${maxCount}`);
  }
  const edited: ListEntries<Item> = {};
  for (const item of items) {
    const entry = entries[item.id];
    edited[item.id] = entry?.value === item ? entry : editEntry(entry, schema.parse(item));
  }
  for (const [id, entry] of Object.entries(entries)) edited[id] ??= editEntry(entry, null);
  return edited;
}

export function deriveZoneBounds(settings: SyncedSettings): SyncedSettings {
  const zoneBounds = computeZoneBounds({
    age: settings.age.value,
    maxHr: settings.maxHr.value,
    restingHr: settings.restingHr.value,
  });
  return { ...settings, zoneBounds: editEntry(settings.zoneBounds, zoneBounds) };
}

/** Timestamps the values that differ. Throws for an invalid value or a list over its limit. */
export function editSettings(settings: SyncedSettings, changes: SettingsChanges): SyncedSettings {
  const edited = { ...settings };
  for (const name of SCALAR_SETTING_NAMES) {
    if (name === 'zoneBounds' || changes[name] === undefined) continue;
    const entry: Timestamped<unknown> = settings[name];
    const { value } = syncedSettingsSchema.shape[name].parse({ ...entry, value: changes[name] });
    // An equal `activeWindow` is still an edit, since an interval step can have another window.
    const updateEntry = name === 'activeWindow' ? replaceEntry : editEntry;
    Object.assign(edited, { [name]: updateEntry(entry, value) });
  }
  if (changes.savedWindows) {
    const rules = { schema: savedWindowSchema, maxCount: MAX_SAVED_WINDOW_COUNT };
    edited.savedWindows = editList(settings.savedWindows, changes.savedWindows, rules);
  }
  if (changes.intervalPlans) {
    const rules = { schema: intervalPlanSchema, maxCount: MAX_INTERVAL_PLAN_COUNT };
    edited.intervalPlans = editList(settings.intervalPlans, changes.intervalPlans, rules);
  }
  return deriveZoneBounds(edited);
}

/** Repeats on `stored` the edits that were made to the defaults before `stored` could be read. */
export function reapplyEdits(
  stored: SyncedSettings,
  editedDefaults: SyncedSettings
): SyncedSettings {
  return deriveZoneBounds(
    combineSettings(stored, editedDefaults, (storedEntry, { value, updatedAt }) =>
      updatedAt === DEFAULT_UPDATED_AT ? storedEntry : editEntry(storedEntry, value)
    )
  );
}

import type { SyncedSettings, Timestamped } from '@/shared/model';

import { areValuesEqual, SCALAR_SETTING_NAMES, type ListEntries } from './syncedSettings';

type CombineEntries = <Value>(
  first: Timestamped<Value>,
  second: Timestamped<Value>
) => Timestamped<Value>;

function combineLists<Item>(
  first: ListEntries<Item>,
  second: ListEntries<Item>,
  combineEntries: CombineEntries
): ListEntries<Item> {
  const combined = { ...first };
  for (const [id, entry] of Object.entries(second)) {
    combined[id] = first[id] ? combineEntries(first[id], entry) : entry;
  }
  return combined;
}

/** Applies `combineEntries` to each setting, and to each list entry that both sides have. */
export function combineSettings(
  first: SyncedSettings,
  second: SyncedSettings,
  combineEntries: CombineEntries
): SyncedSettings {
  return {
    ...Object.fromEntries(
      SCALAR_SETTING_NAMES.map((name) => [name, combineEntries<unknown>(first[name], second[name])])
    ),
    savedWindows: combineLists(first.savedWindows, second.savedWindows, combineEntries),
    intervalPlans: combineLists(first.intervalPlans, second.intervalPlans, combineEntries),
  } as SyncedSettings;
}

/** Takes the newer value of each setting and of each list entry. The phone wins a tie. */
export function mergeSettings(phone: SyncedSettings, watch: SyncedSettings): SyncedSettings {
  return combineSettings(phone, watch, (phoneEntry, watchEntry) =>
    Date.parse(phoneEntry.updatedAt) >= Date.parse(watchEntry.updatedAt) ? phoneEntry : watchEntry
  );
}

function areEntriesEqual(first: Timestamped<unknown>, second?: Timestamped<unknown>): boolean {
  return (
    second !== undefined &&
    Date.parse(first.updatedAt) === Date.parse(second.updatedAt) &&
    areValuesEqual(first.value, second.value)
  );
}

function areListsEqual<Item>(first: ListEntries<Item>, second: ListEntries<Item>): boolean {
  const ids = Object.keys(first);
  return (
    ids.length === Object.keys(second).length &&
    ids.every((id) => areEntriesEqual(first[id], second[id]))
  );
}

/** Compares values and timestamps, ignoring the order of list entries. */
export function areSettingsEqual(first: SyncedSettings, second: SyncedSettings): boolean {
  return (
    SCALAR_SETTING_NAMES.every((name) => areEntriesEqual(first[name], second[name])) &&
    areListsEqual(first.savedWindows, second.savedWindows) &&
    areListsEqual(first.intervalPlans, second.intervalPlans)
  );
}

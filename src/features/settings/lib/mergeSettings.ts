import type { SyncedSettings, Timestamped } from '@/shared/model';

import { areValuesEqual, SCALAR_SETTING_NAMES, type ListEntries } from './syncedSettings';

function selectNewer<Entry extends Timestamped<unknown>>(
  phoneEntry: Entry | undefined,
  watchEntry: Entry
): Entry {
  if (!phoneEntry) return watchEntry;
  return Date.parse(phoneEntry.updatedAt) >= Date.parse(watchEntry.updatedAt)
    ? phoneEntry
    : watchEntry;
}

function mergeLists<Item>(phone: ListEntries<Item>, watch: ListEntries<Item>): ListEntries<Item> {
  const merged = { ...phone };
  for (const [id, entry] of Object.entries(watch)) merged[id] = selectNewer(phone[id], entry);
  return merged;
}

/** Takes the newer value of each setting and of each list entry. The phone wins a tie. */
export function mergeSettings(phone: SyncedSettings, watch: SyncedSettings): SyncedSettings {
  return {
    ...Object.fromEntries(
      SCALAR_SETTING_NAMES.map((name) => [name, selectNewer(phone[name], watch[name])])
    ),
    savedWindows: mergeLists(phone.savedWindows, watch.savedWindows),
    intervalPlans: mergeLists(phone.intervalPlans, watch.intervalPlans),
  } as SyncedSettings;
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

import {
  getDefaultWindow,
  syncedSettingsSchema,
  type ScalarSettingName,
  type Settings,
  type SyncedSettings,
  type Timestamped,
  type Units,
} from '@/shared/model';

/** Earlier than any edit, so that a default loses every merge. */
export const DEFAULT_UPDATED_AT = new Date(0).toISOString();

export const SCALAR_SETTING_NAMES: ScalarSettingName[] = syncedSettingsSchema
  .omit({ savedWindows: true, intervalPlans: true })
  .keyof().options;

export type ListEntries<Item> = Record<string, Timestamped<Item | null>>;

/** Compares values that a schema has parsed, which gives their keys one order. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

export function createDefaultSettings(units: Units): SyncedSettings {
  const updatedAt = DEFAULT_UPDATED_AT;
  return {
    units: { value: units, updatedAt },
    age: { value: null, updatedAt },
    maxHr: { value: null, updatedAt },
    restingHr: { value: null, updatedAt },
    zoneBounds: { value: null, updatedAt },
    displayDefault: { value: 'color', updatedAt },
    sensitivity: { value: 'normal', updatedAt },
    isQuietWhenStopped: { value: true, updatedAt },
    warmUpMuteDurationS: { value: 0, updatedAt },
    environment: { value: 'outdoor', updatedAt },
    activeWindow: { value: getDefaultWindow('hr', 'range'), updatedAt },
    savedWindows: {},
    intervalPlans: {},
  };
}

export function listItems<Item>(entries: ListEntries<Item>): Item[] {
  return Object.values(entries).flatMap(({ value }) => (value === null ? [] : [value]));
}

/** Breaks a tie as the watch does, so that both devices list the same order. */
function compareIds(first: { id: string }, second: { id: string }): number {
  return first.id < second.id ? -1 : 1;
}

/** Returns the values that screens read. Each keeps its reference in `previous` if it is equal. */
export function getSettingsValues(synced: SyncedSettings, previous?: Settings): Settings {
  const savedWindows = listItems(synced.savedWindows).sort(
    (first, second) => first.sortIndex - second.sortIndex || compareIds(first, second)
  );
  const intervalPlans = listItems(synced.intervalPlans).sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) || compareIds(second, first)
  );
  const entries = [
    ...SCALAR_SETTING_NAMES.map((name) => [name, synced[name].value] as const),
    ['savedWindows', savedWindows] as const,
    ['intervalPlans', intervalPlans] as const,
  ];
  return Object.fromEntries(
    entries.map(([name, value]) => [
      name,
      previous && areValuesEqual(previous[name], value) ? previous[name] : value,
    ])
  ) as Settings;
}

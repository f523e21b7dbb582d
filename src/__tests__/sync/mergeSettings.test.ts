import { areSettingsEqual, mergeSettings } from '@/features/settings/lib/mergeSettings';

import { base, cases } from '../../../watch/fixtures/merge.json';

describe('mergeSettings', () => {
  it.each(cases)('$name', ({ phone, watch, expected }) => {
    const merged = mergeSettings({ ...base, ...phone }, { ...base, ...watch });

    expect(merged).toEqual({ ...base, ...expected });
  });
});

describe('areSettingsEqual', () => {
  const deletedEntry = { value: null, updatedAt: '2026-05-02T07:00:00.000Z' };

  it('ignores the order of list entries', () => {
    const first = { ...base, savedWindows: { easy: deletedEntry, tempo: deletedEntry } };
    const second = { ...base, savedWindows: { tempo: deletedEntry, easy: deletedEntry } };

    expect(areSettingsEqual(first, second)).toBe(true);
  });

  it('distinguishes equal values with different timestamps', () => {
    expect(areSettingsEqual(base, { ...base, age: deletedEntry })).toBe(false);
  });

  it('distinguishes a deleted entry from an absent one', () => {
    expect(areSettingsEqual(base, { ...base, savedWindows: { easy: deletedEntry } })).toBe(false);
  });
});

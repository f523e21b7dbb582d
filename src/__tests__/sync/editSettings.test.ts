import { editSettings } from '@/features/settings/lib/editSettings';
import { createDefaultSettings, getSettingsValues } from '@/features/settings/lib/syncedSettings';

import { SAMPLE_PLAN, SAMPLE_SAVED_WINDOWS } from '../../../dev/synthetic';
import { base } from '../../../watch/fixtures/merge.json';

const EARLIER = '2027-01-07T09:00:00.000Z';
const NOW = '2027-01-08T09:00:00.000Z';
const [easy, tempo] = SAMPLE_SAVED_WINDOWS;

function editAt(time, settings, changes) {
  jest.useFakeTimers({ now: new Date(time) });
  return editSettings(settings, changes);
}

function createSavedWindows(count) {
  return Array.from({ length: count }, (_, index) => ({ ...easy, id: `window-${index}` }));
}

describe('createDefaultSettings', () => {
  it('matches the shared fixture', () => {
    expect(createDefaultSettings('km')).toEqual(base);
  });
});

describe('editSettings', () => {
  it('timestamps only the values that differ', () => {
    const edited = editAt(NOW, base, { units: 'mi', sensitivity: 'normal' });

    expect(edited).toEqual({ ...base, units: { value: 'mi', updatedAt: NOW } });
  });

  it('timestamps an activeWindow that equals the stored one', () => {
    const edited = editAt(NOW, base, { activeWindow: base.activeWindow.value });

    expect(edited.activeWindow.updatedAt).toBe(NOW);
  });

  it('ignores the key order of a saved window', () => {
    const saved = editAt(EARLIER, base, { savedWindows: [easy] });

    expect(editAt(NOW, saved, { savedWindows: [{ high: easy.high, ...easy }] })).toEqual(saved);
  });

  it('dates an edit after the replaced value when the clock is behind it', () => {
    const edited = editAt(EARLIER, editAt(NOW, base, { units: 'mi' }), { units: 'km' });

    expect(edited.units.updatedAt).toBe('2027-01-08T09:00:00.001Z');
  });

  it('derives zoneBounds from the age', () => {
    expect(editAt(NOW, base, { age: 40 }).zoneBounds.value).toEqual([90, 108, 126, 144, 162, 180]);
  });

  it('clears zoneBounds with the age', () => {
    const edited = editAt(NOW, editAt(EARLIER, base, { age: 40 }), { age: null });

    expect(edited.zoneBounds).toEqual({ value: null, updatedAt: NOW });
  });

  it('timestamps only the renamed entry of a list', () => {
    const saved = editAt(EARLIER, base, { savedWindows: [easy, tempo] });

    const edited = editAt(NOW, saved, { savedWindows: [easy, { ...tempo, name: 'Race' }] });

    expect(edited.savedWindows).toMatchObject({
      easy: { updatedAt: EARLIER },
      tempo: { updatedAt: NOW },
    });
  });

  it('marks an omitted entry as deleted', () => {
    const saved = editAt(EARLIER, base, { savedWindows: [easy, tempo] });

    const edited = editAt(NOW, saved, { savedWindows: [easy] });

    expect(edited.savedWindows.tempo).toEqual({ value: null, updatedAt: NOW });
  });

  it.each([
    [{ age: 9 }, '>=10'],
    [{ activeWindow: { metric: 'hr', mode: 'range', low: 150, high: 151 } }, 'tooNarrow'],
    [{ savedWindows: [{ ...easy, name: '' }] }, 'name'],
    [{ savedWindows: [{ ...easy, name: '\ud83c' }] }, 'lone surrogate'],
    [{ intervalPlans: [{ ...SAMPLE_PLAN, blocks: [] }] }, 'blocks'],
  ])('throws for %j', (changes, reason) => {
    expect(() => editSettings(base, changes)).toThrow(reason);
  });

  it('refuses a 201st saved window', () => {
    expect(() => editSettings(base, { savedWindows: createSavedWindows(201) })).toThrow(
      'List of 201 items; expected at most 200'
    );
  });

  it('allows a deletion from a list that a merge took over the limit', () => {
    const entries = createSavedWindows(202).map((value) => [value.id, { value, updatedAt: NOW }]);
    const merged = { ...base, savedWindows: Object.fromEntries(entries) };

    const edited = editSettings(merged, { savedWindows: createSavedWindows(201) });

    expect(edited.savedWindows['window-201'].value).toBeNull();
  });
});

describe('getSettingsValues', () => {
  it('orders saved windows by sortIndex', () => {
    const synced = editSettings(base, { savedWindows: [tempo, easy] });

    expect(getSettingsValues(synced).savedWindows).toEqual([easy, tempo]);
  });

  it('orders saved windows with one sortIndex by id', () => {
    const synced = editSettings(base, { savedWindows: [{ ...tempo, sortIndex: 0 }, easy] });

    expect(getSettingsValues(synced).savedWindows).toMatchObject([{ id: 'easy' }, { id: 'tempo' }]);
  });

  it('orders interval plans newest first', () => {
    const newerPlan = { ...SAMPLE_PLAN, id: 'hills', createdAt: NOW };
    const synced = editSettings(base, { intervalPlans: [SAMPLE_PLAN, newerPlan] });

    expect(getSettingsValues(synced).intervalPlans).toEqual([newerPlan, SAMPLE_PLAN]);
  });

  it('keeps the reference of an unchanged list', () => {
    const synced = editSettings(base, { savedWindows: [easy] });
    const previous = getSettingsValues(synced);

    const current = getSettingsValues(editSettings(synced, { units: 'mi' }), previous);

    expect(current.savedWindows).toBe(previous.savedWindows);
  });
});

import assert from 'node:assert/strict';

import type { AppStores } from '@/composition/createAppStores';
import { getSettingsValues } from '@/features/settings/lib/syncedSettings';
import { computeZoneBounds, type Settings } from '@/shared/model';

import type { Simulation } from '../createSimulation';
import { areEqualAsJson } from './areEqualAsJson';

export function checkSettings({ getWatchState, editLog }: Simulation, stores: AppStores): void {
  const { sync } = getWatchState();
  assert(sync, 'The watch app is not running');
  const { settings } = stores.settings.getState();
  const watchSettings = getSettingsValues(sync.settings);
  for (const name of Object.keys(settings) as (keyof Settings)[]) {
    assert(areEqualAsJson(settings[name], watchSettings[name]), `The devices differ in ${name}`);
  }
  assert(areEqualAsJson(settings.zoneBounds, computeZoneBounds(settings)), 'Stale zoneBounds');
  const lostPaths = editLog.findLostEdits(sync.settings);
  assert(lostPaths.length === 0, `Lost an edit of ${lostPaths}`);
}

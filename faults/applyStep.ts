import assert from 'node:assert/strict';

import type { AppStores } from '@/composition/createAppStores';
import type { SettingsChanges } from '@/features/settings/lib/editSettings';

import type { SimulatorInput } from '../dev/simulator-bridge/protocol';
import { areEqualAsJson } from './checks/areEqualAsJson';
import type { Simulation } from './createSimulation';
import type { ListEdit, Step } from './steps';

type WatchSettingName = 'activeWindow' | 'environment';

const SETTING_BY_WATCH_INPUT: Partial<Record<string, WatchSettingName>> = {
  selectWindow: 'activeWindow',
  setWindow: 'activeWindow',
  setEnvironment: 'environment',
};

function logPhoneEdit(
  { editLog }: Simulation,
  path: string,
  value: unknown,
  replacedValue: unknown
): void {
  if (areEqualAsJson(value, replacedValue)) return;
  editLog.addEdit({
    device: 'phone',
    path,
    value,
    replacedValue,
    clockMs: Date.now(),
    status: 'pending',
  });
}

function editSetting(simulation: Simulation, stores: AppStores, changes: SettingsChanges): void {
  const { settings, updateSettings } = stores.settings.getState();
  updateSettings(changes);
  for (const name of Object.keys(changes) as (keyof SettingsChanges)[]) {
    logPhoneEdit(simulation, name, changes[name], settings[name]);
  }
}

function editList(
  simulation: Simulation,
  stores: AppStores,
  { listName, id, item }: ListEdit
): void {
  const { settings, updateSettings } = stores.settings.getState();
  const items: { id: string }[] = settings[listName];
  const replacedItem = items.find((other) => other.id === id) ?? null;
  const otherItems = items.filter((other) => other !== replacedItem);
  updateSettings({ [listName]: item ? [...otherItems, item] : otherItems });
  logPhoneEdit(simulation, `${listName}/${id}`, item, replacedItem);
}

function deleteRun({ runLog, phone }: Simulation, stores: AppStores, runIndex: number): void {
  const history = stores.history.getState();
  const summary = history.runs.at(runIndex);
  if (!summary) return;
  const run = runLog.getRun(summary.runId);
  const { injectedFaultCount } = phone.storageConditions;
  run.unresolvedDeletionCount++;
  history.deleteRun(run.runId).then(
    () => (run.isDeleted = true),
    () => {
      // A storage fault can also prevent the removal of the tombstone.
      if (phone.storageConditions.injectedFaultCount === injectedFaultCount)
        run.unresolvedDeletionCount--;
    }
  );
}

async function sendWatchInput(simulation: Simulation, input: SimulatorInput): Promise<void> {
  const path = SETTING_BY_WATCH_INPUT[input.type];
  if (!path) return simulation.sendToWatch(input);
  // No phone edit shares this edit's time, so the later of two edits is always defined.
  await simulation.advanceTime(1);
  await editOnWatch(simulation, path, input);
  await simulation.advanceTime(1);
}

async function editOnWatch(
  simulation: Simulation,
  path: WatchSettingName,
  input: SimulatorInput
): Promise<void> {
  const { editLog, getWatchState, getWatchClockMs } = simulation;
  const previousEntry = getWatchState().sync?.settings[path];
  await simulation.sendToWatch(input);
  if (!previousEntry) return;

  const { sync, hasWriteFailure } = getWatchState();
  const entry = sync?.settings[path];
  if (areEqualAsJson(entry, previousEntry)) {
    // `setWindow` edits the live run, and changes the setting only in a run without a plan.
    assert(hasWriteFailure || input.type === 'setWindow', `The watch ignored an edit of ${path}`);
    return;
  }
  const edit = {
    path,
    value: input.window ?? input.environment,
    replacedValue: previousEntry.value,
  };
  // If the app was killed during the edit, the outcome is unknown.
  const status = entry ? 'stored' : 'interrupted';
  editLog.addEdit({ ...edit, device: 'watch', clockMs: getWatchClockMs(), status });
}

export async function applyStep(simulation: Simulation, step: Step): Promise<void> {
  const { phone, channel, conditions } = simulation;
  const stores = phone.getStores();
  switch (step.type) {
    case 'advanceTime':
      return simulation.advanceTime(step.durationS);
    case 'editSetting':
      if (stores) editSetting(simulation, stores, step.changes);
      return;
    case 'editList':
      if (stores) editList(simulation, stores, step);
      return;
    case 'startFromPhone': {
      if (!stores) return;
      const { activeWindow: window, environment } = stores.settings.getState().settings;
      return stores.liveRun.getState().startRun({ window, environment, plan: step.plan });
    }
    case 'deleteRun':
      if (stores) deleteRun(simulation, stores, step.runIndex);
      return;
    case 'openPhoneApp':
      return phone.openApp();
    case 'killPhoneApp':
      return phone.getProcess()?.kill(step.afterOperationCount);
    case 'failPhoneStorage':
      phone.storageConditions.pendingFault = { ...step };
      return;
    case 'setPhoneStorageDelay':
      phone.storageConditions.delayMs = step.delayMs;
      return;
    case 'setPhoneHealth': {
      const { healthStore } = phone.services;
      healthStore.setPermission(step.access === 'denied' ? 'denied' : 'granted');
      healthStore.setReadFailure(step.access === 'locked');
      return healthStore.setDeleteFailure(step.access === 'locked');
    }
    case 'setHealthSyncDelay':
      conditions.healthSyncDelayS = step.delayS;
      return;
    case 'setClockOffsets':
      return simulation.setClockOffsets(step.phoneOffsetS, step.watchOffsetS);
    case 'setReachable':
      return phone.services.watchLink.setConnection(step.isReachable ? 'reachable' : 'unreachable');
    case 'setLinkFaults':
      return channel.setFaults(step);
    case 'sendWatchInput':
      return sendWatchInput(simulation, step.input);
  }
}

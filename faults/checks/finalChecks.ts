import assert from 'node:assert/strict';

import type { AppStores } from '@/composition/createAppStores';
import { getSettingsValues } from '@/features/settings/lib/syncedSettings';
import { computeZoneBounds, type RunSummary, type Settings } from '@/shared/model';

import type { Simulation } from '../createSimulation';
import { areEqualAsJson } from './createEditLog';
import type { LoggedRun } from './createRunLog';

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

async function checkRecording(
  stores: AppStores,
  run: LoggedRun,
  summary: RunSummary
): Promise<void> {
  const { runId, durationS } = summary;
  const result = await stores.history.getState().loadRecording(runId);
  assert(result.status === 'loaded', `The recording of run ${runId} is ${result.status}`);
  const { samples, steps } = result.recording;
  assert(
    durationS >= run.minDurationS,
    `Run ${runId} has ${durationS} s; expected at least ${run.minDurationS}`
  );
  assert(
    samples.hr.length === durationS,
    `Run ${runId} has ${samples.hr.length} samples; expected ${durationS}`
  );
  const stepDurationS = steps.reduce((sum, step) => sum + step.durationS, 0);
  const minStepDurationS = run.plan ? run.plan.minEndS - run.plan.startS : 0;
  assert(
    stepDurationS >= minStepDurationS && stepDurationS <= durationS,
    `The steps of run ${runId} total ${stepDurationS} s; expected ${minStepDurationS} to ${durationS}`
  );
}

export async function checkRuns(simulation: Simulation, stores: AppStores): Promise<void> {
  const { runs } = stores.history.getState();
  const isListed = (runId: string): boolean => runs.some((run) => run.runId === runId);
  const expectedRuns = simulation.runLog
    .listRuns()
    .filter((run) => !run.isDeleted && (run.unresolvedDeletionCount === 0 || isListed(run.runId)));
  const formatRunIds = (items: { runId: string }[]): string =>
    `[${items.map(({ runId }) => runId).sort()}]`;

  const itemsByLocation = {
    History: runs,
    "The phone's health store": simulation.phone.services.healthStore.getWorkouts(),
    "The watch's health store": simulation.getWatchState().workouts,
  };
  for (const [location, items] of Object.entries(itemsByLocation)) {
    const [actual, expected] = [formatRunIds(items), formatRunIds(expectedRuns)];
    assert(actual === expected, `${location} has runs ${actual}; expected ${expected}`);
  }
  for (const summary of runs) {
    await checkRecording(stores, simulation.runLog.getRun(summary.runId), summary);
  }
}

export function checkNothingIsPending(
  { getWatchState, phone, channel }: Simulation,
  stores: AppStores
): void {
  const watch = getWatchState();
  const isPendingByDescription = {
    'a message in flight': channel.countInFlight() + watch.undeliveredMessageCount > 0,
    "an entry in the phone's inbox": phone.services.watchLink.getInbox().length > 0,
    'a failed write on the phone': stores.storageStatus.getState().hasFailedWrite,
    'unacknowledged phone settings': stores.watchSync.getState().syncStatus !== 'synced',
    'unacknowledged watch settings': watch.sync?.unacknowledgedRevisionId !== undefined,
    'an unacknowledged run': watch.sync?.pendingRunIds.length !== 0,
    'a file transfer': watch.outstandingFileNames.length > 0,
    'a file on the watch': watch.fileNames.some((name) => !name.startsWith('settings-')),
    'a workout session': watch.sessionState !== null,
  };
  for (const [description, isPending] of Object.entries(isPendingByDescription)) {
    assert(!isPending, `Still pending: ${description}`);
  }
}

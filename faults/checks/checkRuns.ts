import assert from 'node:assert/strict';

import type { AppStores } from '@/composition/createAppStores';
import type { RunSummary, Samples } from '@/shared/model';

import type { Simulation } from '../createSimulation';
import { areEqualAsJson } from './areEqualAsJson';
import type { LoggedRun } from './createRunLog';

/** A sample precedes the fix of its last instant, so it lacks up to one second of movement. */
const DISTANCE_TOLERANCE_M = 5;

/** Recovery replaces a lost sample with an empty one, so the count of samples cannot show a loss. */
function checkDistances({ runId, distanceByDurationS }: LoggedRun, samples: Samples): void {
  for (const [durationS, expectedM] of distanceByDurationS) {
    const actualM = samples.distanceM[durationS] ?? expectedM;
    assert(
      actualM >= expectedM - DISTANCE_TOLERANCE_M,
      `Run ${runId} has ${actualM} m at ${durationS} s; expected ${expectedM}`
    );
  }
}

async function checkRecording(
  stores: AppStores,
  run: LoggedRun,
  summary: RunSummary
): Promise<void> {
  const { runId, durationS } = summary;
  const result = await stores.history.getState().loadRecording(runId);
  assert(result.status === 'loaded', `The recording of run ${runId} is ${result.status}`);
  const { recording } = result;
  const { samples, steps } = recording;
  assert(
    run.sentRuns.some((sentRun) => areEqualAsJson(sentRun, { summary, recording })),
    `Run ${runId} differs from what the watch sent`
  );
  assert(
    durationS >= run.minDurationS,
    `Run ${runId} has ${durationS} s; expected at least ${run.minDurationS}`
  );
  assert(
    samples.hr.length === durationS,
    `Run ${runId} has ${samples.hr.length} samples; expected ${durationS}`
  );
  checkDistances(run, samples);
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

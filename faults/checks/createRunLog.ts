import assert from 'node:assert/strict';

import type { Run, RunSummary } from '@/shared/model';

import type { SimulatorState } from '../../dev/simulator-bridge/protocol';

const MAX_LOST_DURATION_S = 10;

type LiveRun = NonNullable<SimulatorState['run']>;

export interface LoggedRun {
  runId: string;
  isDeleted: boolean;
  /** After a deletion that a fault interrupted, the run must be wholly present or wholly absent. */
  unresolvedDeletionCount: number;
  /** The duration that the watch last showed, less what a crash since then may have lost. */
  minDurationS: number;
  /** The duration that must survive a crash. It does not grow while the watch's writes fail. */
  durableDurationS: number;
  /** The run's duration when the watch last showed a write failure. */
  lastWriteFailureS: number;
  /** The distances that the watch showed, which the samples must match. */
  distanceByDurationS: Map<number, number>;
  /** The latest step, and the part of the run that its steps must cover. */
  plan?: { stepIndex: number; startS: number; minEndS: number };
  /** The payloads of the run's `runSaved` messages. */
  sentRuns: Run[];
}

/** Every run that the watch began, and how much of it must survive. */
export interface RunLog {
  listRuns(): LoggedRun[];
  /** Adds the run if it is new. */
  getRun(runId: string): LoggedRun;
  /** Throws if a recovered run has lost too much. */
  recordWatchState(state: SimulatorState): void;
  recordEnd(summary: RunSummary): void;
}

function recordCrash(run: LoggedRun): void {
  run.minDurationS = run.durableDurationS;
  for (const durationS of run.distanceByDurationS.keys()) {
    if (durationS > run.durableDurationS) run.distanceByDurationS.delete(durationS);
  }
}

function recordProgress(run: LoggedRun, { runId, durationS, distanceM, stepIndex }: LiveRun): void {
  assert(
    durationS >= run.minDurationS,
    `Run ${runId} resumed at ${durationS} s; expected at least ${run.minDurationS}`
  );
  // There is no `stepIndex` without a plan, or after its last step.
  const hasStep = stepIndex !== undefined;
  assert(
    !hasStep || stepIndex >= (run.plan?.stepIndex ?? 0),
    `Run ${runId} resumed in an earlier step`
  );
  run.minDurationS = durationS;
  run.distanceByDurationS.set(durationS, distanceM);

  // After a failed write, the journal is complete again by the next checkpoint.
  if (durationS - run.lastWriteFailureS < MAX_LOST_DURATION_S) return;
  run.durableDurationS = Math.max(run.durableDurationS, durationS - MAX_LOST_DURATION_S);
  if (hasStep) {
    run.plan = { stepIndex, startS: run.plan?.startS ?? durationS, minEndS: run.durableDurationS };
  }
}

export function createRunLog(): RunLog {
  const runsById = new Map<string, LoggedRun>();

  function getRun(runId: string): LoggedRun {
    const run = runsById.get(runId) ?? {
      runId,
      isDeleted: false,
      unresolvedDeletionCount: 0,
      minDurationS: 0,
      durableDurationS: 0,
      lastWriteFailureS: -Infinity,
      distanceByDurationS: new Map(),
      sentRuns: [],
    };
    runsById.set(runId, run);
    return run;
  }

  function recordWatchState(state: SimulatorState): void {
    if (!state.isAppRunning) runsById.forEach(recordCrash);
    for (const runId of state.sync?.pendingRunIds ?? []) {
      const queuedRun = getRun(runId);
      queuedRun.durableDurationS = queuedRun.minDurationS;
    }
    if (!state.run) return;
    const run = getRun(state.run.runId);
    if (state.hasWriteFailure) run.lastWriteFailureS = state.run.durationS;
    recordProgress(run, state.run);
  }

  return {
    getRun,
    listRuns: () => [...runsById.values()],
    recordWatchState,
    recordEnd({ runId, durationS }) {
      getRun(runId).minDurationS = durationS;
    },
  };
}

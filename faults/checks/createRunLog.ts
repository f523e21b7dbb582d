import assert from 'node:assert/strict';

import type { RunSummary } from '@/shared/model';

import type { SimulatorState } from '../../dev/simulator-bridge/protocol';

const MAX_LOST_DURATION_S = 10;

export interface LoggedRun {
  runId: string;
  isDeleted: boolean;
  /** After a deletion that a fault interrupted, the run must be wholly present or wholly absent. */
  unresolvedDeletionCount: number;
  minDurationS: number;
  /** The latest step, and the part of the run that its steps must cover. */
  plan?: { stepIndex: number; startS: number; minEndS: number };
  /** While the journal cannot be written, a crash loses everything since its last write. */
  hasWriteFault: boolean;
}

/** Every run that the watch began, and how much of it must survive. */
export interface RunLog {
  listRuns(): LoggedRun[];
  /** Adds the run if it is new. */
  getRun(runId: string): LoggedRun;
  setWriteFault(isActive: boolean): void;
  /** Throws if a recovered run has lost too much. */
  recordProgress(run: NonNullable<SimulatorState['run']>): void;
  recordEnd(summary: RunSummary): void;
}

export function createRunLog(): RunLog {
  const runsById = new Map<string, LoggedRun>();
  let isWriteFaultActive = false;

  function getRun(runId: string): LoggedRun {
    const run = runsById.get(runId) ?? {
      runId,
      isDeleted: false,
      unresolvedDeletionCount: 0,
      minDurationS: 0,
      hasWriteFault: false,
    };
    run.hasWriteFault ||= isWriteFaultActive;
    runsById.set(runId, run);
    return run;
  }

  return {
    getRun,
    listRuns: () => [...runsById.values()],
    setWriteFault(isActive) {
      isWriteFaultActive = isActive;
    },
    recordProgress({ runId, durationS, stepIndex }) {
      const run = getRun(runId);
      assert(
        durationS >= run.minDurationS,
        `Run ${runId} resumed at ${durationS} s; expected at least ${run.minDurationS}`
      );
      if (!run.hasWriteFault)
        run.minDurationS = Math.max(run.minDurationS, durationS - MAX_LOST_DURATION_S);

      // There is no `stepIndex` without a plan, or after its last step.
      if (stepIndex === undefined) return;
      assert(stepIndex >= (run.plan?.stepIndex ?? 0), `Run ${runId} resumed in an earlier step`);
      if (!run.hasWriteFault)
        run.plan = { stepIndex, startS: run.plan?.startS ?? durationS, minEndS: run.minDurationS };
    },
    recordEnd({ runId, durationS }) {
      const run = getRun(runId);
      if (!run.hasWriteFault) run.minDurationS = durationS;
    },
  };
}

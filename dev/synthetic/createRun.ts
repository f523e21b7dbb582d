import type {
  IntervalPlan,
  Run,
  RunEnvironment,
  TargetWindow,
  WindowChange,
  ZoneBounds,
} from '@/shared/model';

import { createSamples, type SensorOptions } from './createSamples';
import { createRandom } from './random';
import { ACTIVE_KCAL_PER_S } from './runnerModel';
import { SAMPLE_WINDOWS, SAMPLE_ZONE_BOUNDS } from './sampleSettings';
import { scheduleSteps } from './scheduleSteps';
import { computeTotals, computeZoneTotals } from './summarizeSamples';

export const DEFAULT_START = '2027-01-08T07:02:00.000Z';

export interface RunOptions extends SensorOptions {
  runId?: string;
  start?: string;
  durationS?: number;
  window?: TargetWindow;
  /** Edits by the runner, in ascending `t`. */
  windowEdits?: Required<WindowChange>[];
  /** Replaces `durationS`, `window` and `windowEdits`. */
  plan?: IntervalPlan;
  environment?: RunEnvironment;
  /** Null for a runner with no age. */
  zoneBounds?: ZoneBounds | null;
  seed?: number;
}

export function computeEnd(start: string, durationS: number): string {
  return new Date(Date.parse(start) + durationS * 1000).toISOString();
}

/** Creates a run with samples, and with totals that are computed from them. */
export function createRun({
  runId = 'run-1',
  start = DEFAULT_START,
  durationS: steadyDurationS = 1800,
  window = SAMPLE_WINDOWS.steady,
  windowEdits = [],
  plan,
  environment = 'outdoor',
  zoneBounds = SAMPLE_ZONE_BOUNDS,
  seed = 1,
  ...sensorOptions
}: RunOptions = {}): Run {
  const schedule = plan ? scheduleSteps(plan) : [];
  const durationS = schedule.reduce((sum, step) => sum + step.durationS, 0) || steadyDurationS;
  const windowChanges: WindowChange[] = plan
    ? schedule.map((step) => ({ t: step.startS, window: step.window }))
    : [{ t: 0, window }, ...windowEdits];
  const samples = createSamples(durationS, windowChanges, createRandom(seed), sensorOptions);

  const steps = schedule.map((step) => {
    const totals = computeTotals(samples, step.startS, step.startS + step.durationS);
    const { distanceM, avgHr, secondsInWindow, secondsMoving } = totals;
    return { ...step, distanceM, avgHr, secondsInWindow, secondsMoving };
  });

  return {
    summary: {
      runId,
      start,
      end: computeEnd(start, durationS),
      environment,
      durationS,
      activeKcal: Math.round(durationS * ACTIVE_KCAL_PER_S),
      windowSnapshot: windowChanges.findLast((change) => change.window)?.window ?? window,
      windowChangeCount: windowEdits.length,
      planName: plan?.name,
      ...computeTotals(samples, 0, durationS),
      ...computeZoneTotals(samples, zoneBounds),
    },
    recording: { windowChanges, steps, samples },
  };
}

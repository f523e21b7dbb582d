import type { Workout } from '@/services';
import type { RunSummary } from '@/shared/model';

import { computeEnd, DEFAULT_START } from './createRun';
import { SAMPLE_WINDOWS, SAMPLE_ZONE_BOUNDS } from './sampleSettings';

/** Creates a summary with literal totals. `end` follows from `start` and `durationS`. */
export function createRunSummary(overrides: Partial<RunSummary> = {}): RunSummary {
  const { start = DEFAULT_START, durationS = 2772 } = overrides;
  return {
    runId: 'run-1',
    start,
    end: computeEnd(start, durationS),
    environment: 'outdoor',
    durationS,
    distanceM: 8420,
    activeKcal: 612,
    avgHr: 147,
    windowSnapshot: SAMPLE_WINDOWS.steady,
    windowChangeCount: 0,
    secondsMoving: 2772,
    secondsInWindow: 2412,
    secondsAbove: 186,
    secondsBelow: 174,
    zoneBounds: SAMPLE_ZONE_BOUNDS,
    zoneSeconds: [24, 78, 609, 1975, 86],
    avgHrByZone: [102, 119, 139, 150, 164],
    ...overrides,
  };
}

export function getWorkoutId(runId: string): string {
  return `workout-${runId}`;
}

/** Returns the workout that the watch saves for `summary`. */
export function convertToWorkout(summary: RunSummary): Workout {
  const { runId, start, end, durationS, distanceM, activeKcal, avgHr } = summary;
  const summaryJson = JSON.stringify({ schemaVersion: 1, summary });
  const workoutId = getWorkoutId(runId);
  return { workoutId, runId, start, end, durationS, distanceM, activeKcal, avgHr, summaryJson };
}

export function createWorkout(overrides: Partial<RunSummary> = {}): Workout {
  return convertToWorkout(createRunSummary(overrides));
}

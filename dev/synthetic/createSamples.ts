import type { Samples, SampleState, TargetWindow, WindowChange } from '@/shared/model';

import type { Random } from './random';
import { getNextHr, getSpeedMps, INITIAL_HR } from './runnerModel';

const DRIFT_PROBABILITY_PER_S = 1 / 700;
const SPEED_TIME_CONSTANT_S = 12;

export interface SensorOptions {
  hasHeartRate?: boolean;
  hasDistance?: boolean;
  /** Spans with neither heart rate nor pace. */
  signalGaps?: { startS: number; endS: number }[];
}

/** Returns a function that gives each second's speed error: noise, plus an occasional drift. */
function createSpeedError(random: Random): () => number {
  let noiseMps = 0;
  let driftMps = 0;
  let remainingDriftS = 0;
  return () => {
    noiseMps = 0.97 * noiseMps + 0.06 * (random() - 0.5);
    if (--remainingDriftS <= 0 && random() < DRIFT_PROBABILITY_PER_S) {
      driftMps = (random() < 0.5 ? -1 : 1) * (0.26 + 0.16 * random());
      remainingDriftS = 60 + 90 * random();
    }
    return noiseMps + (remainingDriftS > 0 ? driftMps : 0);
  };
}

/** Compares with the bounds alone. Hysteresis exists only in the watch core. */
function classifyValue(value: number | null, window: TargetWindow): SampleState | null {
  if (value === null) return null;
  if (value < (window.low ?? -Infinity)) return window.metric === 'hr' ? 'below' : 'above';
  if (value > (window.high ?? Infinity)) return window.metric === 'hr' ? 'above' : 'below';
  return 'in';
}

export function createSamples(
  durationS: number,
  windowChanges: WindowChange[],
  random: Random,
  { hasHeartRate = true, hasDistance = true, signalGaps = [] }: SensorOptions
): Samples {
  const samples: Samples = { hr: [], paceSecPerKm: [], distanceM: [], state: [], isMoving: [] };
  const getSpeedErrorMps = createSpeedError(random);
  let exactHr = INITIAL_HR;
  let speedMps = 0.9 * getSpeedMps(windowChanges[0].window);
  let distanceM = 0;

  windowChanges.forEach(({ t: startS, window }, index) => {
    const endS = windowChanges[index + 1]?.t ?? durationS;
    const targetSpeedMps = getSpeedMps(window);
    for (let t = startS; t < endS; t++) {
      speedMps += (targetSpeedMps + getSpeedErrorMps() - speedMps) / SPEED_TIME_CONSTANT_S;
      exactHr = getNextHr(exactHr, speedMps);
      distanceM += hasDistance ? speedMps : 0;

      const hasSignal = !signalGaps.some((gap) => t >= gap.startS && t < gap.endS);
      const hr = hasSignal && hasHeartRate ? Math.round(exactHr) : null;
      const pace = hasSignal && hasDistance ? Math.round(1000 / speedMps) : null;
      samples.hr.push(hr);
      samples.paceSecPerKm.push(pace);
      samples.distanceM.push(Math.round(distanceM));
      samples.state.push(window ? classifyValue(window.metric === 'hr' ? hr : pace, window) : null);
      samples.isMoving.push(1);
    }
  });
  return samples;
}

import type { Samples } from '@/shared/model';

/** The pace of a shorter remainder is mostly position error. */
const MIN_LAST_SPLIT_DISTANCE_M = 50;
/** Further than anyone runs in 48 hours. Bounds the work for a corrupt distance. */
const MAX_TOTAL_DISTANCE_M = 1_000_000;

export interface Split {
  distanceM: number;
  durationS: number;
  avgHr?: number;
  secondsInWindow: number;
  secondsMoving: number;
}

/** Binary search for the first index whose value is at least `target`. */
function findFirstIndexAtLeast(ascendingValues: number[], target: number): number {
  let low = 0;
  let high = ascendingValues.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (ascendingValues[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Interpolates from the last increase in distance, so a GPS gap's distance spans the whole gap. */
function findTimeAtDistanceS(distancesM: number[], targetM: number): number {
  const index = findFirstIndexAtLeast(distancesM, targetM);
  const previousM = distancesM[index - 1] ?? 0;
  const previousS = previousM === 0 ? 0 : findFirstIndexAtLeast(distancesM, previousM) + 1;
  const fraction = (targetM - previousM) / (distancesM[index] - previousM);
  return previousS + fraction * (index + 1 - previousS);
}

function createSplit(samples: Samples, startS: number, endS: number, distanceM: number): Split {
  const { hr, state, isMoving } = samples;
  const endIndex = Math.round(endS);
  let bpmSum = 0;
  let bpmCount = 0;
  let secondsInWindow = 0;
  let secondsMoving = 0;
  for (let index = Math.round(startS); index < endIndex; index++) {
    const bpm = hr[index];
    if (bpm !== null) {
      bpmSum += bpm;
      bpmCount++;
    }
    if (state[index] === null || !isMoving[index]) continue;
    secondsMoving++;
    if (state[index] === 'in') secondsInWindow++;
  }
  const avgHr = bpmCount === 0 ? undefined : bpmSum / bpmCount;
  return { distanceM, durationS: endS - startS, avgHr, secondsInWindow, secondsMoving };
}

/** Returns one split per `splitDistanceM`, and a shorter last one for the remainder. */
export function computeSplits(samples: Samples, splitDistanceM: number): Split[] {
  const totalM = Math.min(samples.distanceM.at(-1) ?? 0, MAX_TOTAL_DISTANCE_M);
  const splits = [];
  let startS = 0;
  for (let startM = 0; totalM - startM >= MIN_LAST_SPLIT_DISTANCE_M; startM += splitDistanceM) {
    const endS = findTimeAtDistanceS(samples.distanceM, Math.min(startM + splitDistanceM, totalM));
    splits.push(createSplit(samples, startS, endS, Math.min(splitDistanceM, totalM - startM)));
    startS = endS;
  }
  return splits;
}

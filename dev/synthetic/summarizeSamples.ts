import {
  getZoneIndex,
  ZONE_COUNT,
  type RunSummary,
  type Samples,
  type SampleState,
  type ZoneBounds,
} from '@/shared/model';

type Totals = Pick<
  RunSummary,
  'distanceM' | 'avgHr' | 'secondsMoving' | 'secondsInWindow' | 'secondsAbove' | 'secondsBelow'
>;

function computeMean(values: number[]): number | undefined {
  if (values.length === 0) return undefined;
  return Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
}

/** Computes the totals of the samples from index `startS` up to, but excluding, `endS`. */
export function computeTotals(samples: Samples, startS: number, endS: number): Totals {
  const states = samples.state.slice(startS, endS).filter((state) => state !== null);
  const countState = (expected: SampleState): number =>
    states.filter((state) => state === expected).length;
  return {
    distanceM: (samples.distanceM[endS - 1] ?? 0) - (samples.distanceM[startS - 1] ?? 0),
    avgHr: computeMean(samples.hr.slice(startS, endS).filter((hr) => hr !== null)),
    secondsMoving: states.length,
    secondsInWindow: countState('in'),
    secondsAbove: countState('above'),
    secondsBelow: countState('below'),
  };
}

export function computeZoneTotals(
  samples: Samples,
  zoneBounds: ZoneBounds | null
): Pick<RunSummary, 'zoneBounds' | 'zoneSeconds' | 'avgHrByZone'> {
  if (!zoneBounds) return { zoneSeconds: Array(ZONE_COUNT).fill(0) };
  const hrByZone = Array.from({ length: ZONE_COUNT }, (): number[] => []);
  for (const hr of samples.hr) {
    if (hr !== null) hrByZone[getZoneIndex(hr, zoneBounds)].push(hr);
  }
  return {
    zoneBounds,
    zoneSeconds: hrByZone.map((values) => values.length),
    avgHrByZone: hrByZone.map((values) => computeMean(values) ?? null),
  };
}

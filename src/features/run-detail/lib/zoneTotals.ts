import {
  getZoneIndex,
  ZONE_COUNT,
  type RunSummary,
  type Samples,
  type ZoneBounds,
} from '@/shared/model';

export interface ZoneTotals {
  zoneBounds: ZoneBounds;
  zoneSeconds: number[];
}

/**
 * Returns the zones that the run was recorded with. For a run with none, computes the totals from
 * `samples` and `currentZoneBounds`, or returns null if either is missing.
 */
export function getZoneTotals(
  run: RunSummary,
  samples: Samples | undefined,
  currentZoneBounds: ZoneBounds | null
): ZoneTotals | null {
  if (run.zoneBounds) return { zoneBounds: run.zoneBounds, zoneSeconds: run.zoneSeconds };
  if (!samples || !currentZoneBounds) return null;

  const zoneSeconds = new Array<number>(ZONE_COUNT).fill(0);
  for (const bpm of samples.hr) {
    if (bpm !== null) zoneSeconds[getZoneIndex(bpm, currentZoneBounds)]++;
  }
  return { zoneBounds: currentZoneBounds, zoneSeconds };
}

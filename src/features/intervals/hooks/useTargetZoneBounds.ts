import { useSettings } from '@/features/settings';
import type { ZoneBounds } from '@/shared/model';

/** The zones of a 40-year-old. */
const ASSUMED_ZONE_BOUNDS = [90, 108, 126, 144, 162, 180];

/** Returns the zones that new steps take their targets from: the runner's own, where known. */
export function useTargetZoneBounds(): ZoneBounds {
  return useSettings((settings) => settings.zoneBounds ?? ASSUMED_ZONE_BOUNDS);
}

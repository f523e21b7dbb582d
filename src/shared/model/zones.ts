import { z } from 'zod';

export const ZONE_COUNT = 5;
export const ZONE_PERCENT_BOUNDS = [50, 60, 70, 80, 90, 100];

export const AGE_LIMITS = { min: 10, max: 100 };
export const MAX_HR_LIMITS = { min: 120, max: 220 };
/** The upper limit keeps every zone at least 3 bpm wide, so that it is a valid window. */
export const RESTING_HR_LIMITS = { min: 30, max: 90 };

/** Six ascending bpm values. Zone `n` spans the values at indexes `n - 1` and `n`. */
export const zoneBoundsSchema = z.array(z.int().min(40).max(220)).length(ZONE_COUNT + 1);
export type ZoneBounds = z.infer<typeof zoneBoundsSchema>;

export interface HeartRateProfile {
  age: number | null;
  maxHr: number | null;
  restingHr: number | null;
}

export function getMaxHr({ age, maxHr }: HeartRateProfile): number | null {
  return maxHr ?? (age === null ? null : 220 - age);
}

/** Uses heart-rate reserve when `restingHr` is set, else percentages of the maximum. */
export function computeZoneBounds(profile: HeartRateProfile): ZoneBounds | null {
  const maxHr = getMaxHr(profile);
  if (maxHr === null) return null;
  const baseHr = profile.restingHr ?? 0;
  return ZONE_PERCENT_BOUNDS.map((percent) =>
    Math.round(baseHr + ((maxHr - baseHr) * percent) / 100)
  );
}

/** Returns 0 for Z1 and below, 4 for Z5 and above. A shared bound belongs to the higher zone. */
export function getZoneIndex(bpm: number, zoneBounds: ZoneBounds): number {
  let zoneIndex = 0;
  while (zoneIndex < ZONE_COUNT - 1 && bpm >= zoneBounds[zoneIndex + 1]) zoneIndex++;
  return zoneIndex;
}

import type { Units } from '@/shared/model';

export const KILOMETERS_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };
export const METERS_PER_UNIT: Record<Units, number> = {
  km: 1000,
  mi: 1000 * KILOMETERS_PER_UNIT.mi,
};

/** Shown instead of a value that is unknown. */
export const MISSING_VALUE = '–';

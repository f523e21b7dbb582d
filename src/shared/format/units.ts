import type { Units } from '@/shared/model';

export const KILOMETERS_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

/** Shown instead of a value that is unknown. */
export const MISSING_VALUE = '–';

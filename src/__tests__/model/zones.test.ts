import * as fc from 'fast-check';

import {
  computeZoneBounds,
  getZoneIndex,
  MAX_HR_LIMITS,
  RESTING_HR_LIMITS,
  zoneBoundsSchema,
} from '@/shared/model';

import { PROPERTY_OPTIONS } from '../support/corruptJson';

describe('computeZoneBounds', () => {
  it.each([
    [{ age: null, maxHr: null, restingHr: 50 }, null],
    [{ age: 40, maxHr: null, restingHr: null }, [90, 108, 126, 144, 162, 180]],
    [{ age: 40, maxHr: 200, restingHr: null }, [100, 120, 140, 160, 180, 200]],
    [{ age: null, maxHr: 190, restingHr: 50 }, [120, 134, 148, 162, 176, 190]],
  ])('converts %j to %j', (profile, expected) => {
    expect(computeZoneBounds(profile)).toEqual(expected);
  });

  it('returns storable bounds for any valid profile', () => {
    const restingHr = fc.option(fc.integer(RESTING_HR_LIMITS));
    fc.assert(
      fc.property(fc.record({ maxHr: fc.integer(MAX_HR_LIMITS), restingHr }), (profile) => {
        const zoneBounds = computeZoneBounds({ age: null, ...profile });
        expect(zoneBoundsSchema.safeParse(zoneBounds).success).toBe(true);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('getZoneIndex', () => {
  it.each([
    [60, 0],
    [125, 1],
    [126, 2],
    [200, 4],
  ])('puts %d bpm at index %d', (bpm, expected) => {
    expect(getZoneIndex(bpm, [90, 108, 126, 144, 162, 180])).toBe(expected);
  });
});

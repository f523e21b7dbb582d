import { computeSplits } from '@/features/run-detail/lib/splits';

import { createSamples } from './createSamples';

function listRounded(splits, field) {
  return splits.map((split) => Math.round(split[field]));
}

it('times each kilometer', () => {
  const samples = createSamples({ durationS: 300 }, { durationS: 250, paceSecPerKm: 250 });

  expect(listRounded(computeSplits(samples, 1000), 'durationS')).toEqual([300, 250]);
});

it('ends with the remainder of a mile', () => {
  const splits = computeSplits(createSamples({ durationS: 600 }), 1609.344);

  expect(listRounded(splits, 'distanceM')).toEqual([1609, 391]);
});

it('omits a remainder of a few meters', () => {
  const splits = computeSplits(createSamples({ durationS: 303 }), 1000);

  expect(listRounded(splits, 'distanceM')).toEqual([1000]);
});

it('spreads the distance of a GPS gap over the gap', () => {
  const samples = createSamples(
    { durationS: 150 },
    { durationS: 900, paceSecPerKm: null },
    { durationS: 150, jumpM: 3000 }
  );

  expect(listRounded(computeSplits(samples, 1000), 'durationS')).toEqual([300, 300, 300, 300]);
});

it('averages heart rate over the seconds that have one', () => {
  const samples = createSamples(
    { durationS: 100, hr: 140 },
    { durationS: 100, hr: null },
    { durationS: 100, hr: 150 }
  );

  expect(computeSplits(samples, 1000)[0].avgHr).toBe(145);
});

it('counts muted and stationary seconds toward neither time total', () => {
  const samples = createSamples(
    { durationS: 150 },
    { durationS: 30, paceSecPerKm: null, isMoving: 0 },
    { durationS: 100, state: null },
    { durationS: 50, state: 'above' }
  );

  expect(computeSplits(samples, 1000)).toMatchObject([
    { secondsInWindow: 150, secondsMoving: 200 },
  ]);
});

it.each([0, 600])('returns no split for %d seconds without distance', (durationS) => {
  expect(computeSplits(createSamples({ durationS, paceSecPerKm: null }), 1000)).toEqual([]);
});

it('stops at 1,000 km of a corrupt distance', () => {
  expect(computeSplits(createSamples({ durationS: 60, jumpM: 1e15 }), 1000)).toHaveLength(1000);
});

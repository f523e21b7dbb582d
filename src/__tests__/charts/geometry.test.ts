import * as fc from 'fast-check';

import {
  addSpacedTicks,
  buildSmoothPath,
  createScale,
  downsampleMinMax,
  findNearestPoint,
  listTickValues,
} from '@/shared/charts/geometry';

function listIndexes(segments) {
  return segments.map((segment) => segment.map(({ index }) => index));
}

function findRange(values) {
  return [Math.min(...values), Math.max(...values)];
}

describe('downsampleMinMax', () => {
  it('keeps the ends and the extremes of each column, in order', () => {
    const segments = downsampleMinMax([5, 9, 5, 1, 5, 5, 8, 5, 2, 5], 2);

    expect(listIndexes(segments)).toEqual([[0, 1, 3, 6, 8, 9]]);
  });

  it('keeps at most one point a column on a slope', () => {
    const segments = downsampleMinMax([1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6], 3);

    expect(listIndexes(segments)).toEqual([[0, 4, 8, 11]]);
  });

  it('splits the values at a gap', () => {
    const segments = downsampleMinMax([null, 1, 2, null, null, 3, null], 10);

    expect(listIndexes(segments)).toEqual([[1, 2], [5]]);
  });

  it.each([[[]], [[null, null]]])('returns no segment for %j', (values) => {
    expect(downsampleMinMax(values, 10)).toEqual([]);
  });

  it('keeps the minimum and maximum of any series', () => {
    const series = fc.array(fc.option(fc.integer({ min: 40, max: 220 })), {
      maxLength: 500,
      size: 'max',
    });
    const keepsRange = fc.property(
      series,
      fc.integer({ min: 1, max: 50 }),
      (values, columnCount) => {
        const keptValues = downsampleMinMax(values, columnCount)
          .flat()
          .map(({ value }) => value);

        expect(findRange(keptValues)).toEqual(findRange(values.filter(Number.isFinite)));
      }
    );

    fc.assert(keepsRange, { seed: 1 });
  });
});

describe('buildSmoothPath', () => {
  it('levels the curve at a peak, so that it does not overshoot', () => {
    const points = [
      { x: 0, y: 0 },
      { x: 3, y: 6 },
      { x: 6, y: 3 },
    ];

    expect(buildSmoothPath(points)).toBe('M0,0 C1,2 2,6 3,6 C4,6 5,4 6,3');
  });

  it('draws a single point as a dot', () => {
    expect(buildSmoothPath([{ x: 2, y: 5 }])).toBe('M2,5 L2,5');
  });
});

it.each([
  [125, 75],
  [50, 100],
  [Infinity, 0],
])('scales %d to %d on an inverted axis', (value, expected) => {
  expect(createScale({ min: 100, max: 200 }, 100, 0)(value)).toBe(expected);
});

it('lists the multiples of a step within a domain', () => {
  expect(listTickValues({ min: 112, max: 160 }, 20)).toEqual([120, 140, 160]);
});

it('omits a tick that is too close to another', () => {
  const ticks = addSpacedTicks([{ position: 50 }], [{ position: 60 }, { position: 70 }], 20);

  expect(ticks).toEqual([{ position: 50 }, { position: 70 }]);
});

it('finds the point nearest to a touch', () => {
  expect(findNearestPoint([{ x: 0 }, { x: 30 }, { x: 10 }], 14)).toEqual({ x: 10 });
});

import * as fc from 'fast-check';

import { describeWindow } from '@/features/target-window/lib/describeWindow';
import {
  findMoveTarget,
  getDraggedMarkers,
  getEdgeScrollDistance,
  moveMarkers,
} from '@/features/target-window/lib/markerDrag';
import {
  createWindowAtMarkers,
  getMarkers,
  getTrackScale,
} from '@/features/target-window/lib/trackScale';
import {
  fitViewport,
  listLabelPositions,
  listTickPositions,
} from '@/features/target-window/lib/trackViewport';
import { formatMinutesAndSeconds, formatWindowBounds } from '@/shared/format';
import { targetWindowSchema } from '@/shared/model';

const HR_SCALE = getTrackScale('hr', 'km');
const KM_SCALE = getTrackScale('pace', 'km');
const MILE_SCALE = getTrackScale('pace', 'mi');
const MARKERS = { left: 130, right: 150 };

function createDrag(fields) {
  const startViewport = { center: 140, span: 60 };
  return { target: 'right', startMarkers: MARKERS, startViewport, scrollOffset: 0, ...fields };
}

function createPaceMaxPerMile(seconds) {
  const markers = { left: -seconds, right: -seconds };
  return createWindowAtMarkers({ metric: 'pace', mode: 'max' }, markers, MILE_SCALE);
}

describe('scale', () => {
  it('puts the faster pace on the right', () => {
    const window = { metric: 'pace', mode: 'range', low: 300, high: 330 };

    expect(getMarkers(window, KM_SCALE)).toEqual({ left: -330, right: -300 });
  });

  it('stores a pace per mile unrounded', () => {
    expect(createPaceMaxPerMile(540).low).toBeCloseTo(335.5404, 4);
  });

  it('keeps every whole second from 4:01 to 32:11 /mi through JSON and validation', () => {
    const paces = Array.from({ length: 1691 }, (_, index) => 241 + index);

    const displayedPaces = paces
      .map((seconds) => JSON.stringify(createPaceMaxPerMile(seconds)))
      .map((json) => formatWindowBounds(targetWindowSchema.parse(JSON.parse(json)), 'mi'));

    expect(displayedPaces).toEqual(paces.map(formatMinutesAndSeconds));
  });

  it('drops the name of an edited window', () => {
    const window = { metric: 'hr', mode: 'range', low: 126, high: 144, name: 'Easy run' };

    expect(createWindowAtMarkers(window, MARKERS, HR_SCALE).name).toBeUndefined();
  });
});

describe('viewport', () => {
  it.each([
    ['centers a window', { left: 140, right: 160 }, { center: 150, span: 60 }],
    ['zooms out for a wide window', { left: 100, right: 160 }, { center: 130, span: 120 }],
    ['fits the whole scale', { left: 40, right: 220 }, { center: 130, span: 240 }],
    ['stops at the end of the scale', { left: 220, right: 220 }, { center: 193.6, span: 60 }],
  ])('%s', (_name, markers, expected) => {
    expect(fitViewport(markers, HR_SCALE)).toEqual(expected);
  });

  it('lists no tick beyond the scale', () => {
    expect(listTickPositions({ center: 210, span: 60 }, HR_SCALE).at(-1)).toBe(220);
  });

  it('spaces the labels wider when zoomed out', () => {
    expect(listLabelPositions(240, HR_SCALE)).toEqual([40, 80, 120, 160, 200]);
  });
});

describe('findMoveTarget', () => {
  it.each([
    [115, 'left'],
    [132, 'left'],
    [140, 'both'],
    [148, 'right'],
  ])('resolves a touch at %d to %s', (position, expected) => {
    expect(findMoveTarget(MARKERS, { position, isMovingRight: true }, 60)).toBe(expected);
  });

  it.each([
    [true, 'right'],
    [false, 'left'],
  ])('separates overlapping markers when isMovingRight is %s', (isMovingRight, expected) => {
    const touch = { position: 150, isMovingRight };

    expect(findMoveTarget({ left: 150, right: 151 }, touch, 60)).toBe(expected);
  });
});

describe('moveMarkers', () => {
  it('keeps the width of a band that reaches the end of the scale', () => {
    expect(moveMarkers(MARKERS, 'both', 500, HR_SCALE)).toEqual({ left: 200, right: 220 });
  });

  it('keeps the markers ordered and on the scale', () => {
    const targets = fc.constantFrom('left', 'right', 'both');
    const offsets = fc.double({ min: -500, max: 500, noNaN: true });

    fc.assert(
      fc.property(targets, offsets, (target, offset) => {
        const { left, right } = moveMarkers(MARKERS, target, offset, HR_SCALE);
        expect(left).toBeGreaterThanOrEqual(40);
        expect(right).toBeGreaterThan(left);
        expect(right).toBeLessThanOrEqual(220);
      }),
      { seed: 1 }
    );
  });
});

describe('edge scrolling', () => {
  it('holds a marker at the edge of the track', () => {
    expect(getDraggedMarkers(createDrag({ touchOffset: 40 }), HR_SCALE).right).toBe(166);
  });

  it.each([
    ['does not scroll inside the track', { touchOffset: 10 }, 0],
    ['scrolls right past the right edge', { touchOffset: 40 }, 42],
    ['scrolls left past the left edge', { target: 'left', touchOffset: -40 }, -42],
    ['stops at the end of the scale', { touchOffset: 40, scrollOffset: 50 }, 3.6],
    ['does not scroll for a marker that the other one blocks', { touchOffset: -90 }, 0],
  ])('%s', (_name, fields, expected) => {
    expect(getEdgeScrollDistance(createDrag(fields), HR_SCALE, 1000)).toBeCloseTo(expected);
  });
});

describe('describeWindow', () => {
  it.each([
    [{ metric: 'hr', mode: 'range', low: 140, high: 155 }, 'Zones 3–4 · 78–86% of max'],
    [{ metric: 'hr', mode: 'range', low: 126, high: 144 }, 'Zone 3 · 70–80% of max'],
    [{ metric: 'pace', mode: 'range', low: 330, high: 360 }, '5K in 27:30–30:00'],
    [{ metric: 'pace', mode: 'max', low: 300 }, 'Taps only when you run faster than this'],
  ])('describes %j', (window, expected) => {
    expect(describeWindow(window, [90, 108, 126, 144, 162, 180])).toBe(expected);
  });
});

import { computeChartLayout } from '@/features/run-detail/lib/chartLayout';
import { createChartSeries } from '@/features/run-detail/lib/chartSeries';
import { findNearestPoint } from '@/shared/charts/geometry';

import { createSamples } from './createSamples';

const SIZE = { width: 300, height: 160 };
const HR_WINDOW = { metric: 'hr', mode: 'range', low: 140, high: 155 };
const PACE_WINDOW = { metric: 'pace', mode: 'range', low: 300, high: 330 };
const STEADY_SAMPLES = createSamples({ durationS: 600, hr: 150, paceSecPerKm: 315 });

function createLayout({ window, laterChanges = [], samples = STEADY_SAMPLES, units = 'km' }) {
  const recording = { windowChanges: [{ t: 0, window }, ...laterChanges], steps: [], samples };
  return computeChartLayout(createChartSeries(recording, window.metric), SIZE, units);
}

/** From the top, or from the left. */
function listLabels(ticks) {
  return ticks.sort((first, second) => first.position - second.position).map(({ label }) => label);
}

describe('the band', () => {
  it('spans the window', () => {
    const { bands } = createLayout({ window: HR_WINDOW });

    expect(bands).toEqual([{ x: 0, y: 50, width: 300, height: 60 }]);
  });

  it('steps at a window change', () => {
    const laterChanges = [{ t: 200, window: { ...HR_WINDOW, low: 150, high: 160 } }];

    expect(createLayout({ window: HR_WINDOW, laterChanges }).bands).toEqual([
      { x: 0, y: 60, width: 100, height: 60 },
      { x: 100, y: 40, width: 200, height: 40 },
    ]);
  });

  it.each([
    ['a step with no cues', undefined],
    ['a window on the other metric', PACE_WINDOW],
  ])('ends at %s', (_, window) => {
    const { bands } = createLayout({ window: HR_WINDOW, laterChanges: [{ t: 200, window }] });

    expect(bands).toMatchObject([{ x: 0, width: 100 }]);
  });

  it.each([
    { metric: 'hr', mode: 'max', high: 150 },
    { metric: 'pace', mode: 'max', low: 315 },
  ])('reaches the bottom for a $metric Max', (window) => {
    expect(createLayout({ window }).bands).toMatchObject([{ y: 80, height: 80 }]);
  });

  it.each([
    { metric: 'hr', mode: 'min', low: 150 },
    { metric: 'pace', mode: 'min', high: 315 },
  ])('reaches the top for a $metric Min', (window) => {
    expect(createLayout({ window }).bands).toMatchObject([{ y: 0, height: 80 }]);
  });
});

describe('the line', () => {
  it('changes color at the sample where the state changes', () => {
    const samples = createSamples({ durationS: 300 }, { durationS: 300, hr: 165, state: 'above' });

    const { lines } = createLayout({ window: HR_WINDOW, samples });

    expect(lines).toEqual([
      { state: 'in', path: expect.stringMatching(/^M0,/) },
      { state: 'above', path: expect.stringMatching(/^M150,/) },
    ]);
  });

  it('has no state while the window is on the other metric', () => {
    const laterChanges = [{ t: 300, window: PACE_WINDOW }];

    const { lines } = createLayout({ window: HR_WINDOW, laterChanges });

    expect(lines.map(({ state }) => state)).toEqual(['in', null]);
  });

  it('breaks at a gap', () => {
    const samples = createSamples(
      { durationS: 99 },
      { durationS: 20, hr: null },
      { durationS: 99 }
    );

    expect(createLayout({ window: HR_WINDOW, samples }).lines[0].path.match(/M/g)).toHaveLength(2);
  });

  it('keeps a one-second peak in a 10-hour run', () => {
    const samples = createSamples(
      { durationS: 20001 },
      { durationS: 1, hr: 191 },
      { durationS: 15998 }
    );

    expect(createLayout({ window: HR_WINDOW, samples }).summary).toBe(
      'Heart rate over 10:00:00, between 147 and 191 bpm'
    );
  });
});

describe('the value axis', () => {
  it('has faster paces at the top', () => {
    const { valueTicks } = createLayout({ window: PACE_WINDOW });

    expect(listLabels(valueTicks)).toEqual(['4:45', '5:00', '5:15', '5:30', '5:45']);
  });

  it('ignores one sample of 600 min/km in a 5:15 /km run', () => {
    const running = { durationS: 900, paceSecPerKm: 315 };
    const samples = createSamples(running, { durationS: 1, paceSecPerKm: 36000 }, running);

    const { valueTicks } = createLayout({ window: PACE_WINDOW, samples });

    expect(listLabels(valueTicks)).toEqual(['4:45', '5:00', '5:15', '5:30', '5:45']);
  });

  it('fits a long walk', () => {
    const samples = createSamples({ durationS: 900 }, { durationS: 300, paceSecPerKm: 600 });

    expect(listLabels(createLayout({ window: PACE_WINDOW, samples }).valueTicks)).toContain(
      '10:00'
    );
  });

  it('labels the bounds and round paces per mile', () => {
    const { valueTicks } = createLayout({ window: PACE_WINDOW, units: 'mi' });

    expect(listLabels(valueTicks)).toEqual(['7:30', '8:03', '8:30', '8:51', '9:30']);
  });
});

it.each([
  [25, ['0', '0:10', '0:20']],
  [2772, ['0', '15 min', '30 min', '45 min']],
  [36000, ['0', '3 h', '6 h', '9 h']],
])('labels the time axis of %d seconds', (durationS, expected) => {
  const { timeTicks } = createLayout({ window: HR_WINDOW, samples: createSamples({ durationS }) });

  expect(listLabels(timeTicks)).toEqual(expected);
});

describe('the readout', () => {
  const samples = createSamples(
    { durationS: 30, hr: null },
    { durationS: 30, hr: 165, state: 'above' }
  );
  const { readoutPoints } = createLayout({ window: HR_WINDOW, samples });

  it('gives the value, time and state', () => {
    expect(findNearestPoint(readoutPoints, 150)).toMatchObject({
      title: '165 bpm',
      subtitle: '0:30 · too hard',
    });
  });

  it('names a gap', () => {
    expect(findNearestPoint(readoutPoints, 50)).toMatchObject({
      title: 'No heart rate',
      subtitle: '0:10',
    });
  });
});

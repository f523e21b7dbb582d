import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeHealthStore, createFakeServices } from '../../../dev/fakes';
import { createRun, createRunSummary, createWorkout } from '../../../dev/synthetic';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { createSamples } from './createSamples';

const HR_WINDOW = { metric: 'hr', mode: 'range', low: 140, high: 155 };
const PACE_WINDOW = { metric: 'pace', mode: 'range', low: 285, high: 315 };
const NO_ZONES = { zoneBounds: undefined, zoneSeconds: [0, 0, 0, 0, 0], avgHrByZone: undefined };

/** By default the recording is 2 km at 5:00 /km: the first at 147 bpm, the second at 165 bpm. */
function createLiteralRun(summary = {}, recording = {}) {
  const samples = createSamples({ durationS: 300 }, { durationS: 300, hr: 165, state: 'above' });
  const windowChanges = [{ t: 0, window: summary.windowSnapshot ?? HR_WINDOW }];
  return {
    summary: createRunSummary(summary),
    recording: { windowChanges, steps: [], samples, ...recording },
  };
}

function renderDetail(options) {
  return renderApp({ route: '/runs/run-1', settings: {}, ...options });
}

function renderRun(summary, recording) {
  return renderDetail({ runs: [createLiteralRun(summary, recording)] });
}

describe('the summary', () => {
  it.each([
    '87%',
    '40:12 in window',
    '140–155 bpm · average 147',
    '2:54 too easy',
    '3:06 too hard',
    '8.42',
    '46:12',
    '5:29',
    '612',
  ])('shows "%s"', async (text) => {
    await renderRun();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('has the start time as its title', async () => {
    await renderRun({ start: new Date(2027, 0, 8, 19, 2).toISOString() });

    expect(screen.getByRole('heading', { name: 'Fri, Jan 8, 19:02' })).toBeOnTheScreen();
  });

  it.each([
    [{ ...PACE_WINDOW, name: 'Tempo' }, 'Tempo · 4:45–5:15 /km · average 5:29'],
    [{ metric: 'hr', mode: 'max', high: 150 }, 'Max 150 bpm · average 147'],
    [{ metric: 'pace', mode: 'min', high: 360 }, 'Min 6:00 /km · average 5:29'],
    [{ ...HR_WINDOW, name: '140–155 bpm' }, '140–155 bpm · average 147'],
  ])('describes the window %j', async (windowSnapshot, expected) => {
    await renderRun({ windowSnapshot });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('counts the window changes', async () => {
    await renderRun({ windowChangeCount: 2 });

    expect(screen.getByText('Window changed 2 times')).toBeOnTheScreen();
  });

  it('shows 6.63 mi in 46:50 as 7:04 /mi', async () => {
    const runs = [createLiteralRun({ distanceM: 10670, durationS: 2810 })];
    await renderDetail({ runs, settings: { units: 'mi' } });

    expect(screen.getByText('7:04')).toBeOnTheScreen();
  });

  it('shows 5 km in 30:00, of which 5:00 paused, as 25:00 and 5:00 /km', async () => {
    const times = { start: '2027-01-08T07:00:00.000Z', end: '2027-01-08T07:30:00.000Z' };
    await renderDetail({
      workouts: [createWorkout({ ...times, distanceM: 5000, durationS: 1500 })],
    });

    expect(screen.getByText('25:00')).toBeOnTheScreen();
    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  it.each([
    { hasDistance: false, durationS: 1200 },
    { hasHeartRate: false },
    { durationS: 0 },
    { durationS: 1 },
  ])('shows no NaN or infinite value for a run with %j', async (options) => {
    await renderDetail({ runs: [createRun(options)] });

    expect(screen.getByText('Delete Run')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });
});

describe('the chart', () => {
  it('has a text summary', async () => {
    await renderRun();

    expect(
      screen.getByLabelText('Heart rate over 10:00, between 147 and 165 bpm')
    ).toBeOnTheScreen();
  });

  it('switches metric for a run whose windows use both', async () => {
    const windowChanges = [
      { t: 0, window: HR_WINDOW },
      { t: 300, window: PACE_WINDOW },
    ];
    await renderRun({}, { windowChanges });

    fireEvent.press(screen.getByRole('radio', { name: 'Pace' }));

    expect(screen.getByLabelText(/^Pace over 10:00/)).toBeOnTheScreen();
  });

  it.each([
    [HR_WINDOW, 'No heart rate was recorded'],
    [PACE_WINDOW, 'No pace was recorded'],
  ])('explains a run on %j without signal', async (windowSnapshot, expected) => {
    const samples = createSamples({ durationS: 60, hr: null, paceSecPerKm: null, state: null });
    await renderRun({ windowSnapshot }, { samples });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('explains a run without samples', async () => {
    await renderDetail({ workouts: [createWorkout()] });

    expect(screen.getByText('No chart for this run')).toBeOnTheScreen();
  });

  it.each([
    ['{"schemaVersion":1,"sam', 'Couldn’t read this run’s chart'],
    ['{"schemaVersion":99}', 'Update Holdpace to see this chart'],
  ])('explains the stored recording %s', async (json, expected) => {
    const { storage } = createFakeServices({ runs: [createLiteralRun()] });
    storage.entries.set('recording/run-1', json);
    await renderDetail({ storage });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('appears when the samples arrive after the workout', async () => {
    const { watch } = await renderDetail({ workouts: [createWorkout()] });

    watch.deliverRun(createLiteralRun());
    await advanceTime(1000);

    expect(screen.getByLabelText(/^Heart rate over 10:00/)).toBeOnTheScreen();
  });
});

describe('the zones', () => {
  it('keeps the zones that the run was recorded with', async () => {
    await renderDetail({ runs: [createLiteralRun()], settings: { age: 20 } });

    expect(screen.getByLabelText('Z4 Hard, 144–162 bpm, 32:55')).toBeOnTheScreen();
  });

  it('shows average heart rate by zone for a run without samples', async () => {
    await renderDetail({ workouts: [createWorkout()] });

    expect(screen.getByLabelText('Z4 Hard, 144–162 bpm, 150 bpm')).toBeOnTheScreen();
  });

  it('asks for the age, then computes the zones from the samples', async () => {
    await renderRun(NO_ZONES);

    await pressButton('Add your age');
    fireEvent.changeText(screen.getByLabelText('Your age'), '40');
    await pressButton('Save');

    expect(screen.getByLabelText('Z5 Maximum, 162–180 bpm, 5:00')).toBeOnTheScreen();
  });

  it('shows the average heart rate of a run with neither zones nor samples', async () => {
    await renderDetail({ workouts: [createWorkout(NO_ZONES)] });

    expect(screen.getByText('Average 147 bpm')).toBeOnTheScreen();
  });
});

describe('the tables', () => {
  const STEP = { startS: 0, durationS: 240, distanceM: 800, avgHr: 161.6 };
  const WORK_STEP = { ...STEP, kind: 'work', secondsInWindow: 180, secondsMoving: 200 };

  it.each([
    [
      { ...WORK_STEP, window: HR_WINDOW, repeatNumber: 2, repeatCount: 4 },
      'Work 2/4, 140–155 bpm, 4:00, 0.80 km, average 162 bpm, 90% in window',
    ],
    [
      { ...WORK_STEP, window: PACE_WINDOW },
      'Work, 4:45–5:15 /km, 4:00, 0.80 km, average 5:00 /km, 90% in window',
    ],
    [
      { ...STEP, kind: 'recovery', secondsInWindow: 0, secondsMoving: 0 },
      'Recover, No cues, 4:00, 0.80 km, average 162 bpm',
    ],
  ])('lists the step %j', async (step, expected) => {
    await renderRun({ planName: '4 × 4 min' }, { steps: [step] });

    expect(screen.getByRole('row', { name: expected })).toBeOnTheScreen();
  });

  it.each([
    ['km', '2 km, 5:00 /km, 165 bpm, 0% in window'],
    ['mi', '1 mi, 8:03 /mi, 154 bpm, 62% in window'],
    ['mi', '0.24 mi, 8:03 /mi, 165 bpm, 0% in window'],
  ])('lists a split in %s as "%s"', async (units, expected) => {
    await renderDetail({ runs: [createLiteralRun()], settings: { units } });

    expect(screen.getByRole('row', { name: expected })).toBeOnTheScreen();
  });

  it('expands the splits of a long run', async () => {
    await renderRun({}, { samples: createSamples({ durationS: 6300 }) });

    await pressButton('Show all 21 splits');

    expect(screen.getAllByRole('row')).toHaveLength(21);
  });
});

describe('an unlisted run', () => {
  it('is reported as not found', async () => {
    await renderDetail();

    expect(screen.getByText('Run not found')).toBeOnTheScreen();
  });

  it('is loading while the health store is slow', async () => {
    const healthStore = createFakeHealthStore();
    healthStore.setReadDelayMs(5000);
    await renderDetail({ healthStore });

    expect(screen.getByLabelText('Loading run')).toBeOnTheScreen();
  });
});

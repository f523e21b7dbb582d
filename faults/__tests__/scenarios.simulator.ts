import { encodeMessage } from '@/shared/model';

import { SAMPLE_PLAN, SAMPLE_SAVED_WINDOWS, SAMPLE_WINDOWS } from '../../dev/synthetic';
import { registerSimulationHooks } from './registerSimulationHooks';

const START_OPTIONS = { window: SAMPLE_WINDOWS.steady, environment: 'outdoor' };

let simulation;

registerSimulationHooks((fixture) => {
  simulation = fixture.simulation;
});

const getPhoneState = (storeName) => simulation.phone.getStores()[storeName].getState();
const getWatchState = () => simulation.getWatchState();

async function setConnection(connection) {
  simulation.phone.services.watchLink.setConnection(connection);
  await simulation.advanceTime(1);
}

async function updateSettings(changes) {
  getPhoneState('settings').updateSettings(changes);
  await simulation.advanceTime(1);
}

async function runFromPhone(durationS, options = {}) {
  getPhoneState('liveRun').startRun({ ...START_OPTIONS, ...options });
  await simulation.advanceTime(durationS);
}

async function sendWatchInputs(...types) {
  await simulation.sendToWatch(...types.map((type) => ({ type })));
  await simulation.advanceTime(0);
}

async function reinstallPhoneApp() {
  simulation.phone.getProcess().kill();
  simulation.phone.services.storage.entries.clear();
  simulation.phone.openApp();
  await simulation.advanceTime(1);
}

describe('starting from the phone', () => {
  const encodeStart = () => encodeMessage('start', { requestId: 'request-1', ...START_OPTIONS });

  it('acceptance check 6: both devices show the run within 10 s', async () => {
    await runFromPhone(9);

    expect(getWatchState()).toMatchObject({ phase: 'running', run: { window: { low: 140 } } });
    expect(getPhoneState('liveRun').startStatus).toBe('running');
  });

  it('begins no run for a start that is 2 hours late', async () => {
    const json = encodeStart();
    await simulation.advanceTime(7200);

    await simulation.sendToWatch({ type: 'message', json });

    expect(getWatchState().phase).toBe('idle');
  });

  it('begins one run for a start that is delivered twice', async () => {
    const start = { type: 'message', json: encodeStart() };

    await simulation.sendToWatch(start, { type: 'end' }, { type: 'done' }, start);

    expect(simulation.runLog.listRuns()).toHaveLength(1);
  });

  it('reports that health access is denied on the watch', async () => {
    await simulation.sendToWatch({ type: 'setHealth', permission: 'denied' });

    await runFromPhone(1);

    expect(getPhoneState('liveRun').missingPermission).toBe('health');
  });
});

describe('settings', () => {
  it('acceptance check 11: the phone waits for an unreachable watch', async () => {
    await setConnection('unreachable');

    await updateSettings({ units: 'mi' });

    expect(getPhoneState('watchSync').syncStatus).toBe('waiting');
  });

  it('acceptance check 11: the watch has miles after it reconnects', async () => {
    await setConnection('unreachable');
    await updateSettings({ units: 'mi' });

    await setConnection('reachable');

    expect(getWatchState().sync.settings.units.value).toBe('mi');
  });

  it('applies a window edited on the phone to the run in progress', async () => {
    await runFromPhone(60);

    await updateSettings({ activeWindow: SAMPLE_WINDOWS.easy });

    expect(getWatchState().run.window).toMatchObject({ low: 126, high: 144 });
  });

  it('syncs both lists at their limits', async () => {
    const copyItem = (item, count) =>
      Array.from({ length: count }, (_, index) => ({ ...item, id: `item-${index}` }));

    await updateSettings({
      savedWindows: copyItem(SAMPLE_SAVED_WINDOWS[0], 200),
      intervalPlans: copyItem(SAMPLE_PLAN, 100),
    });

    expect(getPhoneState('watchSync').syncStatus).toBe('synced');
  });
});

describe('the watch app killed at minute 20', () => {
  let runBeforeKill;

  beforeEach(async () => {
    await runFromPhone(1209);
    runBeforeKill = getWatchState().run;
    await sendWatchInputs('kill', 'launch');
  });

  it('continues the run with its window', () => {
    expect(getWatchState().run).toMatchObject({
      runId: runBeforeKill.runId,
      window: { low: 140, high: 155 },
    });
  });

  it('loses at most 10 s of its totals', () => {
    const lostS = runBeforeKill.secondsInWindow - getWatchState().run.secondsInWindow;

    expect(lostS).toBeLessThanOrEqual(10);
  });

  it('continues to cue', async () => {
    simulation.conditions.effort = 'tooHard';

    await simulation.advanceTime(60);

    expect(simulation.playedCues.at(-1)).toBe('easeOff');
  });

  it('delivers the run with at most 10 s of samples lost', async () => {
    await simulation.advanceTime(91);
    await sendWatchInputs('end', 'done');

    const { recording } = await getPhoneState('history').loadRecording(runBeforeKill.runId);

    const samplesAfterFirstMinute = recording.samples.hr.slice(60).filter(Boolean);
    expect(samplesAfterFirstMinute.length).toBeGreaterThanOrEqual(1230);
  });
});

describe('other interruptions', () => {
  it('resumes an interval workout in the step of the crash', async () => {
    await runFromPhone(1200, { plan: SAMPLE_PLAN });

    await sendWatchInputs('kill', 'launch');

    expect(getPhoneState('liveRun').liveRun.stepLabel).toBe('Work 2/3');
  });

  it('saves the run of a dead battery at the next launch', async () => {
    await runFromPhone(300);

    await sendWatchInputs('powerOff', 'launch');

    expect(getPhoneState('history').runs[0].durationS).toBeGreaterThanOrEqual(290);
  });
});

describe('a reinstalled watch app', () => {
  it('recovers its settings from the phone', async () => {
    await updateSettings({ units: 'mi' });
    await setConnection('unreachable');
    await simulation.sendToWatch({ type: 'reset', origin: new Date() });

    await setConnection('reachable');

    expect(getWatchState().sync.settings.units.value).toBe('mi');
  });
});

describe('a reinstalled phone app', () => {
  it('recovers its settings and lists from the watch', async () => {
    const activeWindow = { metric: 'pace', mode: 'max', low: 540 / 1.609344 };
    const lists = { savedWindows: SAMPLE_SAVED_WINDOWS, intervalPlans: [SAMPLE_PLAN] };
    const settings = { units: 'mi', age: 40, activeWindow, ...lists };
    await updateSettings(settings);

    await reinstallPhoneApp();

    expect(getPhoneState('settings').settings).toMatchObject(settings);
  });

  it('lists past runs from the health store', async () => {
    await runFromPhone(120);
    await sendWatchInputs('end', 'done');

    await reinstallPhoneApp();

    expect(getPhoneState('history').runs).toMatchObject([{ durationS: 120 }]);
  });
});

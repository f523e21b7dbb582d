import { handleForeground } from '@/composition/startApp';

import { createFakeHealthStore, createFakeServices } from '../../../dev/fakes';
import { createHistory, createRun, createWorkout } from '../../../dev/synthetic';
import { advanceTime, flushPromises, launchStores } from '../support/launchStores';

const run = createRun({ runId: 'run-1', durationS: 60 });

async function launchAndRefresh(services) {
  const app = await launchStores(services);
  await app.getHistory().refreshRuns();
  return app;
}

describe('refreshRuns', () => {
  it('lists stored runs and workouts together, newest first', async () => {
    const workouts = [
      createWorkout({ runId: 'older', start: '2027-01-01T07:00:00.000Z' }),
      createWorkout({ runId: 'future', start: '2027-01-09T07:00:00.000Z' }),
    ];

    const app = await launchAndRefresh(createFakeServices({ runs: [run], workouts }));

    expect(app.getRunIds()).toEqual(['future', 'run-1', 'older']);
  });

  it('gives a run from the health store no recording', async () => {
    const app = await launchAndRefresh(createFakeServices({ workouts: [createWorkout()] }));

    expect(await app.getHistory().loadRecording('run-1')).toEqual({ status: 'absent' });
  });

  it('lists the cached workouts during a slow read', async () => {
    const firstApp = await launchAndRefresh(createFakeServices({ workouts: [createWorkout()] }));
    firstApp.services.healthStore.setReadDelayMs(5000);
    const app = await firstApp.relaunch();

    void app.getHistory().refreshRuns();
    await flushPromises();

    expect(app.getHistory()).toMatchObject({ runs: [{ runId: 'run-1' }], readStatus: 'reading' });
  });

  it('keeps the runs when the read is empty', async () => {
    const app = await launchAndRefresh(createFakeServices({ workouts: [createWorkout()] }));
    app.services.healthStore.setReadEmpty(true);

    await app.getHistory().refreshRuns();

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it('keeps the runs when the read fails', async () => {
    const services = createFakeServices({ runs: [run] });
    services.healthStore.setReadFailure(true);

    const app = await launchAndRefresh(services);

    expect(app.getHistory()).toMatchObject({ runs: [{ runId: 'run-1' }], readStatus: 'failed' });
  });

  it('lists received runs while health access is denied', async () => {
    const healthStore = createFakeHealthStore({ permission: 'denied' });

    const app = await launchAndRefresh(createFakeServices({ runs: [run], healthStore }));

    expect(app.getHistory()).toMatchObject({
      runs: [{ runId: 'run-1' }],
      permissionStatus: 'denied',
    });
  });

  it('recovers from a failed storage read', async () => {
    const app = await launchStores(createFakeServices({ runs: [run] }));
    app.services.storage.setReadFailure(true);
    await app.getHistory().refreshRuns();
    app.services.storage.setReadFailure(false);

    await app.getHistory().refreshRuns();

    expect(app.getHistory()).toMatchObject({ runs: [{ runId: 'run-1' }], readStatus: 'idle' });
  });

  it('writes nothing when nothing has changed', async () => {
    const app = await launchAndRefresh(createFakeServices({ workouts: [createWorkout()] }));
    const multiSet = jest.spyOn(app.services.storage, 'multiSet');

    await app.getHistory().refreshRuns();

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('keeps the reference of the list when nothing has changed', async () => {
    const app = await launchAndRefresh(createFakeServices({ runs: [run] }));
    const { runs } = app.getHistory();

    await app.getHistory().refreshRuns();

    expect(app.getHistory().runs).toBe(runs);
  });

  it("does not validate a known run's metadata", async () => {
    const workouts = [{ ...createWorkout(), summaryJson: '{' }];

    const app = await launchAndRefresh(createFakeServices({ runs: [run], workouts }));

    expect(app.getStorageStatus().hasUnreadableRecord).toBe(false);
  });

  it('skips a workout with invalid metadata', async () => {
    const workouts = [
      { ...createWorkout({ runId: 'invalid' }), summaryJson: '{' },
      createWorkout(),
    ];

    const app = await launchAndRefresh(createFakeServices({ workouts }));

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it('runs when the app enters the foreground', async () => {
    const app = await launchAndRefresh();
    app.services.healthStore.addWorkout(createWorkout());

    handleForeground(app.stores);
    await flushPromises();

    expect(app.getRunIds()).toEqual(['run-1']);
  });
});

describe('a long history', () => {
  const createServices = () => createFakeServices(createHistory({ runCount: 300 }));

  it('is not read before the first screen', async () => {
    const services = createServices();
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await launchStores(services);

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  it('is listed in two steps, the last 12 weeks first', async () => {
    const cachedSummaries = Array.from({ length: 300 }, (_, dayCount) => ({
      ...run.summary,
      runId: `run-${dayCount}`,
      start: new Date(Date.UTC(2027, 0, 8 - dayCount)).toISOString(),
    }));
    const app = await launchStores(createFakeServices({ cachedSummaries }));
    const runCounts = new Set();
    app.stores.history.subscribe(({ runs }) => runCounts.add(runs.length));

    await advanceTime(1000);

    expect([...runCounts]).toEqual([0, 85, 300]);
  });

  it('is listed without reading a recording', async () => {
    const app = await launchStores(createServices());
    const readEntry = jest.spyOn(app.services.storage.entries, 'get');

    await advanceTime(1000);

    expect(app.getRunIds()).toHaveLength(300);
    expect(readEntry).not.toHaveBeenCalledWith(expect.stringContaining('recording/'));
  });
});

describe('requestHealthAccess', () => {
  it("returns the runner's answer", async () => {
    const healthStore = createFakeHealthStore({ permission: 'notDetermined' });
    const app = await launchStores(createFakeServices({ healthStore }));

    expect(await app.getHistory().requestHealthAccess()).toBe('granted');
  });

  it('does not prompt when access is already granted', async () => {
    const app = await launchStores();
    const requestRead = jest.spyOn(app.services.healthStore, 'requestRead');

    await app.getHistory().requestHealthAccess();

    expect(requestRead).not.toHaveBeenCalled();
  });
});

import { createFakeServices } from '../../../dev/fakes';
import { createRun, createWorkout, getWorkoutId } from '../../../dev/synthetic';
import { flushPromises, launchStores } from '../support/launchStores';

const run = createRun({ runId: 'run-1', durationS: 60 });

function listRunKeys({ services }) {
  return [...services.storage.entries.keys()].filter((key) => key.includes('run-1'));
}

async function launchWithRunAndWorkout() {
  const app = await launchStores(createFakeServices({ runs: [run] }));
  await app.getHistory().refreshRuns();
  return app;
}

async function launchWithRunOnly() {
  const app = await launchStores();
  await app.receiveMessage('runSaved', run);
  return app;
}

async function relaunchAndRefresh(app) {
  const relaunchedApp = await app.relaunch();
  await relaunchedApp.getHistory().refreshRuns();
  return relaunchedApp;
}

describe('deleteRun', () => {
  it('deletes the workout', async () => {
    const app = await launchWithRunAndWorkout();

    await app.getHistory().deleteRun('run-1');

    expect(app.services.healthStore.getWorkouts()).toEqual([]);
  });

  it('deletes a workout that arrived after the last refresh', async () => {
    const app = await launchWithRunOnly();
    app.services.healthStore.addWorkout(createWorkout(run.summary));

    await app.getHistory().deleteRun('run-1');

    expect(app.services.healthStore.getWorkouts()).toEqual([]);
  });

  it('leaves only a tombstone in storage', async () => {
    const app = await launchWithRunAndWorkout();

    await app.getHistory().deleteRun('run-1');

    expect(listRunKeys(app)).toEqual(['tombstone/run-1']);
  });

  it('removes an unreadable recording and its replacement', async () => {
    const app = await launchStores();
    app.services.storage.entries.set('recording/run-1', '{');
    await app.receiveMessage('runSaved', run);

    await app.getHistory().deleteRun('run-1');

    expect(listRunKeys(app)).toEqual(['tombstone/run-1']);
  });

  it('succeeds while health access is denied, if no workout is known', async () => {
    const app = await launchWithRunOnly();
    app.services.healthStore.setPermission('denied');
    app.services.healthStore.setReadFailure(true);

    await app.getHistory().deleteRun('run-1');

    expect(app.getRunIds()).toEqual([]);
  });

  it('succeeds for a run whose workout was deleted in the Health app', async () => {
    const app = await launchWithRunAndWorkout();
    await app.services.healthStore.deleteWorkout(getWorkoutId('run-1'));

    await app.getHistory().deleteRun('run-1');

    expect(app.getRunIds()).toEqual([]);
  });
});

describe('the launch after a crash during deleteRun', () => {
  async function crashAndRelaunch() {
    const app = await launchWithRunAndWorkout();
    jest
      .spyOn(app.services.healthStore, 'deleteWorkout')
      .mockReturnValueOnce(new Promise(() => {}));
    void app.getHistory().deleteRun('run-1');
    await flushPromises();
    return relaunchAndRefresh(app);
  }

  it('deletes the workout', async () => {
    expect((await crashAndRelaunch()).services.healthStore.getWorkouts()).toEqual([]);
  });

  it('leaves only a tombstone in storage', async () => {
    expect(listRunKeys(await crashAndRelaunch())).toEqual(['tombstone/run-1']);
  });
});

describe.each([
  ['deleteWorkout rejects', ({ healthStore }) => healthStore.setDeleteFailure(true)],
  ['the phone is locked', ({ healthStore }) => healthStore.setReadFailure(true)],
  ['health access is denied', ({ healthStore }) => healthStore.setPermission('denied')],
  ['the tombstone cannot be written', ({ storage }) => storage.setWriteFailure(true)],
])('deleteRun when %s', (_fault, injectFault) => {
  async function failDeletion() {
    const app = await launchWithRunAndWorkout();
    injectFault(app.services);
    await expect(app.getHistory().deleteRun('run-1')).rejects.toThrow();
    return app;
  }

  it('keeps the row', async () => {
    expect((await failDeletion()).getRunIds()).toEqual(['run-1']);
  });

  it('keeps the workout', async () => {
    expect((await failDeletion()).services.healthStore.getWorkouts()).toHaveLength(1);
  });

  it('lists the run after a relaunch', async () => {
    const app = await relaunchAndRefresh(await failDeletion());

    expect(app.getRunIds()).toEqual(['run-1']);
  });
});

describe('a tombstone', () => {
  async function deleteAndRelaunch() {
    const app = await launchWithRunOnly();
    await app.getHistory().deleteRun('run-1');
    return app.relaunch();
  }

  it('keeps a late transfer from restoring the run', async () => {
    const app = await deleteAndRelaunch();

    await app.receiveMessage('runSaved', run);

    expect(listRunKeys(app)).toEqual(['tombstone/run-1']);
  });

  it('causes a late workout to be deleted', async () => {
    const app = await deleteAndRelaunch();
    app.services.healthStore.addWorkout(createWorkout(run.summary));

    await app.getHistory().refreshRuns();

    expect(app.services.healthStore.getWorkouts()).toEqual([]);
  });

  it('hides a late workout that cannot be deleted', async () => {
    const app = await deleteAndRelaunch();
    app.services.healthStore.addWorkout(createWorkout(run.summary));
    app.services.healthStore.setDeleteFailure(true);

    await app.getHistory().refreshRuns();

    expect(app.getHistory()).toMatchObject({ runs: [], readStatus: 'idle' });
  });
});

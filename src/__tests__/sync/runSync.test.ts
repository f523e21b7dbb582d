import * as fc from 'fast-check';

import { encodeMessage } from '@/shared/model';

import { createFakeNotifier, createFakeServices } from '../../../dev/fakes';
import { createRun, createRunSummary, createWorkout } from '../../../dev/synthetic';
import { generateInvalidJson, PROPERTY_OPTIONS } from '../support/corruptJson';
import { advanceTime, flushPromises, launchStores } from '../support/launchStores';

const run = createRun({ runId: 'run-1', durationS: 60 });

function getAcknowledgedRunIds(app) {
  return app.getSentMessages('status').at(-1).payload.acknowledgedRunIds;
}

function launchWithNotifications({ isAppActive }) {
  const notifier = createFakeNotifier({ permission: 'granted' });
  return launchStores(createFakeServices({ notifier }), { isAppActive: () => isAppActive });
}

describe('receiving a run', () => {
  it('stores the recording', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', run);

    expect(await app.getHistory().loadRecording('run-1')).toEqual({
      status: 'loaded',
      recording: run.recording,
    });
  });

  it('acknowledges the run', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', run);

    expect(getAcknowledgedRunIds(app)).toEqual(['run-1']);
  });

  it('acknowledges by application context while the watch is unreachable', async () => {
    const app = await launchStores(createFakeServices({ connection: 'unreachable' }));

    await app.receiveMessage('runSaved', run);

    expect(app.getSentMessages('status').at(-1)).toMatchObject({
      transport: 'context',
      payload: { acknowledgedRunIds: ['run-1'] },
    });
  });

  it('lists a run once when the watch delivers it twice and the health store once', async () => {
    const app = await launchStores(createFakeServices({ workouts: [createWorkout(run.summary)] }));

    await app.receiveMessage('runSaved', run);
    await app.receiveMessage('runSaved', run);
    await app.getHistory().refreshRuns();

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it('adds the recording to a run that the health store delivered first', async () => {
    const app = await launchStores(createFakeServices({ workouts: [createWorkout(run.summary)] }));
    await app.getHistory().refreshRuns();

    await app.receiveMessage('runSaved', run);

    expect((await app.getHistory().loadRecording('run-1')).status).toBe('loaded');
  });

  it("replaces the workout's summary with the one that matches the recording", async () => {
    const workouts = [createWorkout({ ...run.summary, durationS: 50 })];
    const firstApp = await launchStores(createFakeServices({ workouts }));
    await firstApp.getHistory().refreshRuns();

    await firstApp.receiveMessage('runSaved', run);
    const app = await firstApp.relaunch();
    await app.getHistory().refreshRuns();

    expect(app.getHistory().runs).toMatchObject([{ durationS: 60 }]);
  });

  it("writes only the run's own two records", async () => {
    const app = await launchStores(createFakeServices({ runs: [createRun({ runId: 'other' })] }));
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await app.receiveMessage('runSaved', run);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'summary/2027-01-08T07:02:00.000Z/run-1',
      'recording/run-1',
    ]);
  });

  it('does not acknowledge a run that it failed to store', async () => {
    const app = await launchStores();
    app.services.storage.setWriteFailure(true);

    await app.receiveMessage('runSaved', run);
    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });

    expect(getAcknowledgedRunIds(app)).toEqual([]);
  });

  it('stores the run within 30 s of the storage recovering', async () => {
    const app = await launchStores();
    app.services.storage.setWriteFailure(true);
    await app.receiveMessage('runSaved', run);

    app.services.storage.setWriteFailure(false);
    await advanceTime(30_000);

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it('posts one notification for a run that arrives twice in the background', async () => {
    const app = await launchWithNotifications({ isAppActive: false });

    await app.receiveMessage('runSaved', run);
    await app.receiveMessage('runSaved', run);

    expect(app.services.notifier.postedRunIds).toEqual(['run-1']);
  });

  it('posts no notification in the foreground', async () => {
    const app = await launchWithNotifications({ isAppActive: true });

    await app.receiveMessage('runSaved', run);

    expect(app.services.notifier.postedRunIds).toEqual([]);
  });

  it('acknowledges a run whose notification fails', async () => {
    const app = await launchWithNotifications({ isAppActive: false });
    jest.spyOn(app.services.notifier, 'postRunSaved').mockRejectedValue(new Error('Failed'));

    await app.receiveMessage('runSaved', run);

    expect(getAcknowledgedRunIds(app)).toEqual(['run-1']);
  });
});

describe("the watch's pending runs", () => {
  const launchUnreachable = (options) =>
    launchStores(createFakeServices({ connection: 'unreachable', ...options }));

  it('acknowledges only those that are stored with their recording', async () => {
    const cachedSummaries = [createRunSummary({ runId: 'run-2' })];
    const app = await launchUnreachable({ runs: [run], cachedSummaries });

    await app.receiveMessage('status', { pendingRunIds: ['run-1', 'run-2', 'run-3'] });

    expect(getAcknowledgedRunIds(app)).toEqual(['run-1']);
  });

  it('acknowledges a deleted run', async () => {
    const app = await launchUnreachable({ cachedSummaries: [run.summary] });
    await app.getHistory().deleteRun('run-1');

    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });

    expect(getAcknowledgedRunIds(app)).toEqual(['run-1']);
  });

  it('acknowledges a run again if it is still pending after 30 s', async () => {
    const app = await launchStores();
    await app.receiveMessage('runSaved', run);
    await advanceTime(30_000);
    app.services.watchLink.sentMessages.length = 0;

    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });

    expect(getAcknowledgedRunIds(app)).toEqual(['run-1']);
  });

  it('does not repeat an acknowledgement that the watch does not ask for', async () => {
    const app = await launchStores();
    await app.receiveMessage('runSaved', run);
    const send = jest.spyOn(app.services.watchLink, 'send');

    await advanceTime(60_000);

    expect(send).not.toHaveBeenCalled();
  });

  it('does not answer a repeated status', async () => {
    const app = await launchUnreachable({ runs: [run] });
    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });
    const send = jest.spyOn(app.services.watchLink, 'send');

    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });

    expect(send).not.toHaveBeenCalled();
  });
});

describe('the inbox', () => {
  it('delivers a run that arrived before the launch', async () => {
    const services = createFakeServices();
    services.watchLink.addToInbox(encodeMessage('runSaved', run));

    const app = await launchStores(services);

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it('is empty once a run is stored', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', run);

    expect(app.services.watchLink.getInbox()).toEqual([]);
  });

  it('keeps a run that could not be stored', async () => {
    const app = await launchStores();
    app.services.storage.setWriteFailure(true);

    await app.receiveMessage('runSaved', run);

    expect(app.services.watchLink.getInbox()).toHaveLength(1);
  });

  it('keeps a message of a newer protocol', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', run, { protocolVersion: 2 });

    expect(app.services.watchLink.getInbox()).toHaveLength(1);
  });

  it('does not acknowledge a run of a newer protocol', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', run, { protocolVersion: 2 });
    await app.receiveMessage('status', { pendingRunIds: ['run-1'] });

    expect(getAcknowledgedRunIds(app)).toEqual([]);
  });

  it('requires an update after a message of a newer protocol', async () => {
    const app = await launchStores();

    await app.receiveMessage('status', {}, { protocolVersion: 2 });

    expect(app.getSync().isUpdateRequired).toBe(true);
  });

  it('writes nothing for any malformed, truncated or newer message', async () => {
    const app = await launchStores();
    const storedEntries = new Map(app.services.storage.entries);
    const message = JSON.parse(encodeMessage('runSaved', run));
    const newerJson = fc.constant(JSON.stringify({ ...message, protocolVersion: 2 }));

    await fc.assert(
      fc.asyncProperty(fc.oneof(generateInvalidJson(message), newerJson), async (json) => {
        app.services.watchLink.addToInbox(json);
        await flushPromises();

        expect(app.services.storage.entries).toEqual(storedEntries);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('discards an invalid message', async () => {
    const app = await launchStores();

    await app.receiveMessage('runSaved', { summary: run.summary });

    expect(app.services.watchLink.getInbox()).toEqual([]);
  });
});

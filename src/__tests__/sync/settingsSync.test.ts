import { createFakeServices } from '../../../dev/fakes';
import { SAMPLE_PLAN, SAMPLE_SAVED_WINDOWS } from '../../../dev/synthetic';
import { base } from '../../../watch/fixtures/merge.json';
import {
  advanceTime,
  createServicesWithoutReplies,
  flushPromises,
  launchStores,
  NOW,
} from '../support/launchStores';

function createWatchPayload(entries) {
  return { revisionId: 'watch-1', settings: { ...base, ...entries } };
}

const INDOOR_EDIT = createWatchPayload({ environment: { value: 'indoor', updatedAt: NOW } });

describe('sending settings', () => {
  it.each([
    ['reachable', 'immediate'],
    ['unreachable', 'queued'],
  ])('sends an edit to a watch that is %s by the %s transport', async (connection, transport) => {
    const app = await launchStores(createFakeServices({ connection }));

    await app.updateSettings({ units: 'mi' });

    expect(app.getSentMessages('settings').at(-1)).toMatchObject({
      transport,
      payload: { settings: { units: { value: 'mi' } } },
    });
  });

  it('queues an edit whose immediate send is rejected', async () => {
    const app = await launchStores();
    jest.spyOn(app.services.watchLink, 'send').mockRejectedValueOnce(new Error('Not reachable'));

    await app.updateSettings({ units: 'mi' });

    expect(app.getSentMessages('settings').at(-1).transport).toBe('queued');
  });

  it('sends settings over 60,000 bytes as a file', async () => {
    const app = await launchStores();
    const intervalPlans = Array.from({ length: 100 }, (_, index) => ({
      ...SAMPLE_PLAN,
      id: `plan-${index}`,
    }));

    await app.updateSettings({ intervalPlans });

    expect(app.getSentMessages('settings').at(-1).transport).toBe('file');
  });

  it('sends nothing for an edit that changes no value', async () => {
    const app = await launchStores();

    await app.updateSettings({ units: 'km' });

    expect(app.getSentMessages('settings')).toHaveLength(1);
  });

  it('does not send an edit before it is stored', async () => {
    const app = await launchStores();
    app.services.storage.setWriteFailure(true);

    await app.updateSettings({ units: 'mi' });

    expect(app.services.watch.getSettings().units).toBe('km');
  });

  it('resends unacknowledged settings every 30 s while reachable', async () => {
    const app = await launchStores(createServicesWithoutReplies());

    await advanceTime(60_000);

    expect(app.getSentMessages('settings')).toHaveLength(3);
  });

  it('does not fill the queue while unreachable', async () => {
    const app = await launchStores(createFakeServices({ connection: 'unreachable' }));

    await advanceTime(60_000);

    expect(app.getSentMessages('settings')).toHaveLength(1);
  });

  it('resends unacknowledged settings on reconnect', async () => {
    const app = await launchStores(createServicesWithoutReplies({ connection: 'unreachable' }));

    app.services.watchLink.setConnection('reachable');

    expect(app.getSentMessages('settings')).toHaveLength(2);
  });

  it('resends unacknowledged settings at launch', async () => {
    const app = await launchStores(createServicesWithoutReplies());

    await app.relaunch();

    expect(app.getSentMessages('settings')).toHaveLength(2);
  });

  it('does not resend acknowledged settings at launch', async () => {
    const app = await launchStores();

    await app.relaunch();

    expect(app.getSentMessages('settings')).toHaveLength(1);
  });

  it('queues settings once the session is activated', async () => {
    const app = await launchStores(createFakeServices({ connection: 'unknown' }));

    app.services.watchLink.setConnection('unreachable');
    await flushPromises();

    expect(app.getSentMessages('settings')).toMatchObject([{ transport: 'queued' }]);
  });

  it('sends its status when an edit comes between the activation and its event', async () => {
    const app = await launchStores(createFakeServices({ connection: 'unknown' }));
    jest.spyOn(app.services.watchLink, 'getPairingStatus').mockReturnValue('paired');
    await app.updateSettings({ units: 'mi' });

    app.services.watchLink.setConnection('unreachable');

    expect(app.getSentMessages('status')).toMatchObject([{ transport: 'context' }]);
  });

  it('resends settings to a watch that no longer acknowledges them', async () => {
    const app = await launchStores();

    await app.receiveMessage('status', { phase: 'idle' });

    expect(app.getSentMessages('settings')).toHaveLength(2);
  });
});

describe('a new watch, or a reinstalled watch app, that has not been opened', () => {
  async function replaceWatch() {
    const app = await launchStores(createFakeServices({ settings: { units: 'mi' } }));
    app.services.watchLink.setConnection('unreachable');
    app.services.watchLink.setWatchInstallId('install-2');
    await flushPromises();
    return app;
  }

  async function replaceWatchWhileClosed() {
    const { services, stop } = await launchStores();
    stop();
    services.watchLink.setConnection('unreachable');
    services.watchLink.setWatchInstallId('install-2');
    return services;
  }

  it('is not shown as synced', async () => {
    expect((await replaceWatch()).getSync().syncStatus).toBe('waiting');
  });

  it('has the settings queued for it', async () => {
    expect((await replaceWatch()).getSentMessages('settings').at(-1)).toMatchObject({
      transport: 'queued',
      payload: { settings: { units: { value: 'mi' } } },
    });
  });

  it('is detected at the next launch', async () => {
    const app = await launchStores(await replaceWatchWhileClosed());

    expect(app.getSync().syncStatus).toBe('waiting');
  });

  it('is detected although the first read of the settings fails', async () => {
    const services = await replaceWatchWhileClosed();
    services.storage.setReadFailure(true);
    const app = await launchStores(services);
    services.storage.setReadFailure(false);

    await app.getStorageStatus().retryWrites();

    expect(app.getSync().syncStatus).toBe('waiting');
  });
});

describe('syncStatus', () => {
  it.each([
    ['reachable', 'synced'],
    ['slow', 'waiting'],
    ['unreachable', 'waiting'],
    ['unpaired', 'noWatch'],
    ['appNotInstalled', 'noWatch'],
  ])('with a watch that is %s, is %s after the first launch', async (connection, expected) => {
    const app = await launchStores(createFakeServices({ connection }));

    expect(app.getSync().syncStatus).toBe(expected);
  });

  it('stays waiting when the watch acknowledges an earlier revision', async () => {
    const app = await launchStores(createServicesWithoutReplies());
    const [{ payload }] = app.getSentMessages('settings');
    await app.updateSettings({ units: 'mi' });

    await app.receiveMessage('status', { acknowledgedRevisionId: payload.revisionId });

    expect(app.getSync().syncStatus).toBe('waiting');
  });

  it('returns to synced after an old application context is delivered', async () => {
    const app = await launchStores();
    await advanceTime(60_000);

    await app.receiveMessage('status', { acknowledgedRevisionId: 'old' }, { sentAt: NOW });

    expect(app.getSync().syncStatus).toBe('synced');
  });

  it('stays synced after a launch with the watch unreachable', async () => {
    const app = await launchStores();
    app.services.watchLink.setConnection('unreachable');

    const relaunchedApp = await app.relaunch();

    expect(relaunchedApp.getSync().syncStatus).toBe('synced');
  });
});

describe('receiving settings', () => {
  it('keeps a phone edit and a watch edit of different settings', async () => {
    const app = await launchStores(createFakeServices({ settings: { units: 'mi' } }));

    await app.receiveMessage('settings', INDOOR_EDIT);

    expect(app.getSettings()).toMatchObject({ units: 'mi', environment: 'indoor' });
  });

  it('sends back a merge that differs from the message', async () => {
    const app = await launchStores(createFakeServices({ settings: { units: 'mi' } }));

    await app.receiveMessage('settings', INDOOR_EDIT);

    expect(app.services.watch.getSettings()).toMatchObject({ units: 'mi', environment: 'indoor' });
  });

  it('does not send back a merge that equals the message', async () => {
    const app = await launchStores();

    await app.receiveMessage('settings', INDOOR_EDIT);

    expect(app.getSentMessages('settings')).toHaveLength(1);
  });

  it('acknowledges the stored revision', async () => {
    const app = await launchStores();

    await app.receiveMessage('settings', INDOOR_EDIT);

    expect(app.getSentMessages('status').at(-1).payload.acknowledgedRevisionId).toBe('watch-1');
  });

  it('does not acknowledge a merge that it failed to store', async () => {
    const app = await launchStores();
    app.services.storage.setWriteFailure(true);
    await app.receiveMessage('settings', INDOOR_EDIT);

    app.services.watchLink.setConnection('reachable');

    expect(app.getSentMessages('status').at(-1).payload.acknowledgedRevisionId).toBeUndefined();
  });

  it('recovers the saved windows after a reinstall', async () => {
    const app = await launchStores();
    const savedWindows = { easy: { value: SAMPLE_SAVED_WINDOWS[0], updatedAt: NOW } };

    await app.receiveMessage('settings', createWatchPayload({ savedWindows }));

    expect(app.getSettings().savedWindows).toMatchObject([{ name: 'Easy run' }]);
  });

  it('derives zoneBounds from the merged values', async () => {
    const app = await launchStores(createFakeServices({ settings: { restingHr: 50 } }));
    const maxHr = { value: 190, updatedAt: NOW };

    await app.receiveMessage('settings', createWatchPayload({ maxHr }));

    expect(app.getSettings().zoneBounds).toEqual([120, 134, 148, 162, 176, 190]);
  });
});

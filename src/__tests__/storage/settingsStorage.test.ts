import { createFakeServices } from '../../../dev/fakes';
import { SAMPLE_PLAN } from '../../../dev/synthetic';
import { createManifestStorage } from '../support/createManifestStorage';
import { advanceTime, flushPromises, launchStores } from '../support/launchStores';

const MAX_WINDOW = { metric: 'hr', mode: 'max', high: 160 };

async function launchAfterFailedRead(options) {
  const services = createFakeServices(options);
  services.storage.setReadFailure(true);
  const app = await launchStores(services);
  services.storage.setReadFailure(false);
  return app;
}

async function editDuringWriteFailure(changes) {
  const app = await launchStores();
  app.services.storage.setWriteFailure(true);
  await app.updateSettings(changes);
  app.services.storage.setWriteFailure(false);
  return app;
}

describe('settings', () => {
  it("start with the locale's units", async () => {
    const app = await launchStores(createFakeServices(), { defaultUnits: 'mi' });

    expect(app.getSettings().units).toBe('mi');
  });

  it('keep the units of the first launch when the locale changes', async () => {
    const firstApp = await launchStores(createFakeServices(), { defaultUnits: 'mi' });
    firstApp.stop();

    const app = await launchStores(firstApp.services, { defaultUnits: 'km' });

    expect(app.getSettings().units).toBe('mi');
  });

  it('keep the last of several quick edits after a relaunch', async () => {
    const app = await launchStores();

    await Promise.all([40, 41, 42].map((age) => app.updateSettings({ age })));

    expect((await app.relaunch()).getSettings().age).toBe(42);
  });

  it('are unchanged by an edit with one invalid value', async () => {
    const app = await launchStores();

    await expect(app.updateSettings({ units: 'mi', age: 9 })).rejects.toThrow();

    expect(app.getSettings().units).toBe('km');
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    const app = await editDuringWriteFailure({ age: 40 });

    expect(app.getStorageStatus().hasFailedWrite).toBe(true);
  });

  it('is no longer reported after a retry', async () => {
    const app = await editDuringWriteFailure({ age: 40 });

    await app.getStorageStatus().retryWrites();

    expect(app.getStorageStatus().hasFailedWrite).toBe(false);
  });

  it('is retried after 30 s', async () => {
    const app = await editDuringWriteFailure({ age: 40 });

    await advanceTime(30_000);

    expect((await app.relaunch()).getSettings().age).toBe(40);
  });

  it("is on disk after a retry, if only AsyncStorage's manifest had failed", async () => {
    const storage = createManifestStorage();
    const app = await launchStores(createFakeServices({ storage }));
    storage.setManifestFailure(true);
    await app.updateSettings({ intervalPlans: [SAMPLE_PLAN] });
    storage.setManifestFailure(false);

    await app.getStorageStatus().retryWrites();
    storage.reloadManifest();

    expect((await app.relaunch()).getSettings().intervalPlans).toEqual([SAMPLE_PLAN]);
  });

  it('keeps the previous settings however many writes are truncated', async () => {
    const app = await launchStores(createFakeServices({ settings: { age: 40 } }));
    const { storage } = app.services;
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      storage.entries.set(key, value.slice(0, 50));
      throw new Error('No space left on device');
    });

    await app.updateSettings({ age: 41 });
    await app.updateSettings({ age: 42 });

    expect((await app.relaunch()).getSettings().age).toBe(40);
  });
});

describe('a failed read at launch', () => {
  it('is reported', async () => {
    const app = await launchAfterFailedRead();

    expect(app.getStorageStatus().hasUnreadableRecord).toBe(true);
  });

  it('is no longer reported after a retry', async () => {
    const app = await launchAfterFailedRead();

    await app.getStorageStatus().retryWrites();

    expect(app.getStorageStatus().hasUnreadableRecord).toBe(false);
  });

  it('loses neither the stored settings nor a later edit', async () => {
    const app = await launchAfterFailedRead({ settings: { age: 40 } });

    await app.updateSettings({ units: 'mi' });

    expect((await app.relaunch()).getSettings()).toMatchObject({ age: 40, units: 'mi' });
  });

  it('keeps a later edit although the clock was set back', async () => {
    const app = await launchAfterFailedRead({ settings: { age: 40 } });
    jest.setSystemTime(new Date('2027-01-07T09:00:00.000Z'));

    await app.updateSettings({ age: 41 });

    expect(app.getSettings().age).toBe(41);
  });

  it('loses neither the stored preferences nor a later edit', async () => {
    const app = await launchAfterFailedRead({ hasCompletedOnboarding: true });

    app.stores.preferences.getState().updatePreferences({ lastWindows: [MAX_WINDOW] });
    await flushPromises();

    expect((await app.relaunch()).stores.preferences.getState()).toMatchObject({
      hasCompletedOnboarding: true,
      lastWindows: [MAX_WINDOW],
    });
  });
});

describe('preferences', () => {
  it('refuse an invalid window', async () => {
    const { updatePreferences } = (await launchStores()).stores.preferences.getState();

    expect(() => updatePreferences({ lastWindows: [{ ...MAX_WINDOW, high: 221 }] })).toThrow(
      'outOfRange'
    );
  });
});

describe('startApp', () => {
  it('leaves no timer after stop', async () => {
    const app = await launchStores(createFakeServices({ connection: 'unreachable' }));
    app.getLiveRun().startRun({ window: MAX_WINDOW, environment: 'outdoor' });

    app.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

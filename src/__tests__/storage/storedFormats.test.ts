import * as fc from 'fast-check';

import { createFakeServices, createFakeStorage } from '../../../dev/fakes';
import { createRun, createWorkout } from '../../../dev/synthetic';
import preferencesRecord from '../../../watch/fixtures/stored/phone/preferences-v1.json';
import recordingRecord from '../../../watch/fixtures/stored/phone/recording-v1.json';
import settingsRecord from '../../../watch/fixtures/stored/phone/settings-v1.json';
import summaryRecord from '../../../watch/fixtures/stored/phone/summary-v1.json';
import tombstoneRecord from '../../../watch/fixtures/stored/phone/tombstone-v1.json';
import workoutMetadata from '../../../watch/fixtures/stored/phone/workout-metadata-v1.json';
import { generateInvalidJson, generateMutatedJson, PROPERTY_OPTIONS } from '../support/corruptJson';
import { launchStores } from '../support/launchStores';

const SUMMARY_KEY = 'summary/2026-05-02T07:00:00.000Z/run-1';
const RECORDS = {
  'settings/0': settingsRecord,
  'preferences/0': preferencesRecord,
  [SUMMARY_KEY]: summaryRecord,
  'recording/run-1': recordingRecord,
};
const run = { summary: summaryRecord.summary, recording: recordingRecord };

async function launchWithRecords(overrides = {}, options = {}) {
  const entries = Object.entries(RECORDS).map(([key, record]) => [key, JSON.stringify(record)]);
  const storage = createFakeStorage({ ...Object.fromEntries(entries), ...overrides });
  const app = await launchStores(createFakeServices({ storage, ...options }));
  await app.getHistory().refreshRuns();
  return app;
}

/** Launches with `json` under `key`, then does everything that writes a record. */
async function writeEveryRecord([key, json]) {
  const app = await launchWithRecords({ [key]: json }, { workouts: [createWorkout(run.summary)] });
  await app.receiveMessage('runSaved', run);
  for (const age of [50, 51]) {
    app.stores.preferences.getState().updatePreferences({ hasCompletedOnboarding: true });
    await app.updateSettings({ age });
  }
  app.stop();
  return app;
}

function generateEntry(generateJson) {
  return fc
    .constantFrom(...Object.entries(RECORDS))
    .chain(([key, record]) => fc.tuple(fc.constant(key), generateJson(record)));
}

function generateNewerJson(record) {
  return fc
    .integer({ min: 2 })
    .map((schemaVersion) => JSON.stringify({ ...record, schemaVersion }));
}

function assertForEntries(generateJson, check) {
  const property = fc.asyncProperty(generateEntry(generateJson), async (entry) => {
    await check(await writeEveryRecord(entry), entry);
  });
  return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
}

describe('schema version 1', () => {
  it('opens the settings', async () => {
    const app = await launchWithRecords();

    expect(app.getSettings()).toMatchObject({
      units: 'mi',
      zoneBounds: [120, 134, 148, 162, 176, 190],
      activeWindow: { low: 140, high: 155 },
      savedWindows: [{ name: 'Tempo 🏃' }],
      intervalPlans: [{ name: '4 × 400 m' }],
    });
  });

  it("opens the watch's acknowledgement", async () => {
    const app = await launchWithRecords({}, { connection: 'unreachable' });

    expect(app.getSync().syncStatus).toBe('synced');
  });

  it('opens the preferences', async () => {
    const app = await launchWithRecords();

    expect(app.stores.preferences.getState()).toMatchObject({
      hasCompletedOnboarding: true,
      lastWindows: [{ metric: 'hr' }, { metric: 'pace' }],
    });
  });

  it('opens a summary', async () => {
    const app = await launchWithRecords();

    expect(app.getHistory().runs).toEqual([summaryRecord.summary]);
  });

  it('opens a recording', async () => {
    const app = await launchWithRecords();

    expect(await app.getHistory().loadRecording('run-1')).toMatchObject({
      recording: { samples: { hr: [null, 135, 149, 160] } },
    });
  });

  it('opens a tombstone', async () => {
    const app = await launchWithRecords({ 'tombstone/run-1': JSON.stringify(tombstoneRecord) });

    expect(app.getRunIds()).toEqual([]);
  });

  it("opens a workout's metadata", async () => {
    const workouts = [{ ...createWorkout(), summaryJson: JSON.stringify(workoutMetadata) }];
    const app = await launchStores(createFakeServices({ workouts }));

    await app.getHistory().refreshRuns();

    expect(app.getHistory().runs).toEqual([workoutMetadata.summary]);
  });
});

describe('any malformed or truncated record', () => {
  it('is reported', () =>
    assertForEntries(generateInvalidJson, (app) => {
      expect(app.getStorageStatus().hasUnreadableRecord).toBe(true);
    }));

  it('is never overwritten', () =>
    assertForEntries(generateInvalidJson, (app, [key, json]) => {
      expect(app.services.storage.entries.get(key)).toBe(json);
    }));
});

describe('any record with a newer schemaVersion', () => {
  it('is reported', () =>
    assertForEntries(generateNewerJson, (app) => {
      expect(app.getStorageStatus().hasNewerRecord).toBe(true);
    }));

  it('is never overwritten', () =>
    assertForEntries(generateNewerJson, (app, [key, json]) => {
      expect(app.services.storage.entries.get(key)).toBe(json);
    }));
});

describe('any value in any field of a record', () => {
  it('does not keep later edits from being stored', () =>
    assertForEntries(generateMutatedJson, async (app) => {
      expect((await app.relaunch()).getSettings().age).toBe(51);
    }));
});

describe('one unreadable run', () => {
  const otherRun = createRun({ runId: 'run-2', durationS: 60 });

  function createServicesWithoutHealth() {
    const services = createFakeServices({ runs: [run, otherRun] });
    services.healthStore.setReadEmpty(true);
    return services;
  }

  it('does not hide the others if its summary is invalid', async () => {
    const app = await launchStores(createServicesWithoutHealth());
    app.services.storage.entries.set(SUMMARY_KEY, '{');

    await app.getHistory().refreshRuns();

    expect(app.getRunIds()).toEqual(['run-2']);
  });

  it('does not hide the others if reading its summary fails', async () => {
    const app = await launchStores(createServicesWithoutHealth());
    jest.spyOn(app.services.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    jest.spyOn(app.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

    await app.getHistory().refreshRuns();

    expect(app.getRunIds()).toEqual(['run-1']);
  });

  it.each([
    ['{', 'unreadable'],
    ['{"schemaVersion":2}', 'newerVersion'],
  ])('loads the recording %s as %s', async (json, status) => {
    const app = await launchWithRecords({ 'recording/run-1': json });

    expect(await app.getHistory().loadRecording('run-1')).toEqual({ status });
  });

  it('is no longer reported once the health store has replaced its summary', async () => {
    const workouts = [createWorkout(run.summary)];
    const app = await (await launchWithRecords({ [SUMMARY_KEY]: '{' }, { workouts })).relaunch();

    await app.getHistory().refreshRuns();

    expect(app.getStorageStatus().hasUnreadableRecord).toBe(false);
  });

  it('is readable again after the watch resends it', async () => {
    const app = await launchWithRecords({ 'recording/run-1': '{' });

    await app.receiveMessage('runSaved', run);

    expect((await app.getHistory().loadRecording('run-1')).status).toBe('loaded');
  });
});

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HealthStore, Notifier, PermissionStatus } from '@/services';
import type { Run, RunRecording, RunSummary } from '@/shared/model';
import { coalesceCalls, createTaskQueue, type RecordStorage } from '@/shared/storage';

import { createRunRepository } from '../lib/createRunRepository';
import { findWorkoutIds, joinWorkouts, listAllWorkouts } from '../lib/healthWorkouts';

export type RecordingResult =
  | { status: 'loaded'; recording: RunRecording }
  | { status: 'absent' | 'unreadable' | 'newerVersion' };

export interface HistoryState {
  /** Newest first. A summary's reference changes only when the run's recording arrives. */
  runs: RunSummary[];
  /** Whether every stored run is listed. The last 12 weeks are listed before this is true. */
  isCacheLoaded: boolean;
  readStatus: 'idle' | 'reading' | 'failed';
  permissionStatus: PermissionStatus | null;
  /** Lists the stored runs, then adds those in the health store. Never rejects. */
  refreshRuns(): Promise<void>;
  /** Prompts only if the status is `notDetermined`. */
  requestHealthAccess(): Promise<PermissionStatus>;
  /** Rejects, and keeps the run, if its workout cannot be deleted. */
  deleteRun(runId: string): Promise<void>;
  loadRecording(runId: string): Promise<RecordingResult>;
  /** Idempotent. Resolves once the run is stored, or is known to be deleted. */
  receiveRun(run: Run): Promise<void>;
  /** Returns false if a storage read fails. */
  isRunStoredOrDeleted(runId: string): Promise<boolean>;
}

export type HistoryStore = StoreApi<HistoryState>;

interface Dependencies {
  recordStorage: RecordStorage;
  healthStore: HealthStore;
  notifier: Notifier;
  isAppActive(): boolean;
}

export function createHistoryStore(dependencies: Dependencies): HistoryStore {
  const { recordStorage, healthStore, notifier, isAppActive } = dependencies;
  const repository = createRunRepository(recordStorage, (runs) => store.setState({ runs }));
  const enqueue = createTaskQueue();

  async function readPermissionStatus(): Promise<PermissionStatus> {
    const permissionStatus = await healthStore.getPermissionStatus();
    store.setState({ permissionStatus });
    return permissionStatus;
  }

  async function syncWorkouts(): Promise<void> {
    const workouts = await listAllWorkouts(healthStore);
    await enqueue(async () => {
      const records = joinWorkouts(workouts, repository, recordStorage);
      if (records.length > 0) await repository.cacheRecords(records);
    });
    // A workout can arrive after its run was deleted. The next refresh repeats a failed deletion.
    const lateWorkouts = workouts.filter(({ runId }) => repository.isDeleted(runId));
    await Promise.allSettled(
      lateWorkouts.map(({ workoutId }) => healthStore.deleteWorkout(workoutId))
    );
  }

  const refreshRuns = coalesceCalls(async () => {
    store.setState({ readStatus: 'reading' });
    try {
      const [permissionStatus] = await Promise.all([
        readPermissionStatus(),
        repository.loadSummaries().finally(() => store.setState({ isCacheLoaded: true })),
      ]);
      if (permissionStatus === 'granted') await syncWorkouts();
      store.setState({ readStatus: 'idle' });
    } catch {
      store.setState({ readStatus: 'failed' });
    }
  });

  async function requestHealthAccess(): Promise<PermissionStatus> {
    if ((await readPermissionStatus()) === 'notDetermined') await healthStore.requestRead();
    void refreshRuns();
    return readPermissionStatus();
  }

  async function deleteRun(runId: string): Promise<void> {
    if (!repository.getRecord(runId)) await repository.loadSummaries();
    const record = repository.getRecord(runId);
    if (!record) return;

    const workoutIds = await findWorkoutIds(healthStore, record);
    await enqueue(async () => {
      if (repository.isDeleted(runId)) return;
      await repository.deleteRun(record.summary, async () => {
        for (const workoutId of workoutIds) await healthStore.deleteWorkout(workoutId);
      });
    });
  }

  async function loadRecording(runId: string): Promise<RecordingResult> {
    const result = await repository.readRecording(runId).catch(() => null);
    if (result?.status === 'valid') return { status: 'loaded', recording: result.value };
    return { status: !result || result.status === 'invalid' ? 'unreadable' : result.status };
  }

  async function receiveRun(run: Run): Promise<void> {
    const { runId } = run.summary;
    await repository.loadIndex();
    const isNew = await enqueue(
      async () => !repository.isDeleted(runId) && repository.storeRun(run)
    );
    if (!isNew) return;
    // A failed notification must not keep a stored run unacknowledged.
    if (!isAppActive()) await notifier.postRunSaved(runId).catch(() => {});
    void refreshRuns();
  }

  function isRunStoredOrDeleted(runId: string): Promise<boolean> {
    return enqueue(async () => {
      await repository.loadIndex();
      return repository.isDeleted(runId) || (await loadRecording(runId)).status === 'loaded';
    }).catch(() => false);
  }

  const store: HistoryStore = createStore<HistoryState>(() => ({
    runs: [],
    isCacheLoaded: false,
    readStatus: 'idle',
    permissionStatus: null,
    refreshRuns,
    requestHealthAccess,
    deleteRun,
    loadRecording,
    receiveRun,
    isRunStoredOrDeleted,
  }));
  return store;
}

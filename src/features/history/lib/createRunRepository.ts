import { millisecondsInDay } from 'date-fns/constants';

import { runRecordingSchema, type Run, type RunRecording, type RunSummary } from '@/shared/model';
import { coalesceCalls, type ReadResult, type RecordStorage } from '@/shared/storage';

import {
  getRunIdOfKey,
  getSummaryKey,
  RECORDING_KEY_PREFIX,
  SUMMARY_KEY_PREFIX,
  summaryRecordSchema,
  TOMBSTONE_KEY_PREFIX,
  type SummaryRecord,
} from './runRecords';

/** The first page fills the 12-week chart and one screen of rows. */
const FIRST_PAGE_PERIOD_MS = (12 * 7 + 1) * millisecondsInDay;
const FIRST_PAGE_MIN_SIZE = 20;
const PAGE_SIZE = 100;

/** The stored runs and tombstones. Callers must not overlap the methods that write. */
export interface RunRepository {
  /** Lists the stored keys, once. `isDeleted` is valid after it resolves. */
  loadIndex(): Promise<void>;
  /** Reads the summaries that are not yet in memory, newest first. */
  loadSummaries(): Promise<void>;
  getRecord(runId: string): SummaryRecord | undefined;
  isDeleted(runId: string): boolean;
  readRecording(runId: string): Promise<ReadResult<RunRecording>>;
  /** Returns false if the recording was already stored. */
  storeRun(run: Run): Promise<boolean>;
  /** Lists `records` even if writing them fails. */
  cacheRecords(records: SummaryRecord[]): Promise<void>;
  /** Keeps the run, and rejects, if the tombstone's write or `deleteWorkouts` fails. */
  deleteRun(summary: RunSummary, deleteWorkouts: () => Promise<void>): Promise<void>;
}

function compareNewestFirst(first: RunSummary, second: RunSummary): number {
  if (first.start === second.start) return first.runId < second.runId ? 1 : -1;
  return first.start < second.start ? 1 : -1;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createRunRepository(
  recordStorage: RecordStorage,
  onRunsChange: (runs: RunSummary[]) => void
): RunRepository {
  const recordsByRunId = new Map<string, SummaryRecord>();
  const deletedRunIds = new Set<string>();
  let isIndexLoaded = false;
  let unreadSummaryKeys: string[] = [];
  /** Records of deleted runs, left by a deletion that was interrupted. */
  let orphanedKeys: string[] = [];

  function publishRuns(): void {
    const runs = Array.from(recordsByRunId.values(), ({ summary }) => summary);
    onRunsChange(runs.sort(compareNewestFirst));
  }

  const loadIndex = coalesceCalls(async () => {
    if (isIndexLoaded) return;
    const keys = await recordStorage.listKeys();
    for (const key of keys) {
      if (key.startsWith(SUMMARY_KEY_PREFIX)) unreadSummaryKeys.push(key);
      else if (key.startsWith(TOMBSTONE_KEY_PREFIX)) deletedRunIds.add(getRunIdOfKey(key));
    }
    unreadSummaryKeys.sort().reverse();
    if (deletedRunIds.size > 0) {
      orphanedKeys = keys.filter(
        (key) => deletedRunIds.has(getRunIdOfKey(key)) && !key.startsWith(TOMBSTONE_KEY_PREFIX)
      );
    }
    isIndexLoaded = true;
  });

  /** Returns the keys that the storage failed to read. */
  async function loadPage(keys: string[]): Promise<string[]> {
    const { values, failedKeys } = await recordStorage.readRecords(keys, summaryRecordSchema);
    for (const record of values) {
      const { runId } = record.summary;
      if (deletedRunIds.has(runId) || recordsByRunId.has(runId)) continue;
      recordsByRunId.set(runId, record);
    }
    return failedKeys;
  }

  function getFirstPageSize(keys: string[]): number {
    const periodStart = new Date(Date.now() - FIRST_PAGE_PERIOD_MS).toISOString();
    const olderKeyIndex = keys.findIndex((key) => key < SUMMARY_KEY_PREFIX + periodStart);
    return olderKeyIndex === -1 ? keys.length : Math.max(olderKeyIndex, FIRST_PAGE_MIN_SIZE);
  }

  async function loadUnreadSummaries(): Promise<void> {
    const keys = unreadSummaryKeys;
    const firstPageSize = getFirstPageSize(keys);
    const failedKeys = await loadPage(keys.slice(0, firstPageSize));
    publishRuns();
    for (let offset = firstPageSize; offset < keys.length; offset += PAGE_SIZE) {
      await yieldToEventLoop();
      failedKeys.push(...(await loadPage(keys.slice(offset, offset + PAGE_SIZE))));
    }
    if (keys.length > firstPageSize) publishRuns();
    unreadSummaryKeys = failedKeys;
  }

  async function removeOrphanedRecords(): Promise<void> {
    // The tombstone hides a record that remains, and the next launch removes it.
    await Promise.allSettled(orphanedKeys.splice(0).map(recordStorage.removeRecord));
  }

  const loadSummaries = coalesceCalls(async () => {
    await loadIndex();
    if (unreadSummaryKeys.length > 0) await loadUnreadSummaries();
    await removeOrphanedRecords();
  });

  function readRecording(runId: string): Promise<ReadResult<RunRecording>> {
    return recordStorage.readRecord(RECORDING_KEY_PREFIX + runId, runRecordingSchema);
  }

  /** Writes the recording last, so that a valid recording implies a completely stored run. */
  async function storeRun({ summary, recording }: Run): Promise<boolean> {
    const { runId } = summary;
    const summaryKey = getSummaryKey(summary);
    const result = await recordStorage.readRecord(summaryKey, summaryRecordSchema);
    const storedRecord = result.status === 'valid' ? result.value : undefined;
    const isNew = (await readRecording(runId)).status !== 'valid';
    if (storedRecord && !isNew) return false;

    // This summary matches the recording. A workout saved from a partial journal has a shorter one.
    const record = { ...storedRecord, summary };
    await recordStorage.writeRecord(summaryKey, record);
    if (isNew) await recordStorage.writeRecord(RECORDING_KEY_PREFIX + runId, recording);
    recordsByRunId.set(runId, record);
    publishRuns();
    return isNew;
  }

  async function cacheRecords(records: SummaryRecord[]): Promise<void> {
    const previousCount = recordsByRunId.size;
    for (const record of records) recordsByRunId.set(record.summary.runId, record);
    if (recordsByRunId.size > previousCount) publishRuns();
    // A failure loses nothing: the health store supplies the same records at the next launch.
    await recordStorage
      .writeRecords(records.map((record) => [getSummaryKey(record.summary), record]))
      .catch(() => {});
  }

  /** Writes the tombstone first, so that the next launch completes an interrupted deletion. */
  async function deleteRun(
    summary: RunSummary,
    deleteWorkouts: () => Promise<void>
  ): Promise<void> {
    const tombstoneKey = TOMBSTONE_KEY_PREFIX + summary.runId;
    try {
      await recordStorage.writeRecord(tombstoneKey, {});
      await deleteWorkouts();
    } catch (error) {
      await recordStorage.removeRecord(tombstoneKey);
      throw error;
    }
    deletedRunIds.add(summary.runId);
    recordsByRunId.delete(summary.runId);
    publishRuns();
    orphanedKeys.push(getSummaryKey(summary), RECORDING_KEY_PREFIX + summary.runId);
    await removeOrphanedRecords();
  }

  return {
    loadIndex,
    loadSummaries,
    getRecord: (runId) => recordsByRunId.get(runId),
    isDeleted: (runId) => deletedRunIds.has(runId),
    readRecording,
    storeRun,
    cacheRecords,
    deleteRun,
  };
}

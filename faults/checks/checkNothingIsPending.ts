import assert from 'node:assert/strict';

import type { AppStores } from '@/composition/createAppStores';

import type { Simulation } from '../createSimulation';

export function checkNothingIsPending(
  { getWatchState, phone, channel }: Simulation,
  stores: AppStores
): void {
  const watch = getWatchState();
  const isPendingByDescription = {
    'a message in flight': channel.countInFlight() + watch.undeliveredMessageCount > 0,
    "an entry in the phone's inbox": phone.services.watchLink.getInbox().length > 0,
    'a failed write on the phone': stores.storageStatus.getState().hasFailedWrite,
    'unacknowledged phone settings': stores.watchSync.getState().syncStatus !== 'synced',
    'unacknowledged watch settings': watch.sync?.unacknowledgedRevisionId !== undefined,
    'an unacknowledged run': watch.sync?.pendingRunIds.length !== 0,
    'a file transfer': watch.outstandingFileNames.length > 0,
    'a workout session': watch.sessionState !== null,
  };
  for (const [description, isPending] of Object.entries(isPendingByDescription)) {
    assert(!isPending, `Still pending: ${description}`);
  }
}

/** Call after a relaunch, which is when each device repeats a failed removal. */
export function checkNoOrphanedData({ getWatchState, phone, runLog }: Simulation): void {
  const fileNames = getWatchState().fileNames.filter((name) => !name.startsWith('settings-'));
  assert(fileNames.length === 0, `The watch still has the files ${fileNames}`);

  const deletedRuns = runLog.listRuns().filter((run) => run.isDeleted);
  const keys = [...phone.services.storage.entries.keys()].filter(
    (key) =>
      !key.startsWith('tombstone/') && deletedRuns.some(({ runId }) => key.endsWith(`/${runId}`))
  );
  assert(keys.length === 0, `The phone still has the keys ${keys} of deleted runs`);
}

import type { IncomingMessage } from '@/services';
import { decodeMessage, type WatchMessage } from '@/shared/model';

import type { Outbox } from './createOutbox';
import { createStatusFilter } from './createStatusFilter';
import type { SyncDependencies } from './syncDependencies';

interface Dependencies extends SyncDependencies {
  outbox: Outbox;
  onNewerProtocol(): void;
  onInvalidMessage(): void;
}

/** The handler stores a message before it acknowledges it and removes it from the inbox. */
export function createMessageHandler(dependencies: Dependencies): (entry: IncomingMessage) => void {
  const { watchLink, storageStatus, settings, history, liveRun, outbox } = dependencies;
  const isLatestStatus = createStatusFilter();

  async function applyMessage({ type, payload, sentAt }: WatchMessage): Promise<void> {
    if (type === 'settings') {
      await settings.getState().mergeWatchSettings(payload);
      outbox.sendAcknowledgements();
    } else if (type === 'runSaved') {
      await history.getState().receiveRun(payload);
      outbox.acknowledgeRun(payload.summary.runId);
    } else if (type === 'status' && isLatestStatus(sentAt)) {
      settings.getState().setAcknowledgedRevisionId(payload.acknowledgedRevisionId);
      liveRun.getState().receiveStatus(payload, sentAt);
      await outbox.acknowledgePendingRuns(payload.pendingRunIds ?? []);
    }
  }

  function confirmMessage(inboxId: string): void {
    // An entry that stays is delivered again at the next launch, and every message is idempotent.
    watchLink.confirmMessage(inboxId).catch(() => {});
  }

  return ({ inboxId, json }) => {
    const result = decodeMessage(json);
    if (result.status === 'valid') {
      void storageStatus.getState().attemptWrite(`inbox/${inboxId}`, async () => {
        await applyMessage(result.value);
        confirmMessage(inboxId);
      });
    } else if (result.status === 'newerVersion') {
      dependencies.onNewerProtocol();
    } else {
      dependencies.onInvalidMessage();
      // It is not acknowledged, so the watch keeps the content and sends it again.
      confirmMessage(inboxId);
    }
  };
}

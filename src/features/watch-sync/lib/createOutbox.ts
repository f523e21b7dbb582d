import { sendSettings, sendStatus } from './sendMessage';
import type { SyncDependencies } from './syncDependencies';

/** Decides when the phone sends `settings` and `status`. */
export interface Outbox {
  /** Sends a revision that is newly stored, or that the watch no longer acknowledges. */
  sendNewSettings(): void;
  sendAcknowledgements(): void;
  acknowledgeRun(runId: string): void;
  /** Acknowledges those of the watch's pending runs that the phone has stored or deleted. */
  acknowledgePendingRuns(pendingRunIds: string[]): Promise<void>;
  /** For a launch or a reconnect. */
  sendState(): void;
  /** Resends unacknowledged settings, and lets a run that is still pending be acknowledged again. */
  retryUnacknowledged(): void;
}

export function createOutbox({ watchLink, settings, history }: SyncDependencies): Outbox {
  const acknowledgedRunIds = new Set<string>();
  /** The revision that has been sent and awaits its acknowledgement. */
  let sentRevisionId: string | undefined;

  function sendUnacknowledgedSettings(): void {
    const payload = settings.getState().unacknowledgedPayload;
    sentRevisionId = payload?.revisionId;
    if (payload) void sendSettings(watchLink, payload);
  }

  function sendAcknowledgements(): void {
    sendStatus(watchLink, {
      acknowledgedRevisionId: settings.getState().watchRevisionId,
      acknowledgedRunIds: [...acknowledgedRunIds],
    });
  }

  return {
    sendAcknowledgements,

    sendNewSettings() {
      const revisionId = settings.getState().unacknowledgedPayload?.revisionId;
      if (revisionId !== sentRevisionId) sendUnacknowledgedSettings();
    },

    acknowledgeRun(runId) {
      acknowledgedRunIds.add(runId);
      sendAcknowledgements();
    },

    async acknowledgePendingRuns(pendingRunIds) {
      for (const runId of acknowledgedRunIds) {
        if (!pendingRunIds.includes(runId)) acknowledgedRunIds.delete(runId);
      }
      // Replying only for a newly acknowledged `runId` prevents a loop of `status` messages.
      let hasNewRunId = false;
      for (const runId of pendingRunIds) {
        if (acknowledgedRunIds.has(runId)) continue;
        if (!(await history.getState().isRunStoredOrDeleted(runId))) continue;
        acknowledgedRunIds.add(runId);
        hasNewRunId = true;
      }
      if (hasNewRunId) sendAcknowledgements();
    },

    sendState() {
      sendUnacknowledgedSettings();
      sendAcknowledgements();
    },

    retryUnacknowledged() {
      sendUnacknowledgedSettings();
      acknowledgedRunIds.clear();
    },
  };
}

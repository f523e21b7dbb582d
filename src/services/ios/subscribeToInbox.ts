import type { WatchLinkModule } from '../../../modules/holdpace-watch-link';
import type { IncomingMessage, Unsubscribe } from '../WatchLink';

const RETRY_DELAY_MS = 5000;

/** Calls `handler` once for each inbox entry, oldest first. A failed read is retried. */
export function subscribeToInbox(
  linkModule: WatchLinkModule,
  handler: (message: IncomingMessage) => void
): Unsubscribe {
  let isSubscribed = true;
  let deliveredIds = new Set<string>();
  let lastScan = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function deliverEntry(inboxId: string): Promise<void> {
    const json = await linkModule.readInboxEntry(inboxId);
    deliveredIds.add(inboxId);
    if (isSubscribed) handler({ inboxId, json });
  }

  async function scanInbox(): Promise<void> {
    const inboxIds = await linkModule.listInboxIds();
    deliveredIds = new Set(inboxIds.filter((inboxId) => deliveredIds.has(inboxId)));
    for (const inboxId of inboxIds) {
      if (!deliveredIds.has(inboxId)) await deliverEntry(inboxId).catch(scheduleRetry);
    }
  }

  function enqueueScan(): void {
    lastScan = lastScan.then(scanInbox).catch(scheduleRetry);
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (isSubscribed) retryTimer = setTimeout(enqueueScan, RETRY_DELAY_MS);
  }

  const subscription = linkModule.addListener('onInboxChange', enqueueScan);
  enqueueScan();

  return () => {
    isSubscribed = false;
    clearTimeout(retryTimer);
    subscription.remove();
  };
}

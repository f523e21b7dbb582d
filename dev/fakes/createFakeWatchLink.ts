import type { IncomingMessage, OutgoingMessage, PairingStatus, WatchLink } from '@/services';

import { createEmitter } from './createEmitter';

const SLOW_LATENCY_MS = 3000;

export type Connection = 'reachable' | 'slow' | 'unreachable' | Exclude<PairingStatus, 'paired'>;

/** The watch's end of the link: the fake watch or the simulator. */
interface WatchEndpoint {
  receiveMessage(message: OutgoingMessage): void;
  launchApp?(options: { isIndoor: boolean }): void;
  setReachable?(isReachable: boolean): void;
}

export interface FakeWatchLink extends WatchLink {
  /** Every message from the phone that `send` accepted. */
  sentMessages: OutgoingMessage[];
  getInbox(): IncomingMessage[];
  setConnection(connection: Connection): void;
  setWatchInstallId(installId: string): void;
  attachWatch(endpoint: WatchEndpoint): void;
  /** While the watch is unreachable, an `immediate` message is lost and any other waits. */
  sendFromWatch(message: OutgoingMessage): void;
  /** Delivers to the phone at once, whatever the connection. */
  addToInbox(json: string): void;
}

export function createFakeWatchLink({
  connection = 'reachable',
}: { connection?: Connection } = {}): FakeWatchLink {
  const sentMessages: OutgoingMessage[] = [];
  const inbox = new Map<string, IncomingMessage>();
  const arrivals = createEmitter<IncomingMessage>();
  const stateChanges = createEmitter();
  const pendingDeliveries: (() => void)[] = [];
  let watch: WatchEndpoint | undefined;
  let watchInstallId = 'install-1';
  let receivedCount = 0;

  const isReachable = (): boolean => connection === 'reachable' || connection === 'slow';

  function getPairingStatus(): PairingStatus {
    if (connection === 'reachable' || connection === 'slow') return 'paired';
    return connection === 'unreachable' ? 'paired' : connection;
  }

  function scheduleDelivery(deliver: () => void): void {
    if (connection === 'reachable') void Promise.resolve().then(deliver);
    else if (connection === 'slow') setTimeout(deliver, SLOW_LATENCY_MS);
    else pendingDeliveries.push(deliver);
  }

  function addToInbox(json: string): void {
    const message = { inboxId: `inbox-${++receivedCount}`, json };
    inbox.set(message.inboxId, message);
    arrivals.emit(message);
  }

  return {
    isReachable,
    getPairingStatus,
    getWatchInstallId: () => (getPairingStatus() === 'paired' ? watchInstallId : null),
    onStateChange: stateChanges.subscribe,
    async send(message) {
      if (
        getPairingStatus() !== 'paired' ||
        (message.transport === 'immediate' && !isReachable())
      ) {
        throw new Error(`Cannot send by "${message.transport}" with connection "${connection}"`);
      }
      sentMessages.push(message);
      scheduleDelivery(() => watch?.receiveMessage(message));
    },
    onMessage(handler) {
      [...inbox.values()].forEach((message) => handler(message));
      return arrivals.subscribe(handler);
    },
    async confirmMessage(inboxId) {
      inbox.delete(inboxId);
    },
    async launchWatchApp(options) {
      if (isReachable()) scheduleDelivery(() => watch?.launchApp?.(options));
    },
    sentMessages,
    addToInbox,
    getInbox: () => [...inbox.values()],
    setConnection(newConnection) {
      connection = newConnection;
      pendingDeliveries.splice(0).forEach(scheduleDelivery);
      watch?.setReachable?.(isReachable());
      stateChanges.emit();
    },
    setWatchInstallId(installId) {
      watchInstallId = installId;
      stateChanges.emit();
    },
    attachWatch(endpoint) {
      watch = endpoint;
      watch.setReachable?.(isReachable());
    },
    sendFromWatch({ json, transport }) {
      if (transport !== 'immediate' || isReachable()) scheduleDelivery(() => addToInbox(json));
    },
  };
}

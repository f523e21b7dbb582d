export type PairingStatus = 'unknown' | 'unpaired' | 'appNotInstalled' | 'paired';

/**
 * - `immediate`: `sendMessage`. Rejects while the watch is unreachable.
 * - `queued`: `transferUserInfo`, the system's persistent in-order queue.
 * - `context`: `updateApplicationContext`, which keeps only the latest message.
 * - `file`: `transferFile`, for a message over the 65 KB limit of the first two.
 */
type Transport = 'immediate' | 'queued' | 'context' | 'file';

export interface OutgoingMessage {
  json: string;
  transport: Transport;
}

export interface IncomingMessage {
  inboxId: string;
  json: string;
}

export type Unsubscribe = () => void;

export interface WatchLink {
  /** Resolves when the system accepts the message, which does not imply delivery. */
  send(message: OutgoingMessage): Promise<void>;
  /** Calls `handler` with every unconfirmed inbox entry, oldest first, and then with new ones. */
  onMessage(handler: (message: IncomingMessage) => void): Unsubscribe;
  /** Deletes an inbox entry. An unconfirmed entry is delivered again to the next subscriber. */
  confirmMessage(inboxId: string): Promise<void>;
  isReachable(): boolean;
  /** Returns `unknown` until the session is activated. */
  getPairingStatus(): PairingStatus;
  /** Changes with the watch, and when its app is reinstalled. Null unless the status is `paired`. */
  getWatchInstallId(): string | null;
  /** Calls `handler` when the reachability, the pairing status or the install id changes. */
  onStateChange(handler: () => void): Unsubscribe;
  /** Asks the system to open the watch app for a run. Can resolve although nothing launched. */
  launchWatchApp(options: { isIndoor: boolean }): Promise<void>;
}

import type { OutgoingMessage, WatchLink } from '@/services';
import {
  countUtf8Bytes,
  encodeMessage,
  type SettingsPayload,
  type StatusPayload,
} from '@/shared/model';

/** The system limits a message to 65,536 bytes, its own framing included. */
const MAX_INLINE_MESSAGE_BYTES = 60_000;

/** Returns whether the system accepted `message`. The protocol repeats what is not delivered. */
function trySend(watchLink: WatchLink, message: OutgoingMessage): Promise<boolean> {
  return watchLink.send(message).then(
    () => true,
    () => false
  );
}

export async function sendSettings(watchLink: WatchLink, payload: SettingsPayload): Promise<void> {
  const json = encodeMessage('settings', payload);
  if (countUtf8Bytes(json) > MAX_INLINE_MESSAGE_BYTES) {
    await trySend(watchLink, { json, transport: 'file' });
  } else if (!(await trySend(watchLink, { json, transport: 'immediate' }))) {
    await trySend(watchLink, { json, transport: 'queued' });
  }
}

export function sendStatus(watchLink: WatchLink, payload: StatusPayload): void {
  const json = encodeMessage('status', payload);
  void trySend(watchLink, { json, transport: 'immediate' });
  void trySend(watchLink, { json, transport: 'context' });
}

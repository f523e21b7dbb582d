import { parseVersionedJson, type ParseResult } from './versionedJson';
import { PROTOCOL_VERSION, watchMessageSchema, type WatchMessage } from './watchMessage';

const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Sets `sentAt` to the current time. */
export function encodeMessage<Type extends WatchMessage['type']>(
  type: Type,
  payload: Extract<WatchMessage, { type: Type }>['payload']
): string {
  const sentAt = new Date().toISOString();
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, type, sentAt, payload });
}

export function decodeMessage(json: string): ParseResult<WatchMessage> {
  const byteCount = countUtf8Bytes(json);
  if (byteCount > MAX_MESSAGE_BYTES) {
    const reason = `Message of ${byteCount} bytes; expected at most ${MAX_MESSAGE_BYTES}`;
    return { status: 'invalid', reason };
  }
  return parseVersionedJson(json, {
    versionField: 'protocolVersion',
    version: PROTOCOL_VERSION,
    schema: watchMessageSchema,
  });
}

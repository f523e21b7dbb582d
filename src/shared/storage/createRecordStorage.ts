import type { z } from 'zod';

import type { KeyValueStorage } from '@/services';
import { parseVersionedJson, type ParseResult } from '@/shared/model';

import type { StorageStatusStore } from './createStorageStatusStore';

const SCHEMA_VERSION = 1;
const REPLACEMENT_SUFFIX = '+';
const FLUSH_KEY = 'flush';

export type ReadResult<Value> = ParseResult<Value> | { status: 'absent' };

/**
 * Versioned JSON records. A record that is invalid or newer is reported and kept: once it has been
 * read, writes to its key go to a replacement, under that key plus `REPLACEMENT_SUFFIX`.
 */
export interface RecordStorage {
  /** Parses a record from outside the storage, such as a workout's, and reports a failure. */
  parseRecord<Value>(json: string, schema: z.ZodType<Value>): ParseResult<Value>;
  /** Rejects if the storage fails. Writes to `key` then reject until a read succeeds. */
  readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  /** Returns the valid records, and the keys for which the storage failed. */
  readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>
  ): Promise<{ values: Value[]; failedKeys: string[] }>;
  writeRecord(key: string, fields: object): Promise<void>;
  writeRecords(entries: [key: string, fields: object][]): Promise<void>;
  /** Removes the record and its replacements, valid or not. */
  removeRecord(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

function encodeRecord(fields: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields });
}

function decodeRecord<Value>(json: string, schema: z.ZodType<Value>): ParseResult<Value> {
  return parseVersionedJson(json, {
    versionField: 'schemaVersion',
    version: SCHEMA_VERSION,
    schema,
  });
}

export function createRecordStorage(
  storage: KeyValueStorage,
  storageStatus: StorageStatusStore
): RecordStorage {
  const protectedKeys = new Set<string>();
  const failedReadKeys = new Set<string>();
  // After a failed write, AsyncStorage can return a value from memory that is not on disk.
  const failedWriteKeys = new Set<string>();
  let hasInvalidRecord = false;

  function reportUnreadableRecords(): void {
    storageStatus.setState({ hasUnreadableRecord: hasInvalidRecord || failedReadKeys.size > 0 });
  }

  function reportResult({ status }: ReadResult<unknown>): void {
    if (status === 'newerVersion') storageStatus.setState({ hasNewerRecord: true });
    if (status === 'invalid') {
      hasInvalidRecord = true;
      reportUnreadableRecords();
    }
  }

  function parseRecord<Value>(json: string, schema: z.ZodType<Value>): ParseResult<Value> {
    const result = decodeRecord(json, schema);
    reportResult(result);
    return result;
  }

  async function resolveRecord<Value>(
    key: string,
    json: string | null,
    schema: z.ZodType<Value>
  ): Promise<ReadResult<Value>> {
    if (failedReadKeys.delete(key)) reportUnreadableRecords();
    if (json === null || failedWriteKeys.has(key)) return { status: 'absent' };
    const result = decodeRecord(json, schema);
    if (result.status === 'valid') return result;

    protectedKeys.add(key);
    const replacement = await readRecord(key + REPLACEMENT_SUFFIX, schema);
    // An invalid record is reported only until it has a replacement. A newer one always is.
    if (replacement.status === 'absent' || result.status === 'newerVersion') reportResult(result);
    return replacement.status === 'absent' ? result : replacement;
  }

  async function readRecord<Value>(
    key: string,
    schema: z.ZodType<Value>
  ): Promise<ReadResult<Value>> {
    const json = await storage.getItem(key).catch((error: unknown) => {
      failedReadKeys.add(key);
      reportUnreadableRecords();
      throw error;
    });
    return resolveRecord(key, json, schema);
  }

  async function readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>
  ): Promise<{ values: Value[]; failedKeys: string[] }> {
    // One failing key rejects the whole of `multiGet`, so each key is then read alone.
    const jsonByKey = new Map(await storage.multiGet(keys).catch(() => []));
    const values: Value[] = [];
    const failedKeys: string[] = [];
    for (const key of keys) {
      const json = jsonByKey.get(key);
      try {
        const result = await (json === undefined
          ? readRecord(key, schema)
          : resolveRecord(key, json, schema));
        if (result.status === 'valid') values.push(result.value);
      } catch {
        failedKeys.push(key);
      }
    }
    return { values, failedKeys };
  }

  function getWritableKey(key: string): string {
    if (protectedKeys.has(key)) return getWritableKey(key + REPLACEMENT_SUFFIX);
    if (failedReadKeys.has(key)) throw new Error(`Cannot write key ${key}: its last read failed`);
    return key;
  }

  /**
   * On iOS, AsyncStorage keeps a long value in a file and its key in a manifest. If writing the
   * manifest fails, a retry resolves without writing it. A short value always rewrites it.
   */
  function flushManifest(): Promise<void> {
    return storage.setItem(FLUSH_KEY, encodeRecord({}));
  }

  async function trackWrite(keys: string[], write: Promise<void>): Promise<void> {
    try {
      await write;
      if (keys.some((key) => failedWriteKeys.has(key))) await flushManifest();
      for (const key of keys) failedWriteKeys.delete(key);
    } catch (error) {
      for (const key of keys) failedWriteKeys.add(key);
      throw error;
    }
  }

  async function writeRecord(key: string, fields: object): Promise<void> {
    const writableKey = getWritableKey(key);
    await trackWrite([writableKey], storage.setItem(writableKey, encodeRecord(fields)));
  }

  async function writeRecords(entries: [key: string, fields: object][]): Promise<void> {
    const pairs = entries.map(([key, fields]): [string, string] => [
      getWritableKey(key),
      encodeRecord(fields),
    ]);
    const keys = pairs.map(([key]) => key);
    await trackWrite(keys, storage.multiSet(pairs));
  }

  async function removeRecord(key: string): Promise<void> {
    const replacementKey = key + REPLACEMENT_SUFFIX;
    if ((await storage.getItem(replacementKey)) !== null) await removeRecord(replacementKey);
    await storage.removeItem(key);
    protectedKeys.delete(key);
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => !key.endsWith(REPLACEMENT_SUFFIX));
  }

  return {
    parseRecord,
    readRecord,
    readRecords,
    writeRecord,
    writeRecords,
    removeRecord,
    listKeys,
  };
}

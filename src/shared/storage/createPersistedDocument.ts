import { z } from 'zod';

import { countSchema } from '@/shared/model';

import type { RecordStorage } from './createRecordStorage';
import { coalesceCalls } from './taskQueue';

const SLOT_INDEXES = [0, 1];

interface Options<Value> {
  recordStorage: RecordStorage;
  key: string;
  schema: z.ZodType<Value>;
  getValue(): Value;
  /** Receives the stored value, if there is one. After a failed read, edits can precede it. */
  onLoad(value: Value): void;
  onSave?(value: Value): void;
}

interface PersistedDocument {
  /** Rejects if the storage fails. Does nothing after its first success. */
  load(): Promise<void>;
  /** Writes the current value. Loads first, so that it never replaces a value that is unread. */
  save(): Promise<void>;
}

/** A value that is rewritten often. Writes alternate between two slots, so one is always intact. */
export function createPersistedDocument<Value>(options: Options<Value>): PersistedDocument {
  const { recordStorage, key, schema, getValue, onLoad, onSave } = options;
  const slotSchema = z.object({ sequenceNumber: countSchema, value: schema });
  let isLoaded = false;
  let nextSequenceNumber = 0;

  const load = coalesceCalls(async () => {
    if (isLoaded) return;
    const results = await Promise.all(
      SLOT_INDEXES.map((slotIndex) => recordStorage.readRecord(`${key}/${slotIndex}`, slotSchema))
    );
    isLoaded = true;
    const [newestSlot] = results
      .flatMap((result) => (result.status === 'valid' ? [result.value] : []))
      .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
    if (!newestSlot) return;
    nextSequenceNumber = newestSlot.sequenceNumber + 1;
    onLoad(newestSlot.value);
  });

  const save = coalesceCalls(async () => {
    await load();
    const slot = { sequenceNumber: nextSequenceNumber, value: getValue() };
    await recordStorage.writeRecord(`${key}/${nextSequenceNumber % SLOT_INDEXES.length}`, slot);
    nextSequenceNumber++;
    onSave?.(slot.value);
  });

  return { load, save };
}

const MAX_INLINE_LENGTH = 1024;

/**
 * Models AsyncStorage on iOS. Its manifest holds each short value, and null for a value that has
 * its own file. A write saves the manifest only if it changes the copy in memory.
 */
export function createManifestStorage() {
  const files = new Map();
  let manifest = new Map();
  let savedManifest = new Map();
  let isManifestFailing = false;

  return {
    async getItem(key) {
      return manifest.has(key) ? (manifest.get(key) ?? files.get(key)) : null;
    },
    async setItem(key, value) {
      const isInline = value.length <= MAX_INLINE_LENGTH;
      if (!isInline) {
        files.set(key, value);
        if (manifest.get(key) === null) return;
      }
      manifest.set(key, isInline ? value : null);
      if (isManifestFailing) throw new Error('Injected manifest write failure');
      savedManifest = new Map(manifest);
    },
    setManifestFailure(isFailing) {
      isManifestFailing = isFailing;
    },
    /** Discards the copy in memory, as a new process does. */
    reloadManifest() {
      manifest = new Map(savedManifest);
    },
  };
}

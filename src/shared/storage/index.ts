export * from './createPersistedDocument';
export * from './createRecordStorage';
export * from './createStorageStatusStore';
export * from './taskQueue';
export * from './useStorageStatus';

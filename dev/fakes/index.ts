export * from './createFakeHealthStore';
export * from './createFakeNotifier';
export * from './createFakeServices';
export * from './createFakeStorage';
export * from './createFakeWatch';
export * from './createFakeWatchLink';

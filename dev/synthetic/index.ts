export { createHistory } from './createHistory';
export { createRun } from './createRun';
export * from './createWorkout';
export * from './random';
export * from './runnerModel';
export * from './sampleSettings';

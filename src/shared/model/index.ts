export * from './intervalPlan';
export * from './primitives';
export * from './run';
export * from './settings';
export * from './targetWindow';
export * from './watchMessage';
export * from './zones';

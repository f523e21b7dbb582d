export * from './Axes';
export * from './ChartReadout';
export * from './ProgressRing';
export * from './ScrubArea';

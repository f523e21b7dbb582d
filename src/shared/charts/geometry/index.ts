export * from './downsample';
export * from './readout';
export * from './scale';
export * from './smoothPath';
export * from './ticks';

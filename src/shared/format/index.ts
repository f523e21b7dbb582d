export * from './duration';
export * from './labels';
export * from './measurements';
export * from './targetWindow';
export * from './textInput';
export * from './units';

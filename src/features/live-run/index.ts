export { LiveRunContext, useLiveRun } from './hooks/useLiveRun';

export { LiveRunContext, useLiveRun } from './hooks/useLiveRun';
export { LiveRunCard } from './components/LiveRunCard';
export { StartControls } from './components/StartControls';
export { useApplyWindow } from './hooks/useApplyWindow';
export { useCurrentWindow } from './hooks/useCurrentWindow';
export { getLastWindow, replaceLastWindow } from './lib/lastWindows';

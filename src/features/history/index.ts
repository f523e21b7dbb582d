export { HistoryContext, useHistory } from './hooks/useHistory';
export { DeleteRunDialog } from './components/DeleteRunDialog';
export { HistoryScreen } from './components/HistoryScreen';
export { PercentRing } from './components/PercentRing';
export { useDateFormatter } from './hooks/useDateFormatter';
export { formatRunTarget } from './lib/formatRunTarget';
export type { RecordingResult } from './stores/createHistoryStore';

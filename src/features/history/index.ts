export { HistoryContext, useHistory } from './hooks/useHistory';

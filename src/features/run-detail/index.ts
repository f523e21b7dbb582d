export { RunDetailScreen } from './components/RunDetailScreen';

export { RunScreen } from './components/RunScreen';
export { WindowEditor } from './components/WindowEditor';

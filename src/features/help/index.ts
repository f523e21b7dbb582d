export { CueList } from './components/CueList';
export { HelpScreen } from './components/HelpScreen';
export { WINDOW_CUES } from './lib/cueDescriptions';

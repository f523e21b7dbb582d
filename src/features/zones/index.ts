export { AgeDialog } from './components/AgeDialog';
export { ZonesScreen } from './components/ZonesScreen';

export { ZonesScreen } from './components/ZonesScreen';

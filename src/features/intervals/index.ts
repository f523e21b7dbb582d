export { EditPlanScreen } from './components/EditPlanScreen';
export { IntervalsScreen } from './components/IntervalsScreen';
export { NewPlanScreen } from './components/NewPlanScreen';

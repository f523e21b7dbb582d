export { SavedWindowChips } from './components/SavedWindowChips';
export { SavedWindowsScreen } from './components/SavedWindowsScreen';
export { SaveWindowButton } from './components/SaveWindowButton';
export { findSavedWindow } from './lib/savedWindows';

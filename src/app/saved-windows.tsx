export { SavedWindowsScreen as default } from '@/features/saved-windows';

export { RunScreen as default } from '@/features/target-window';

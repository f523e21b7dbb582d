export { RunDetailScreen as default } from '@/features/run-detail';

export { IntervalsScreen as default } from '@/features/intervals';

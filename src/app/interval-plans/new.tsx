export { NewPlanScreen as default } from '@/features/intervals';

export { EditPlanScreen as default } from '@/features/intervals';

export { IncomeScreen as default } from '@/lib/features/events/IncomeScreen';

export { TaxMonthScreen as default } from '@/lib/features/tax/TaxMonthScreen';

export { TaxMonthsScreen as default } from '@/lib/features/tax/TaxMonthsScreen';

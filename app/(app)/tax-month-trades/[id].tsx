export { ClosedTradesScreen as default } from '@/lib/features/tax/ClosedTradesScreen';

export { TradesScreen as default } from '@/lib/features/trades/TradesScreen';

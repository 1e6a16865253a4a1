export { TradeFormScreen as default } from '@/lib/features/tradeForm/TradeFormScreen';

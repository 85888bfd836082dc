export { TradeDetailScreen as default } from '@/features/trades/detail/TradeDetailScreen';

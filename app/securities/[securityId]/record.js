export { NewTradeScreen as default } from '@/features/trades/entry/TradeEntryScreens';

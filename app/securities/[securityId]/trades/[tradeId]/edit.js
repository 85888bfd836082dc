export { EditTradeScreen as default } from '@/features/trades/entry/TradeEntryScreens';

export { PriceUpdateScreen as default } from '@/features/funds/prices/PriceUpdateScreen';

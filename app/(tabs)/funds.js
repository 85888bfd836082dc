export { FundsScreen as default } from '@/features/funds/FundsScreen';

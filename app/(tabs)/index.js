export { SecuritiesScreen as default } from '@/features/securities/list/SecuritiesScreen';

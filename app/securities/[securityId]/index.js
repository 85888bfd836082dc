export { SecurityDetailScreen as default } from '@/features/securities/detail/SecurityDetailScreen';

export { NewSecurityScreen as default } from '@/features/securities/form/SecurityFormScreens';

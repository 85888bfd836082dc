export { EditSecurityScreen as default } from '@/features/securities/form/SecurityFormScreens';

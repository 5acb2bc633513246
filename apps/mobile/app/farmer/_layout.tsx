export { FarmerTabs as default } from '@/features/navigation/role-tabs';

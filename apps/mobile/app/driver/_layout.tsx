export { DriverTabs as default } from '@/features/navigation/role-tabs';

export { VerifierTabs as default } from '@/features/navigation/role-tabs';

export { PushedSettingsScreen as default } from '@/features/settings/settings-screen';

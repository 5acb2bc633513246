export { LaunchScreen as default } from '@/features/navigation/launch-screen';

export { DriverHomeScreen as default } from '@/features/driver-home/driver-home-screen';

export { DriversScreen as default } from '@/features/verifier/drivers-screen';

export { MarkerScreen as default } from '@/features/marker/marker-screen';

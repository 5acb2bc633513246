export { StatesScreen as default } from '@/features/verifier-rates/states-screen';

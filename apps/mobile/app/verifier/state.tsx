export { StateScreen as default } from '@/features/verifier-rates/state-screen';

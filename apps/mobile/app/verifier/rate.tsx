export { RateScreen as default } from '@/features/verifier-rates/rate-screen';

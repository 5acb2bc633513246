export { DistrictScreen as default } from '@/features/verifier-rates/district-screen';

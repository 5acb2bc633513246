export { ImportScreen as default } from '@/features/verifier-rates/import-screen';

export { CopyScreen as default } from '@/features/verifier-rates/copy-screen';

export { DeletionsScreen as default } from '@/features/verifier/deletions-screen';

export { ReportsScreen as default } from '@/features/verifier/reports-screen';

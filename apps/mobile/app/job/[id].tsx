export { JobScreen as default } from '@/features/driver-job/job-screen';

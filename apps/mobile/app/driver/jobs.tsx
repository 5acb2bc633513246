export { MyJobsScreen as default } from '@/features/driver-home/my-jobs-screen';

export { MachineScreen as default } from '@/features/home/machine-screen';

export { BookingScreen as default } from '@/features/stages/booking-screen';

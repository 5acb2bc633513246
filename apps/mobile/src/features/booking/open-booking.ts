import { router } from 'expo-router';

export function openBooking(id: string): void {
  router.push(`/booking/${id}`);
}

export function openSlip(id: string): void {
  router.push(`/slip/${id}`);
}

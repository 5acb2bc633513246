// Intl differs from phone to phone, so every language gets the same Latin digits and lakh grouping.
import type { Unit } from './machines';

/** 123456 becomes "1,23,456". */
export function formatWhole(value: number): string {
  return String(value).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

export function formatRupees(rupees: number): string {
  return `₹${formatWhole(rupees)}`;
}

/** "2.0" or "2.04" acres, "12.5" km, "3" hours: always the exact number that is priced. */
export function formatQuantity(quantity: number, unit: Unit): string {
  return unit === 'hour' ? String(quantity) : quantity.toFixed(2).replace(/0$/, '');
}

export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}

/** Short enough to read out over the phone. */
export function bookingReference(bookingId: string): string {
  return `${bookingId.slice(0, 4)}-${bookingId.slice(4, 8)}`.toUpperCase();
}

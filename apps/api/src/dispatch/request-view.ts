import { outlineOf } from '@farm/shared';
import type { DriverRequest } from '@farm/shared/contracts';
import { priceIn } from '../bookings/booking-view';
import type { BookingRow } from '../bookings/bookings.table';

/** What every offered driver sees, less their own distance. Null once the farmer is erased. */
export function requestView(booking: BookingRow): Omit<DriverRequest, 'distanceKm'> | null {
  const { id, machineType, village, region, estimatedMinutes, fieldPolygon } = booking;
  if (village === null || region === null) return null;
  return {
    id,
    machineType,
    ...priceIn(booking),
    village,
    region,
    scheduledFor: booking.scheduledFor.toISOString(),
    estimatedMinutes,
    searchEndsAt: booking.searchEndsAt.toISOString(),
    outline: fieldPolygon && outlineOf(fieldPolygon.coordinates[0]),
    createdAt: booking.createdAt.toISOString(),
  };
}

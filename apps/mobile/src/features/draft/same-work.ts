import { anchorOf, indianDaysFrom, metresBetween, type LngLat } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { whereIs, type Draft } from './draft';

/** Nobody draws a field the same way twice, but its middle lands this close. */
const SAME_SPOT_METRES = 20;

function isSameSpot(one: LngLat | null, other: LngLat | null): boolean {
  return one !== null && other !== null && metresBetween(one, other) <= SAME_SPOT_METRES;
}

/** A booking of the same machine, at the same place, on the same Indian day. */
export function findSameWork(
  draft: Draft,
  bookings: readonly Booking[],
  now: number,
): Booking | undefined {
  return bookings.find(
    (booking) =>
      booking.machineType === draft.machineType &&
      indianDaysFrom(draft.scheduledFor ?? now, Date.parse(booking.scheduledFor)) === 0 &&
      isSameSpot(anchorOf(booking), whereIs(draft)) &&
      (!booking.drop || isSameSpot(booking.drop.coordinates, draft.drop)),
  );
}

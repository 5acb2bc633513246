import { anchorOf, metresBetween, MINUTE, type LngLat } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';

const EARLY = 30 * MINUTE;
const FAR_METRES = 500;

export interface ArrivalDoubts {
  isEarly: boolean;
  /** Null when the driver is near, or the phone does not know where it is. */
  kmAway: number | null;
}

/** Arrived ends the farmer's right to cancel. Null when there is no reason to ask first. */
export function doubtsAboutArrival(
  job: Booking,
  here: LngLat | null,
  now: number,
): ArrivalDoubts | null {
  const isEarly = now < Date.parse(job.scheduledFor) - EARLY;
  const anchor = anchorOf(job);
  if (!here || !anchor) return { isEarly, kmAway: null };
  const places = [anchor, ...(job.fieldPolygon?.coordinates[0] ?? [])];
  const metres = Math.min(...places.map((place) => metresBetween(here, place)));
  const kmAway = metres > FAR_METRES ? metres / 1000 : null;
  return isEarly || kmAway !== null ? { isEarly, kmAway } : null;
}

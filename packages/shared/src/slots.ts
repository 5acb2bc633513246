import { LIMITS } from './limits';
import { DAY, HOUR, MINUTE, startOfIndianDay } from './time';

export const SLOT_HOURS = [6, 9, 12, 15, 18] as const;
export const SLOT_LENGTH = 3 * HOUR;

const WORK_STARTS = 6 * HOUR;
const WORK_ENDS = 21 * HOUR;

export interface BookableDay {
  /** Midnight in India. */
  startsAt: number;
  /** When each slot that has not ended starts. Late in the evening, today has none. */
  slots: number[];
}

/** Today and the days ahead, by the server's clock. */
export function bookableDays(now: number): BookableDay[] {
  return Array.from({ length: LIMITS.daysAhead + 1 }, (_, ahead) => {
    const startsAt = startOfIndianDay(now) + ahead * DAY;
    const slots = SLOT_HOURS.map((hour) => startsAt + hour * HOUR);
    return { startsAt, slots: slots.filter((slot) => slot + SLOT_LENGTH > now) };
  });
}

export function isBookableSlot(scheduledFor: number, now: number): boolean {
  return bookableDays(now).some(({ slots }) => slots.includes(scheduledFor));
}

/** A booking made for now has no slot: it is scheduled for the instant that it was made. */
export function isForNow(booking: { scheduledFor: string; createdAt: string }): boolean {
  return Date.parse(booking.scheduledFor) === Date.parse(booking.createdAt);
}

export interface Span {
  startsAt: number;
  endsAt: number;
}

/**
 * The time that a job takes from a driver who accepts it at `now`. Work stops at 21:00 and goes on
 * at 06:00, though a job that starts late still gets one whole slot that night.
 */
export function workSpan(scheduledFor: number, minutes: number, now: number): Span {
  const startsAt = Math.max(scheduledFor, now);
  let day = startOfIndianDay(startsAt);
  let from = startsAt;
  let left = minutes * MINUTE;
  let room = Math.max(day + WORK_ENDS - from, SLOT_LENGTH);
  while (left > room) {
    left -= room;
    day += DAY;
    from = day + WORK_STARTS;
    room = WORK_ENDS - WORK_STARTS;
  }
  return { startsAt, endsAt: from + left };
}

export function spansOverlap(one: Span, other: Span): boolean {
  return one.startsAt < other.endsAt && other.startsAt < one.endsAt;
}

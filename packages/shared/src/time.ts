export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** India has one zone and no summer time. */
const IST_OFFSET = 5.5 * HOUR;

/** The instant at which the Indian day containing `instant` began. Instants are epoch milliseconds. */
export function startOfIndianDay(instant: number): number {
  return Math.floor((instant + IST_OFFSET) / DAY) * DAY - IST_OFFSET;
}

/** Whole Indian days from `now` to `instant`: 0 is today, 1 tomorrow, -1 yesterday. */
export function indianDaysFrom(now: number, instant: number): number {
  return (startOfIndianDay(instant) - startOfIndianDay(now)) / DAY;
}

export interface IndianTime {
  year: number;
  /** 0 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** What a calendar and a clock in India show, whatever zone this device is set to. */
export function indianTime(instant: number): IndianTime {
  const shifted = new Date(instant + IST_OFFSET);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth(),
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

import type { Unit } from './machines';
import { DAY, HOUR, MINUTE, SECOND } from './time';

export const QUANTITY_LIMITS: Record<Unit, { min: number; max: number }> = {
  acre: { min: 0.1, max: 50 },
  km: { min: 0.5, max: 100 },
  hour: { min: 1, max: 12 },
};

export const LIMITS = {
  minCorners: 3,
  maxCorners: 500,
  /** A note, reason or comment. */
  textCharacters: 300,
  /** A person's, village's or saved field's name. */
  nameCharacters: 80,
  /** A licence or vehicle number. */
  documentNumberCharacters: 40,
  jsonBytes: 64 * 1024,
  licenceBytes: 8 * 1024 * 1024,
  rateSheetBytes: 2 * 1024 * 1024,
  maxRupees: 100_000,
  codeDigits: 6,
  codeTries: 5,
  codesPerPhonePerHour: 5,
  codesPerAddressPerHour: 1000,
  requestsPerUserPerMinute: 600,
  searchingBookings: 3,
  daysAhead: 7,
  matchRadiusKm: 15,
  pageSize: 20,
  maxPageSize: 100,
} as const;

/** In milliseconds. */
export const DURATIONS = {
  call: 15 * SECOND,
  pingEvery: 10 * SECOND,
  pingFresh: 2 * MINUTE,
  search: 10 * MINUTE,
  code: 5 * MINUTE,
  session: 90 * DAY,
  liveBeforeSlot: 2 * HOUR,
  liveAfterEstimate: 6 * HOUR,
  phonesAfterCompletion: DAY,
  pingsKept: 7 * DAY,
  erasureSweep: 28 * DAY,
  erasureDue: 30 * DAY,
} as const;

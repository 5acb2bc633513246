import { z } from 'zod';
import { UNITS } from '../machines';
import { REPORT_KINDS } from '../reports';
import { BOOKING_STATUSES, CANCELLERS, PAYMENT_METHODS } from '../status';
import {
  freeText,
  id,
  instant,
  lineString,
  machineType,
  nameText,
  pageQuery,
  point,
  polygon,
  region,
  rupees,
  wholeNumber,
} from './common';

const price = z.object({
  quantity: z.number(),
  unit: z.enum(UNITS),
  rateSnapshot: rupees,
  minCharge: rupees,
  total: rupees,
});

/** The `params` of a `price_changed` refusal. */
export const freshQuote = price.extend({ region });
export type FreshQuote = z.infer<typeof freshQuote>;

export const newBooking = z.object({
  machineType,
  fieldPolygon: polygon.nullish(),
  pickup: point.nullish(),
  drop: point.nullish(),
  hours: z.number().nullish(),
  village: nameText,
  region: region.nullish(),
  note: freeText.nullish(),
  scheduledFor: instant.nullish().describe("A slot's start. Absent means now."),
  expectedTotal: rupees.describe('The total that the farmer saw. Any other total books nothing.'),
  replaces: id
    .nullish()
    .describe('The booking being retried. A driver who cancelled it is not asked.'),
});
export type NewBooking = z.infer<typeof newBooking>;

export const idempotencyKey = z
  .string()
  .min(1)
  .max(200)
  .optional()
  .describe('Sending the same key and body again gives the first booking.');

/** The socket's `join`. */
export const joinRequest = z.object({ bookingId: id });

const stars = wholeNumber(1, 5);

const person = z.object({ name: z.string().nullable(), phone: z.string().nullable() });

const driverLocation = z.object({
  lat: z.number(),
  lng: z.number(),
  at: instant,
  isLive: z.boolean().describe('False for a fixed marker, rounded to about 1 km.'),
});
export type DriverLocation = z.infer<typeof driverLocation>;

/** Erasure leaves only the amounts, so everything about a person or a place can be null. */
export const booking = price.extend({
  id,
  version: z.int().describe('Grows with every change.'),
  farmerId: id.nullable(),
  driverId: id.nullable(),
  machineType,
  fieldPolygon: polygon.nullable(),
  pickup: point.nullable(),
  drop: point.nullable(),
  areaAcres: z.number().nullable(),
  distanceKm: z.number().nullable(),
  hours: z.number().nullable(),
  village: z.string().nullable(),
  region: region.nullable(),
  note: z.string().nullable(),
  scheduledFor: instant.describe("The slot's start. It equals `createdAt` when booked for now."),
  estimatedMinutes: z.int(),
  searchEndsAt: instant,
  status: z.enum(BOOKING_STATUSES),
  progressPct: z.int(),
  routeLine: lineString.nullable(),
  routeKind: z.enum(['road', 'direct']).nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  farmerConfirmedPaid: z.boolean(),
  hasSetOff: z.boolean(),
  hasProblem: z.boolean(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
  cancelReason: z.string().nullable(),
  farmer: person.nullable(),
  driver: person
    .extend({
      vehicleReg: z.string(),
      isVerified: z.boolean(),
      ratingAvg: z.number(),
      ratingCount: z.int(),
    })
    .nullable(),
  driverLocation: driverLocation.nullable(),
  rating: z.object({ stars, comment: z.string().nullable() }).nullable(),
  myReports: z.array(z.enum(REPORT_KINDS)).describe("The caller's own reports, and nobody else's."),
  createdAt: instant,
  acceptedAt: instant.nullable(),
  arrivedAt: instant.nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  updatedAt: instant,
});
export type Booking = z.infer<typeof booking>;

export const bookingsQuery = pageQuery.extend({
  live: z.stringbool().optional().describe('True lists only bookings that have not ended.'),
});
export type BookingsQuery = z.infer<typeof bookingsQuery>;

/** What a driver sees before accepting: no coordinates, note, name or phone. `id` is the booking's. */
export const driverRequest = price.extend({
  id,
  machineType,
  village: z.string(),
  region,
  distanceKm: z.number().describe('From the driver to the work, in a straight line.'),
  scheduledFor: instant,
  estimatedMinutes: z.int(),
  searchEndsAt: instant,
  outline: z.array(z.tuple([z.int(), z.int()])).nullable(),
  createdAt: instant,
});
export type DriverRequest = z.infer<typeof driverRequest>;

export const progressBody = z.object({ progressPct: wholeNumber(0, 100) });
export type ProgressBody = z.infer<typeof progressBody>;

export const completionBody = z.object({ paymentMethod: z.enum(PAYMENT_METHODS) });
export type CompletionBody = z.infer<typeof completionBody>;

export const reasonBody = z.object({ reason: freeText.nullish() }).default({});
export type ReasonBody = z.infer<typeof reasonBody>;

/** `POST /bookings/:id/report`. Each side can make each kind once. */
export const newReport = z.object({ kind: z.enum(REPORT_KINDS), note: freeText.nullish() });
export type NewReport = z.infer<typeof newReport>;

export const newRating = z.object({ bookingId: id, stars, comment: freeText.nullish() });
export type NewRating = z.infer<typeof newRating>;

export const rating = z.object({
  bookingId: id,
  driverId: id.nullable(),
  farmerId: id,
  stars,
  comment: z.string().nullable(),
  at: instant,
});
export type Rating = z.infer<typeof rating>;

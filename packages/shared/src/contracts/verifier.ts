import { z } from 'zod';
import { VERIFY_STATUSES } from '../people';
import { REPORT_KINDS } from '../reports';
import { BOOKING_STATUSES } from '../status';
import { id, instant, machineType, pageQuery, region, rupees } from './common';
import { driverProfile } from './drivers';

export const driversQuery = pageQuery.extend({ status: z.enum(VERIFY_STATUSES).optional() });
export type DriversQuery = z.infer<typeof driversQuery>;

/** Hints for the verifier. None of them refuses an application. */
export const DOCUMENT_FLAGS = [
  'licence_odd',
  'licence_duplicate',
  'vehicle_odd',
  'vehicle_duplicate',
] as const;

/** `GET /verifier/drivers`. Pages go by `userId`. */
export const driverReview = driverProfile.extend({
  name: z.string().nullable(),
  phone: z.string(),
  licenceType: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  submittedAt: instant,
  flags: z.array(z.enum(DOCUMENT_FLAGS)),
});
export type DriverReview = z.infer<typeof driverReview>;

export const approvalBody = z
  .object({
    submittedAt: instant
      .optional()
      .describe('The application that was looked at. A newer one refuses the approval.'),
  })
  .default({});
export type ApprovalBody = z.infer<typeof approvalBody>;

/** `GET /verifier/deletions`, the soonest due first. */
export const deletionRequest = z.object({
  userId: id,
  name: z.string().nullable(),
  phone: z.string(),
  deletionRequestedAt: instant,
  dueAt: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

const contact = z.object({ userId: id, name: z.string().nullable(), phone: z.string() });

export const reportsQuery = pageQuery.extend({ kind: z.enum(REPORT_KINDS).optional() });
export type ReportsQuery = z.infer<typeof reportsQuery>;

/** `GET /verifier/reports`. A stuck job is closed with `POST /bookings/:id/close`. */
export const report = z.object({
  id,
  bookingId: id,
  kind: z.enum(REPORT_KINDS),
  by: z.enum(['farmer', 'driver']),
  note: z.string().nullable(),
  createdAt: instant,
  machineType,
  total: rupees,
  status: z.enum(BOOKING_STATUSES),
  farmer: contact.nullable(),
  driver: contact.nullable(),
});
export type Report = z.infer<typeof report>;

/** `GET /verifier/reported-drivers`, the most reported first. Rejecting one withdraws approval. */
export const reportedDriver = contact.extend({
  verifyStatus: z.enum(VERIFY_STATUSES),
  askedMoreCount: z.int(),
  jobCount: z.int(),
});
export type ReportedDriver = z.infer<typeof reportedDriver>;

export const priceSignalsQuery = z.object({ region });
export type PriceSignalsQuery = z.infer<typeof priceSignalsQuery>;

/** `GET /verifier/price-signals`: how one district's requests for a machine ended in the last 30 days. */
export const priceSignal = z.object({
  region,
  machineType,
  accepted: z.int(),
  declined: z.int().describe('Nobody accepted, and at least one driver said no.'),
  expired: z.int().describe('The time ran out with no answer from any driver.'),
});
export type PriceSignal = z.infer<typeof priceSignal>;

import {
  ASSIGNED_STATUSES,
  BOOKING_STATUSES,
  CANCELLERS,
  LIVE_STATUSES,
  MACHINE_TYPES,
  PAYMENT_METHODS,
  UNITS,
  type LineString,
  type Point,
  type Polygon,
} from '@farm/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/users.table';
import { instant } from '../db/columns';
import { isOneOf } from '../db/fragments';
import { FROM_LNG_LAT, geography } from '../db/geography';

/** `db/guards/fixed-price.sql` refuses any change to a booking's price or site. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    version: integer().notNull().default(1),
    farmerId: uuid().references(() => users.id),
    driverId: uuid().references(() => users.id),
    idempotencyKey: text(),
    requestDigest: text(),
    replacesId: uuid(),

    machineType: text({ enum: MACHINE_TYPES }).notNull(),
    fieldPolygon: jsonb().$type<Polygon>(),
    pickup: jsonb().$type<Point>(),
    drop: jsonb().$type<Point>(),
    /** Where the work starts. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    position: geography().generatedAlwaysAs(FROM_LNG_LAT),
    village: text(),
    region: text(),
    note: text(),

    /** In `unit`, before rounding. */
    measured: doublePrecision().notNull(),
    quantity: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    unit: text({ enum: UNITS }).notNull(),
    rateSnapshot: integer().notNull(),
    minCharge: integer().notNull(),
    total: integer().notNull(),

    scheduledFor: instant().notNull(),
    estimatedMinutes: integer().notNull(),
    searchEndsAt: instant().notNull(),
    wasDeclined: boolean().notNull().default(false),
    /** The time taken in the driver's calendar. */
    workStartsAt: instant(),
    workEndsAt: instant(),
    /** Roughly where the driver accepted, shown while they may not be followed. */
    roughMarker: jsonb().$type<Point>(),
    routeLine: jsonb().$type<LineString>(),
    routeKind: text({ enum: ['road', 'direct'] }),

    status: text({ enum: BOOKING_STATUSES }).notNull().default('searching'),
    progressPct: integer().notNull().default(0),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    farmerConfirmedPaid: boolean().notNull().default(false),
    hasSetOff: boolean().notNull().default(false),
    hasProblem: boolean().notNull().default(false),
    cancelledBy: text({ enum: CANCELLERS }),
    cancelReason: text(),

    createdAt: instant().notNull(),
    acceptedAt: instant(),
    arrivedAt: instant(),
    startedAt: instant(),
    endedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    check('bookings_total', sql`total = greatest(min_charge, round(quantity * rate_snapshot))`),
    check('bookings_amounts', sql`quantity > 0 and rate_snapshot > 0 and min_charge >= 0`),
    uniqueIndex('bookings_once').on(table.farmerId, table.idempotencyKey),
    index('bookings_by_time').on(table.createdAt, table.serial),
    index('bookings_by_farmer').on(table.farmerId, table.createdAt, table.serial),
    index('bookings_by_driver').on(table.driverId, table.createdAt, table.serial),
    index('bookings_by_region').on(table.region, table.createdAt),
    // Dispatch and tracking read only these, which do not grow with history.
    index('bookings_live').on(table.farmerId).where(isOneOf(table.status, LIVE_STATUSES)),
    index('bookings_assigned').on(table.driverId).where(isOneOf(table.status, ASSIGNED_STATUSES)),
    index('bookings_searching_at')
      .using('gist', table.position)
      .where(sql`status = 'searching'`),
    index('bookings_given_up')
      .on(table.farmerId, table.driverId)
      .where(sql`cancelled_by = 'driver'`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

export const IS_SEARCHING = isOneOf(bookings.status, ['searching']);
/** The same rows, for queries that have a key. Told the status, the planner may scan every search instead. */
export const IS_UNANSWERED = sql`(${bookings.acceptedAt} is null and ${bookings.endedAt} is null)`;
export const IS_ASSIGNED = isOneOf(bookings.status, ASSIGNED_STATUSES);
export const IS_LIVE = isOneOf(bookings.status, LIVE_STATUSES);

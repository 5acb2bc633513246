import { MACHINE_TYPES, VERIFY_STATUSES } from '@farm/shared';
import type { DriverReview } from '@farm/shared/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/users.table';
import { instant } from '../db/columns';
import { FROM_LNG_LAT, geography } from '../db/geography';

export const drivers = pgTable(
  'drivers',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    village: text().notNull(),
    machineTypes: text({ enum: MACHINE_TYPES }).array().notNull(),
    vehicleReg: text().notNull(),
    licenceNo: text().notNull(),
    /** The two numbers without separators, for finding duplicates. */
    vehicleKey: text().notNull(),
    licenceKey: text().notNull(),
    licenceType: text().$type<DriverReview['licenceType']>().notNull(),
    licenceDigest: text().notNull(),
    verifyStatus: text({ enum: VERIFY_STATUSES }).notNull(),
    rejectReason: text(),
    submittedAt: instant().notNull(),
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  (table) => [
    index('drivers_by_status').on(table.verifyStatus, table.submittedAt, table.userId),
    index('drivers_by_time').on(table.submittedAt, table.userId),
    index('drivers_by_vehicle').on(table.vehicleKey),
    index('drivers_by_licence').on(table.licenceKey),
  ],
);
export type DriverRow = typeof drivers.$inferSelect;

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

/** In the database, so that every node has them. */
export const licenceFiles = pgTable('licence_files', {
  userId: uuid()
    .primaryKey()
    .references(() => drivers.userId, { onDelete: 'cascade' }),
  content: bytes().notNull(),
});

/** Apart from `drivers`, so that pings rewrite a small row and never wait for an accept. */
export const presence = pgTable(
  'presence',
  {
    userId: uuid()
      .primaryKey()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    online: boolean().notNull().default(false),
    lat: doublePrecision(),
    lng: doublePrecision(),
    position: geography().generatedAlwaysAs(FROM_LNG_LAT),
    seenAt: instant(),
  },
  (table) => [
    index('presence_online')
      .using('gist', table.position)
      .where(sql`online`),
  ],
);
export type PresenceRow = typeof presence.$inferSelect;

import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** A job's trail. The writer checks the booking itself, since a foreign key would fail a whole batch. */
export const pings = pgTable(
  'pings',
  {
    bookingId: uuid().notNull(),
    driverId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('pings_by_booking').on(table.bookingId), index('pings_by_age').on(table.at)],
);

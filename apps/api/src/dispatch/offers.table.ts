import { boolean, doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.table';
import { instant } from '../db/columns';
import { drivers } from '../drivers/drivers.table';

/** Who was sent a booking, and so may accept it. */
export const offers = pgTable(
  'offers',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    /** Measured once: distances from several places would give away where the field is. */
    distanceKm: doublePrecision().notNull(),
    endsAt: instant().notNull(),
    isDeclined: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.driverId] }),
    index('offers_by_driver').on(table.driverId, table.endsAt),
    index('offers_by_age').on(table.endsAt),
  ],
);

import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.table';
import { instant } from '../db/columns';

/** The farmer and the driver are the booking's. */
export const ratings = pgTable(
  'ratings',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    stars: integer().notNull(),
    comment: text(),
    at: instant().notNull(),
  },
  () => [check('ratings_stars', sql`stars between 1 and 5`)],
);

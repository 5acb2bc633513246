import { REPORT_KINDS, type Side } from '@farm/shared';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.table';
import { instant } from '../db/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    side: text().$type<Side>().notNull(),
    kind: text({ enum: REPORT_KINDS }).notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('reports_once').on(table.bookingId, table.side, table.kind),
    index('reports_by_time').on(table.createdAt, table.id),
  ],
);

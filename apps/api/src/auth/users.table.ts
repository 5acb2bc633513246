import { LANGUAGES } from '@farm/shared';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().notNull().unique(),
    name: text(),
    /** Being a verifier is never stored: it comes from `VERIFIER_PHONES`. */
    role: text({ enum: ['farmer', 'driver'] }),
    language: text({ enum: LANGUAGES }).notNull(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
  },
  (table) => [
    index('users_to_erase')
      .on(table.deletionRequestedAt, table.id)
      .where(isNotNull(table.deletionRequestedAt)),
  ],
);

export type UserRow = typeof users.$inferSelect;

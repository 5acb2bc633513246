import { LANGUAGES } from '@farm/shared';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique(),
  name: text(),
  /** Being a verifier is never stored: it comes from `VERIFIER_PHONES`. */
  role: text({ enum: ['farmer', 'driver'] }),
  language: text({ enum: LANGUAGES }).notNull(),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

export type UserRow = typeof users.$inferSelect;

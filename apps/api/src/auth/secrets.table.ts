import { pgTable, text } from 'drizzle-orm/pg-core';

/** Kept in the database, so that every node has the same ones with nothing to set. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

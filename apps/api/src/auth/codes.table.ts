import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** One row for each code sent in the last hour. Phones, addresses and codes are keyed hashes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    phoneHash: text().notNull(),
    addressHash: text().notNull(),
    /** Null once it has been used. */
    codeHash: text(),
    tries: integer().notNull().default(0),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.phoneHash), index().on(table.addressHash)],
);

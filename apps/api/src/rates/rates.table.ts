import { LIMITS, MACHINE_TYPES } from '@farm/shared';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/users.table';
import { instant } from '../db/columns';

const maxRupees = sql.raw(String(LIMITS.maxRupees));

/** Append-only: a district's rate for a machine is its newest row. One with no amounts withdraws it. */
export const rates = pgTable(
  'rates',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Writers take turns, so this is also the order of their commits. */
    revision: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique('rates_revision'),
    region: text().notNull(),
    machineType: text({ enum: MACHINE_TYPES }).notNull(),
    pricePerUnit: integer(),
    minCharge: integer(),
    isSample: boolean().notNull().default(false),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('rates_newest').on(table.region, table.machineType, table.revision),
    check('rates_both_or_neither', sql`num_nulls(price_per_unit, min_charge) <> 1`),
    check('rates_price', sql`price_per_unit between 1 and ${maxRupees}`),
    check('rates_minimum', sql`min_charge between 0 and ${maxRupees}`),
  ],
);

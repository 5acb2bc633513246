import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A moment, to the millisecond. It has no default, because the time comes from the `Clock`. */
export function instant(name = ''): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3, mode: 'date' });
}

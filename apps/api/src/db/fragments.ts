import { id, type PageQuery } from '@farm/shared/contracts';
import { desc, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** For constants only: a partial index serves a prepared query only when the values are in its text. */
export function isOneOf(column: PgColumn, constants: readonly string[]): SQL {
  return sql`${inArray(column, [...constants])}`.inlineParams();
}

/** One parameter however many ids there are. */
export function isAmong(column: PgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

interface Ordering {
  id: PgColumn;
  time: PgColumn;
  /** Orders the rows of one instant. */
  tieBreak: PgColumn;
}

/** The filter and order of one page, newest first, found by index however deep it lies. */
export function newestFirst(
  { id: idColumn, time, tieBreak }: Ordering,
  before: PageQuery['before'],
): { isOlder: SQL | undefined; order: SQL[] } {
  const order = [desc(time), desc(tieBreak)];
  if (!before) return { isOlder: undefined, order };
  if (!id.safeParse(before).success) return { isOlder: lt(time, new Date(before)), order };
  const last = sql`select ${time}, ${tieBreak} from ${idColumn.table} where ${idColumn} = ${before}`;
  return { isOlder: sql`(${time}, ${tieBreak}) < (${last})`, order };
}

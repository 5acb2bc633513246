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

/** The rows on one side of the row that `before` names, or else those older than that time. */
function beyond(
  { id: idColumn, time, tieBreak }: Ordering,
  before: PageQuery['before'],
  side: '<' | '>',
): SQL | undefined {
  if (!before) return undefined;
  if (!id.safeParse(before).success) return lt(time, new Date(before));
  const last = sql`select ${time}, ${tieBreak} from ${idColumn.table} where ${idColumn} = ${before}`;
  return sql`(${time}, ${tieBreak}) ${sql.raw(side)} (${last})`;
}

/** The filter and order of one page, newest first, found by index however deep it lies. */
export function newestFirst(
  ordering: Ordering,
  before: PageQuery['before'],
): { isOlder: SQL | undefined; order: SQL[] } {
  const order = [desc(ordering.time), desc(ordering.tieBreak)];
  return { isOlder: beyond(ordering, before, '<'), order };
}

/** The same for a queue, where the oldest matters most. */
export function oldestFirst(
  ordering: Ordering,
  before: PageQuery['before'],
): { isNext: SQL | undefined; order: PgColumn[] } {
  return { isNext: beyond(ordering, before, '>'), order: [ordering.time, ordering.tieBreak] };
}

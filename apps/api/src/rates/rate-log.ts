import { MACHINE_TYPES, unitOf, type MachineType, type Tariff } from '@farm/shared';
import type { Rate, RateHistoryQuery, RateRecord } from '@farm/shared/contracts';
import { and, desc, eq, lt, max, sql, type SQL } from 'drizzle-orm';
import { users } from '../auth/users.table';
import { rowsOf, type Db } from '../db/database';
import type { Standing, Subject } from './plan';
import { rates } from './rates.table';

interface Amounts {
  pricePerUnit: number | null;
  minCharge: number | null;
}

export interface Entry extends Standing {
  createdAt: string;
}

export interface Signature {
  authorId: string;
  at: number;
  isSample: boolean;
}

function tariffOf({ pricePerUnit, minCharge }: Amounts): Tariff | null {
  return pricePerUnit === null || minCharge === null ? null : { pricePerUnit, minCharge };
}

/** The entries that are not withdrawals. */
export function ratesIn(entries: readonly Entry[]): Rate[] {
  return entries.flatMap(({ tariff, ...entry }) =>
    tariff ? { ...entry, unit: unitOf(entry.machineType), ...tariff } : [],
  );
}

/** One index probe for each district and machine, so a long history costs nothing. */
export async function newestEntries(
  db: Db,
  regions: readonly string[],
  machineTypes: readonly MachineType[] = MACHINE_TYPES,
): Promise<Entry[]> {
  const result = await db.execute(sql`
    select newest.*
    from unnest(${sql.param(regions)}::text[]) with ordinality as place(region, position)
    cross join unnest(${sql.param(machineTypes)}::text[]) with ordinality as machine(type, position)
    cross join lateral (
      select id, region, machine_type as "machineType", price_per_unit as "pricePerUnit",
        min_charge as "minCharge", is_sample as "isSample",
        to_char(created_at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
      from ${rates}
      where region = place.region and machine_type = machine.type
      order by revision desc limit 1
    ) as newest
    order by place.position, machine.position`);
  return rowsOf<Omit<Entry, 'tariff'> & Amounts>(result).map(
    ({ pricePerUnit, minCharge, ...row }) => ({
      ...row,
      tariff: tariffOf({ pricePerUnit, minCharge }),
    }),
  );
}

/** Runs `write` in a transaction that no other rate writer, on any node, overlaps. */
export function asOnlyWriter<T>(db: Db, write: (tx: Db) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('rates'))`);
    return write(tx);
  });
}

/** One statement with four arrays, however many rows there are. */
export async function append(
  tx: Db,
  changes: readonly (Subject & { after: Tariff | null })[],
  { authorId, at, isSample }: Signature,
): Promise<void> {
  const each = (read: (change: (typeof changes)[number]) => unknown): SQL =>
    sql`${sql.param(changes.map(read))}`;
  await tx.execute(sql`
    insert into ${rates}
      (region, machine_type, price_per_unit, min_charge, is_sample, author_id, created_at)
    select *, ${isSample}::boolean, ${authorId}::uuid, ${new Date(at).toISOString()}::timestamptz
    from unnest(
      ${each(({ region }) => region)}::text[],
      ${each(({ machineType }) => machineType)}::text[],
      ${each(({ after }) => after?.pricePerUnit ?? null)}::int[],
      ${each(({ after }) => after?.minCharge ?? null)}::int[]
    )`);
}

/** Prepares the read of a number that grows with every write. */
export function revisionReader(db: Db): () => Promise<number> {
  const query = db
    .select({ revision: max(rates.revision) })
    .from(rates)
    .prepare('rates_revision');
  return async () => (await query.execute())[0]?.revision ?? 0;
}

function olderThan(before: string): SQL {
  const time = Date.parse(before);
  return Number.isNaN(time)
    ? lt(rates.revision, sql`(select revision from ${rates} where id = ${before})`)
    : lt(rates.createdAt, new Date(time));
}

export async function historyOf(
  db: Db,
  { region, machineType, limit, before }: RateHistoryQuery,
): Promise<RateRecord[]> {
  const rows = await db
    .select({ rate: rates, author: { phone: users.phone, name: users.name } })
    .from(rates)
    .leftJoin(users, eq(users.id, rates.authorId))
    .where(
      and(
        eq(rates.region, region),
        eq(rates.machineType, machineType),
        before === undefined ? undefined : olderThan(before),
      ),
    )
    .orderBy(desc(rates.revision))
    .limit(limit);
  return rows.map(({ rate, author }) => ({
    id: rate.id,
    tariff: tariffOf(rate),
    isSample: rate.isSample,
    author,
    createdAt: rate.createdAt.toISOString(),
  }));
}

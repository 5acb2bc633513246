import { sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/database';

export interface Table {
  name: string;
  /** Without generated columns, which the database fills in again. */
  columns: SQL;
  holdsFiles: boolean;
}

/** The product's tables as the database has them, whichever release made it. */
export async function tablesOf(db: Db): Promise<Table[]> {
  const tables = rowsOf<{ name: string; columns: string; holdsFiles: boolean }>(
    await db.execute(sql`
      select c.relname::text as name,
        string_agg(quote_ident(a.attname), ', ' order by a.attnum) as columns,
        bool_or(a.atttypid = 'bytea'::regtype) as "holdsFiles"
      from pg_class c join pg_attribute a on a.attrelid = c.oid
      where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
        and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
        and not exists (select from pg_depend where objid = c.oid and deptype = 'e')
      group by c.relname order by c.relname`),
  );
  return tables.map((table) => ({ ...table, columns: sql.raw(table.columns) }));
}

/** Runs `work` with the foreign keys off, so that rows may come in any order, then checks them all. */
export async function withoutForeignKeys(tx: Db, work: () => Promise<void>): Promise<void> {
  const keys = rowsOf<{ drop: string; add: string }>(
    await tx.execute(sql`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s',
          conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`),
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

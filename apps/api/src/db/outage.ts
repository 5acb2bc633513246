/** Network faults, and PostgreSQL's classes for lost connections, no resources and shutdowns. */
const OUTAGE_CODE = /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)|08...|53...|57P..)$/;
/** The `pg` driver gives its own connection errors no code. */
const OUTAGE_MESSAGE = /^Connection terminated|timeout exceeded when trying|is not queryable/;

/** Whether the database is out of reach, as opposed to a query being wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    OUTAGE_CODE.test(String(Reflect.get(error, 'code'))) ||
    (error.cause ? isOutage(error.cause) : OUTAGE_MESSAGE.test(error.message))
  );
}

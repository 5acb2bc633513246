import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

type Fields = Record<string, unknown>;

/** Drizzle's and PostgreSQL's messages quote a query's values, so only their codes are kept. */
function describe(error: unknown): Fields {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '').split('\n').slice(1, 9).join('\n');
  if (error instanceof DrizzleQueryError) {
    return { ...describe(error.cause), query: error.query.slice(0, 500), stack };
  }
  const code: unknown = Reflect.get(error, 'code');
  return 'severity' in error
    ? { type: 'DatabaseError', code, constraint: Reflect.get(error, 'constraint'), stack }
    : { type: error.name, code, message: error.message, stack };
}

/** JSON lines. Never pass a phone, code, token, name or position. */
export class Log {
  private readonly logger: Logger;

  constructor(level: string, output?: DestinationStream) {
    this.logger = pino({ level, formatters: { level: (label) => ({ level: label }) } }, output);
  }

  get isVerbose(): boolean {
    return this.logger.isLevelEnabled('debug');
  }

  info(message: string, fields: Fields = {}): void {
    this.logger.info(fields, message);
  }

  warn(message: string, fields: Fields = {}): void {
    this.logger.warn(fields, message);
  }

  error(message: string, error: unknown, fields: Fields = {}): void {
    this.logger.error({ ...fields, error: describe(error) }, message);
  }
}

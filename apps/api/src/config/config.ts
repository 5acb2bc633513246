import { resolve } from 'node:path';
import { parsePhone } from '@farm/shared';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

export type Environment = Record<string, string | undefined>;

export const DEFAULT_DATA_DIR = envPaths('farm-machine-rental', { suffix: '' }).data;

export function isLoopback(host: string): boolean {
  return /^(localhost|::1|127(\.\d{1,3}){3})$/i.test(host);
}

function url(protocol: RegExp, example: string, needsHost = true): z.ZodOptional<z.ZodURL> {
  return z
    .url({ protocol, ...(needsHost && { hostname: /./ }), error: `must look like ${example}` })
    .optional();
}

const port = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be from 0 to 65535')
  .transform(Number);

const list = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const phone = z
  .string()
  .transform(parsePhone)
  .pipe(z.string('must be 10-digit Indian mobile numbers, separated by commas'));

const address = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be addresses or ranges such as 10.0.0.0/8, separated by commas',
);

const settings = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(8443),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database', false),
    REDIS_URL: url(/^rediss?$/, 'redis://host:6379'),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    SMS_URL: url(/^s?smpp$/, 'smpp://user:password@host:2775?sender=NAME'),
    VERIFIER_PHONES: list.pipe(z.array(phone)).default([]),
    MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…)').optional(),
    METRICS_PORT: port.optional(),
    TRUSTED_PROXIES: list.pipe(z.array(address)).default([]),
    WEB_ORIGINS: list.pipe(z.array(z.url('must look like https://host:port'))).default([]),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .refine((given) => given.SMS_URL !== undefined || isLoopback(given.HOST), {
    path: ['SMS_URL'],
    error: 'is needed unless HOST is loopback, because sign-in codes would only be printed',
  })
  .refine((given) => (given.TLS_CERT === undefined) === (given.TLS_KEY === undefined), {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine((given) => given.REDIS_URL === undefined || given.DATABASE_URL !== undefined, {
    path: ['REDIS_URL'],
    error: 'needs DATABASE_URL, because nodes cannot share the embedded database',
  });

/** The settings, checked. A blank value counts as not set. */
export class Config {
  readonly host: string;
  readonly port: number;
  readonly dataDir: string;
  readonly databaseUrl: string | undefined;
  readonly redisUrl: string | undefined;
  readonly tlsFiles: { cert: string; key: string } | undefined;
  readonly smsUrl: string | undefined;
  readonly verifierPhones: ReadonlySet<string>;
  readonly mapboxToken: string | undefined;
  readonly metricsPort: number | undefined;
  readonly trustedProxies: string[];
  readonly webOrigins: string[];
  readonly logLevel: string;

  constructor(environment: Environment) {
    const { data, error } = settings.safeParse(
      Object.fromEntries(
        Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
      ),
    );
    if (error) {
      const lines = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
      throw new OperatorError([...new Set(lines)].join('\n'));
    }
    this.host = data.HOST;
    this.port = data.PORT;
    this.dataDir = resolve(data.DATA_DIR);
    this.databaseUrl = data.DATABASE_URL;
    this.redisUrl = data.REDIS_URL;
    this.tlsFiles =
      data.TLS_CERT && data.TLS_KEY ? { cert: data.TLS_CERT, key: data.TLS_KEY } : undefined;
    this.smsUrl = data.SMS_URL;
    this.verifierPhones = new Set(data.VERIFIER_PHONES);
    this.mapboxToken = data.MAPBOX_TOKEN;
    this.metricsPort = data.METRICS_PORT;
    this.trustedProxies = data.TRUSTED_PROXIES;
    this.webOrigins = data.WEB_ORIGINS;
    this.logLevel = data.LOG_LEVEL;
  }
}

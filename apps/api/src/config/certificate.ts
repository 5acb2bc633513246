import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { DAY } from '@farm/shared';
import { OperatorError } from '../operator-error';
import type { Config } from './config';

export interface Certificate {
  cert: string;
  key: string;
}

const ALT_NAME = { dns: 2, ip: 7 } as const;

async function readGiven(files: { cert: string; key: string }): Promise<Certificate> {
  try {
    const pair = {
      cert: await readFile(files.cert, 'utf8'),
      key: await readFile(files.key, 'utf8'),
    };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY must be a matching pair of PEM files. ${error}`);
  }
}

function stillServes({ cert }: Certificate, host: string): boolean {
  const parsed = new X509Certificate(cert);
  const namesHost = isIP(host) ? parsed.checkIP(host) : parsed.checkHost(host);
  return namesHost !== undefined && Date.parse(parsed.validTo) > Date.now() + 30 * DAY;
}

async function selfSign(host: string): Promise<Certificate> {
  const { generate } = await import('selfsigned');
  const altNames = [...new Set(['localhost', '127.0.0.1', '::1', host])].map((name) =>
    isIP(name) ? { type: ALT_NAME.ip, ip: name } : { type: ALT_NAME.dns, value: name },
  );
  const pems = await generate([{ name: 'commonName', value: 'Farm Machine Rental' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + 365 * DAY),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  });
  return { cert: pems.cert, key: pems.private };
}

async function save(path: string, pem: string): Promise<void> {
  await writeFile(`${path}.new`, pem, { mode: 0o600, flush: true });
  await rename(`${path}.new`, path);
}

/** The operator's certificate, or a self-signed one that is kept so that browsers ask only once. */
export async function loadCertificate({ tlsFiles, dataDir, host }: Config): Promise<Certificate> {
  if (tlsFiles) return readGiven(tlsFiles);
  const files = { cert: join(dataDir, 'certificate.pem'), key: join(dataDir, 'key.pem') };
  const kept = existsSync(files.cert) ? await readGiven(files).catch(() => null) : null;
  if (kept && stillServes(kept, host)) return kept;
  const made = await selfSign(host);
  await save(files.key, made.key);
  await save(files.cert, made.cert);
  return made;
}

import { X509Certificate } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { temporaryFolder } from '../../test/services';
import { demoSettings } from '../demo/settings';
import { loadCertificate } from './certificate';
import { Config } from './config';
import { lockDataFolder } from './data-folder';

const folder = await temporaryFolder();
afterAll(() => rm(folder, { recursive: true }));

describe('settings', () => {
  it('listens on loopback by default, and takes a blank as unset', () => {
    expect(new Config({ PORT: '', SMS_URL: ' ' })).toMatchObject({ host: '127.0.0.1', port: 8443 });
  });

  it('reads verifier numbers as people type them', () => {
    const { verifierPhones } = new Config({ VERIFIER_PHONES: '+91 98765 43210, 09123456789,' });
    expect([...verifierPhones]).toEqual(['9876543210', '9123456789']);
  });

  it.each([
    [{ PORT: '70000' }, 'PORT'],
    [{ HOST: '192.0.2.1' }, 'SMS_URL'],
    [{ HOST: '127.0.0.1.example' }, 'SMS_URL'],
    [{ SMS_URL: 'https://gateway.example' }, 'SMS_URL'],
    [{ SMS_URL: 'smpp://' }, 'SMS_URL'],
    [{ DATABASE_URL: 'mysql://db.example/farm' }, 'DATABASE_URL'],
    [{ REDIS_URL: 'redis://cache.example' }, 'REDIS_URL'],
    [{ TLS_KEY: 'key.pem' }, 'TLS_CERT'],
    [{ VERIFIER_PHONES: '9876543210;9123456789' }, 'VERIFIER_PHONES'],
    [{ MAPBOX_TOKEN: 'sk.secret' }, 'MAPBOX_TOKEN'],
    [{ TRUSTED_PROXIES: 'yes' }, 'TRUSTED_PROXIES'],
  ])('refuses %j, naming %s', (env, name) => {
    expect(() => new Config(env)).toThrow(new RegExp(`^${name} `));
  });

  it("keeps the demo away from a real service's data", () => {
    const real = {
      DATA_DIR: folder,
      DATABASE_URL: 'postgres://db.example',
      SMS_URL: 'smpp://a.example',
    };
    expect(new Config(demoSettings(real))).toMatchObject({
      dataDir: join(folder, 'demo'),
      databaseUrl: undefined,
      smsUrl: undefined,
    });
    expect(() => demoSettings({ ...real, HOST: '192.0.2.1' })).toThrow('loopback');
  });
});

describe('the data folder', () => {
  it('has one holder at a time, however long its path', async () => {
    const deep = join(folder, 'x'.repeat(150));
    const first = await lockDataFolder(deep);
    await expect(lockDataFolder(deep)).rejects.toThrow('in use');
    await first.release();

    const race = await Promise.allSettled(Array.from({ length: 8 }, () => lockDataFolder(deep)));
    const winners = race.filter(({ status }) => status === 'fulfilled');
    expect(winners.length).toBeLessThanOrEqual(1);
    await winners[0]?.value.release();
    await (await lockDataFolder(deep)).release();
  });

  it('keeps its certificate until the host changes', async () => {
    const made = await loadCertificate(new Config({ DATA_DIR: folder }));
    expect(await loadCertificate(new Config({ DATA_DIR: folder }))).toEqual(made);
    const moved = await loadCertificate(new Config({ DATA_DIR: folder, HOST: '127.0.0.2' }));
    expect(new X509Certificate(moved.cert).checkIP('127.0.0.2')).toBe('127.0.0.2');
  });
});

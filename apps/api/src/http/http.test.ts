import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import { LIMITS } from '@farm/shared';
import { apiCompare } from 'api-smart-diff';
import { describe, expect, it, vi } from 'vitest';
import { applicationForm, openMarket, PDF, refused } from '../../test/market';
import { translate } from './translate';

const market = openMarket({ env: { MAPBOX_TOKEN: 'pk.test' } });
const JSON_TYPE = { 'content-type': 'application/json' };

describe('every reply', () => {
  it('gives plain HTTP nothing', async () => {
    const socket = connect(Number(new URL(market.server.url).port), '127.0.0.1');
    socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
    expect(String(await buffer(socket).catch(() => ''))).not.toContain('HTTP');
  });

  it("carries the server's time and a request id", async () => {
    const { anonymous, clock } = market.server;
    const { body, headers } = await anonymous.get('/config');
    expect(body).toEqual({ mapboxToken: 'pk.test' });
    expect(Date.parse(headers.date)).toBe(clock.now());
    expect((await anonymous.get('/health')).headers['x-request-id']).not.toBe(
      headers['x-request-id'],
    );
  });

  it("is refused in the asked language, else the user's", async () => {
    const farmer = await market.server.signIn('farmer', { language: 'ta' });
    const message = async (headers?) =>
      (await farmer.get('/verifier/drivers', headers)).body.message;
    expect(await message()).toBe(translate('ta', 'refusals.not_allowed'));
    expect(await message({ 'accept-language': 'fr, hi-IN;q=0.9' })).toBe(
      translate('hi', 'refusals.not_allowed'),
    );
    expect(await message()).not.toBe(translate('en', 'refusals.not_allowed'));
  });

  it('keeps the web app to its own folder and origin', async () => {
    const { anonymous } = market.server;
    expect(await anonymous.get('/')).toMatchObject({ status: 302, headers: { location: '/app' } });
    const { headers } = await anonymous.get('/app');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['x-content-type-options']).toBe('nosniff');
    for (const path of ['/app/..%2fpackage.json', '/app/%00.js', '/app/%ff', '/app/missing.js']) {
      expect([400, 404], path).toContain((await anonymous.get(path)).status);
    }
  });
});

describe('size limits', () => {
  const tooLarge = (limit) => ({ code: 'too_large', params: { limit } });

  /** Sends just over the limit, and never ends the body: the refusal must not wait for the rest. */
  async function overflow({ token }, path, type, start, bytes) {
    const call = request(market.server.url + path, {
      method: 'POST',
      ca: market.server.certificate,
      agent: false,
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
    }).on('error', () => {});
    call.write(start + 'a'.repeat(bytes + 1));
    const [reply] = await once(call, 'response');
    return json(reply).finally(() => call.destroy());
  }

  it('takes JSON up to 64 KB', async () => {
    const farmer = await market.farmer();
    expect((await farmer.patch('/me', '{}'.padEnd(LIMITS.jsonBytes), JSON_TYPE)).status).toBe(200);
    expect(
      await overflow(farmer, '/bookings', 'application/json', '', LIMITS.jsonBytes),
    ).toMatchObject(tooLarge('64 KB'));
  });

  it('takes a rate sheet up to 2 MB', async () => {
    expect(
      await overflow(market.verifier, '/rates/import', 'text/csv', '', LIMITS.rateSheetBytes),
    ).toMatchObject(tooLarge('2 MB'));
  });

  it('takes a licence up to 8 MB', async () => {
    const driver = await market.server.signIn('driver');
    const licence = Buffer.concat([PDF], LIMITS.licenceBytes);
    expect((await driver.post('/drivers/me', applicationForm({ licence }))).status).toBe(200);
    const start = '--x\r\nContent-Disposition: form-data; name="licence"; filename="a.pdf"\r\n\r\n';
    expect(
      await overflow(
        driver,
        '/drivers/me',
        'multipart/form-data; boundary=x',
        start,
        LIMITS.licenceBytes + 100,
      ),
    ).toMatchObject(tooLarge('8 MB'));
  });

  it("refuses a stranger's upload before reading it", async () => {
    expect(await overflow({ token: 'x' }, '/rates/import', 'text/csv', '', 10)).toMatchObject({
      code: 'signed_out',
    });
  });

  it('closes a socket that sends more than 64 KB at once', async () => {
    const socket = await (await market.farmer()).connect();
    socket.emit('join', 'a'.repeat(LIMITS.jsonBytes));
    await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
  });

  it('names a body that it cannot read', async () => {
    const farmer = await market.farmer();
    expect(await farmer.patch('/me', '{"name":', JSON_TYPE)).toMatchObject(
      refused(400, 'bad_input'),
    );
    const { body } = await farmer.patch('/me', 'name=x', { 'content-type': 'text/plain' });
    expect(body.params).toEqual({ field: 'Content-Type' });
  });
});

describe('the OpenAPI snapshot', () => {
  const SNAPSHOT = join(import.meta.dirname, '../../../../docs/openapi.json');
  const current = async () => (await market.server.anonymous.get('/openapi.json')).body;
  // The library lets a reply's field change its type or become null.
  const isBreak = ({ type, action, path }) =>
    type === 'breaking' ||
    (action === 'replace' && path.at(-1) === 'type') ||
    (action === 'add' && path.at(-1) === 'nullable' && path.includes('responses'));
  const breaks = (before, after) =>
    apiCompare(before, after)
      .diffs.filter((diff) => diff.path[0] === 'paths' && isBreak(diff))
      .map(({ action, path }) => `${action} ${path.join(' ')}`);

  it('is never broken, since old apps stay on phones', async () => {
    const api = await current();
    const promised = await readFile(SNAPSHOT, 'utf8').then(JSON.parse, () => api);
    expect(breaks(promised, api)).toEqual([]);
    // `pnpm openapi` records a compatible change.
    await expect(`${JSON.stringify(api, null, 2)}\n`).toMatchFileSnapshot(SNAPSHOT);
  });

  const replyOf = (api) => api.components.schemas.User;
  const bodyOf = (api) => api.components.schemas.NewBooking;

  it.each([
    ['a removed route', true, (api) => delete api.paths['/ratings']],
    [
      'a removed reply field',
      true,
      (api) => {
        delete replyOf(api).properties.phone;
        replyOf(api).required = replyOf(api).required.filter((name) => name !== 'phone');
      },
    ],
    ['a changed type', true, (api) => (replyOf(api).properties.phone.type = 'number')],
    ['a newly null reply field', true, (api) => (replyOf(api).properties.phone.nullable = true)],
    ['a newly required field', true, (api) => bodyOf(api).required.push('note')],
    ['a new optional field', false, (api) => (bodyOf(api).properties.crop = { type: 'string' })],
    [
      'a new reply field',
      false,
      (api) => {
        replyOf(api).properties.crop = { type: 'string' };
        replyOf(api).required.push('crop');
      },
    ],
  ])('counts %s as breaking: %s', async (_name, isBreaking, change) => {
    const { paths, ...rest } = await current();
    const few = ['/me', '/ratings', '/bookings'].map((path) => [path, paths[path]]);
    const before = { ...rest, paths: Object.fromEntries(few) };
    const after = structuredClone(before);
    change(after);
    expect(breaks(before, after).length > 0).toBe(isBreaking);
  });
});

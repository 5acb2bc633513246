import { DAY, HOUR, MINUTE } from '@farm/shared';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { newPhone, startTestServer, VERIFIER_PHONES, type TestServer } from '../../test/server';
import { signInCodes } from './codes.table';
import { sessions } from './sessions.table';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
});
afterAll(() => server.close());

const ask = (phone, headers?) => server.anonymous.post('/auth/otp/request', { phone }, headers);
const answer = (phone, code = server.codeFor(phone), headers?) =>
  server.anonymous.post('/auth/otp/verify', { phone, code }, headers);
const wrongCode = (phone) => (server.codeFor(phone) === '000000' ? '000001' : '000000');
const countOf = (replies, code) => replies.filter(({ body }) => body.code === code).length;

describe('sign-in codes', () => {
  it('signs a number in however it is typed, in the language it asked for', async () => {
    expect(await ask('+91 ९८७६५ 43210')).toMatchObject({ status: 204, body: '' });
    const { status, body } = await answer('098765-43210', server.codeFor('9876543210'), {
      'accept-language': 'ta-IN,en;q=0.8',
    });
    expect(status).toBe(200);
    expect(body.user).toMatchObject({ phone: '9876543210', role: null, language: 'ta' });
    expect((await server.withToken(body.token).get('/me')).body).toEqual(body.user);

    await ask('9876543210');
    expect((await answer('9876543210')).body.user).toEqual(body.user);
  });

  it('names a bad number as the cause', async () => {
    expect(await ask('12345')).toMatchObject({ status: 400, body: { code: 'bad_phone' } });
  });

  it('takes a code once, for five minutes, and only the newest', async () => {
    const phone = newPhone();
    await ask(phone);
    server.clock.advance(5 * MINUTE);
    expect((await answer(phone)).body.code).toBe('code_expired');

    await ask(phone);
    server.clock.advance(5 * MINUTE - 1);
    const replies = await Promise.all([answer(phone), answer(phone), answer(phone)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('allows five tries, even when they come at once', async () => {
    const phone = newPhone();
    await ask(phone);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => answer(phone, wrongCode(phone))),
    );
    expect([countOf(replies, 'wrong_code'), countOf(replies, 'too_many_tries')]).toEqual([5, 7]);
    expect((await answer(phone)).status).toBe(429);
  });

  it('sends a phone five codes an hour, even when asked at once', async () => {
    const phone = newPhone();
    const replies = await Promise.all(Array.from({ length: 9 }, () => ask(phone)));
    expect(countOf(replies, 'too_many_codes')).toBe(4);
    await server.advance(HOUR);
    expect((await ask(phone)).status).toBe(204);
  });

  it('sends one address 1,000 codes an hour', async () => {
    await server.advance(HOUR);
    const from = { 'x-forwarded-for': '192.0.2.7' };
    await ask(newPhone(), from);
    const [{ id: _id, ...sent }] = await server.db.select().from(signInCodes);
    await server.db.insert(signInCodes).values(Array.from({ length: 998 }, () => sent));

    expect((await ask(newPhone(), from)).status).toBe(204);
    expect((await ask(newPhone(), from)).body.params).toEqual({ max: 1000 });
    expect((await ask(newPhone())).status).toBe(204);
  });

  it('stores no phone, code or token', async () => {
    const phone = newPhone();
    await ask(phone);
    const codes = JSON.stringify(await server.db.select().from(signInCodes));
    expect(codes).not.toContain(phone);
    expect(codes).not.toContain(server.codeFor(phone));
    const { token } = (await answer(phone)).body;
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });
});

describe('sessions', () => {
  it('refuses a missing or altered token, over HTTP and on the socket', async () => {
    const { token } = await server.signIn('farmer');
    for (const client of [server.anonymous, server.withToken(`${token}x`)]) {
      expect(await client.get('/me')).toMatchObject({ status: 401, body: { code: 'signed_out' } });
      await expect(client.connect()).rejects.toThrow('signed_out');
    }
  });

  it('ends one session and its socket at sign-out, and leaves the other', async () => {
    const first = await server.signIn('farmer');
    const second = await server.signIn(null, { phone: first.user.phone });
    const [closed, open] = [await first.connect(), await second.connect()];

    expect((await first.post('/auth/sign-out')).status).toBe(204);
    expect((await first.get('/me')).status).toBe(401);
    await vi.waitFor(() => expect(closed.connected).toBe(false));
    expect((await second.get('/me')).status).toBe(200);
    expect(open.connected).toBe(true);
  });

  it('lasts 90 days from its last use', async () => {
    const [active, idle] = [await server.signIn('farmer'), await server.signIn('farmer')];
    await server.advance(89 * DAY);
    await active.get('/me');
    await server.advance(DAY);
    expect((await active.get('/me')).status).toBe(200);
    expect((await idle.get('/me')).status).toBe(401);
  });

  it('allows one user 600 requests a minute', async () => {
    const farmer = await server.signIn(null);
    for (let sent = 1; sent < 600; sent++) await farmer.patch('/me', { role: 'king' });
    expect((await farmer.get('/me')).status).toBe(200);
    expect(await farmer.get('/me')).toMatchObject({ status: 429, body: { params: { max: 600 } } });
    server.clock.advance(MINUTE);
    expect((await farmer.get('/me')).status).toBe(200);
  });
});

describe('roles', () => {
  it('makes a verifier only of a listed number, and only while it is listed', async () => {
    const farmer = await server.signIn('farmer');
    expect((await farmer.patch('/me', { role: 'verifier' })).status).toBe(400);

    const verifier = await server.signIn('verifier');
    expect(verifier.user.role).toBe('verifier');
    expect((await verifier.patch('/me', { role: 'driver' })).status).toBe(403);

    await server.restart({ VERIFIER_PHONES: VERIFIER_PHONES[1] });
    expect((await verifier.get('/me')).body.role).toBeNull();
  });
});

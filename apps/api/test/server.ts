import type { Role } from '@farm/shared';
import type { Type } from '@nestjs/common';
import { startServer } from '../src/server';
import { clientOf } from './client';
import { createStorage } from './storage';

export const VERIFIER_PHONES = ['9000000001', '9000000002', '9000000003'];

/** 10:00 in India. */
const START = Date.parse('2030-06-03T04:30:00Z');

/** It stands still until a test moves it. */
class TestClock {
  constructor(private time = START) {}
  now() {
    return this.time;
  }
  advance(ms: number) {
    this.time += ms;
  }
}

let lastPhone = 7_000_000_000;
export const newPhone = () => String(++lastPhone);

/** A real server on loopback with an empty database: TEST_DATABASE_URL's, or else the embedded one. */
export async function startTestServer({ env = {}, clock = new TestClock(), storage = null } = {}) {
  const store = storage ?? (await createStorage());
  const codes = new Map<string, string>();
  const clients: ReturnType<typeof clientOf>[] = [];
  const start = (changes = {}) =>
    startServer({
      env: {
        PORT: '0',
        LOG_LEVEL: 'error',
        VERIFIER_PHONES: VERIFIER_PHONES.join(),
        ...store.env,
        ...env,
        ...changes,
      },
      clock,
      onCode: 'SMS_URL' in env ? undefined : (phone, code) => codes.set(phone, code),
    });
  let running = await start();
  const address = { url: running.url, certificate: running.certificate };

  function withToken(token?: string) {
    const client = clientOf(address, token);
    clients.push(client);
    return client;
  }

  return Object.assign(address, {
    clock,
    storage: store,
    anonymous: withToken(),
    withToken,
    codeFor: (phone: string) => codes.get(phone),
    get: <Service>(service: Type<Service>) => running.app.get(service, { strict: false }),
    db: new Proxy(running.db, { get: (_first, key) => Reflect.get(running.db, key) }),

    /** Moves the clock, then runs every sweep. */
    async advance(ms: number) {
      clock.advance(ms);
      await running.sweep();
    },

    /** A new person, or for 'verifier' the first of VERIFIER_PHONES. */
    async signIn(role: Role | null, { phone = '', ...details } = {}) {
      const { token, user } = await running.signIn(
        phone || (role === 'verifier' ? VERIFIER_PHONES[0] : newPhone()),
      );
      const client = withToken(token);
      const changes = role === 'farmer' || role === 'driver' ? { role, ...details } : details;
      if (Object.keys(changes).length === 0) return { ...client, token, user };
      const changed = await client.patch('/me', changes);
      if (changed.status !== 200) throw new Error(JSON.stringify(changed.body));
      return { ...client, token, user: changed.body };
    },

    /** People keep their tokens, and their calls go to the new address. */
    async restart(changes = {}) {
      await running.close();
      running = await start(changes);
      address.url = running.url;
    },

    async close() {
      await Promise.all(clients.map((client) => client.close()));
      await running.close();
      if (!storage) await store.remove();
    },
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Person = Awaited<ReturnType<TestServer['signIn']>>;

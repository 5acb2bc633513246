import { randomUUID } from 'node:crypto';
import { startServer } from '@farm/api';
import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '@farm/fake-api';
import {
  MACHINE_TYPES,
  measureSite,
  placeAway,
  priceOf,
  toPoint,
  unitOf,
  type LngLat,
  type MachineType,
  type Role,
} from '@farm/shared';
import { clientOf } from '../../apps/api/test/client';
import { createStorage } from '../../apps/api/test/storage';

const VERIFIER_PHONE = '9000000001';

/** 10:00 in India. The browser keeps today's date, so every test also has a phone with a wrong clock. */
const START = Date.parse('2030-06-03T04:30:00Z');

/** A one-pixel PNG. */
export const LICENCE_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const TARIFFS = {
  tractor: [900, 500],
  rotavator: [1300, 700],
  cultivator: [800, 500],
  plough: [1800, 900],
  seeder: [1000, 500],
  sprayer: [400, 300],
  trolley: [60, 600],
  jcb: [1300, 2500],
  harvester: [2200, 1200],
} as const;

function sampleSite(machineType: MachineType) {
  const pickup = toPoint(SAMPLE_PLACE);
  return {
    acre: { fieldPolygon: squareField(2) },
    km: { pickup, drop: toPoint(placeAway(SAMPLE_PLACE, 90, 12_000)) },
    hour: { pickup, hours: 3 },
  }[unitOf(machineType)];
}

/** The built server, in this process, on an empty database, with ways to seed it through its API. */
export async function startSeedableServer(env = {}) {
  const storage = await createStorage();
  const codes = new Map<string, string>();
  const clients: ReturnType<typeof clientOf>[] = [];
  let offset = START - Date.now();
  let lastPhone = 9_822_012_340;
  const now = () => Date.now() + offset;
  const start = (PORT: string) =>
    startServer({
      env: { PORT, LOG_LEVEL: 'error', VERIFIER_PHONES: VERIFIER_PHONE, ...storage.env, ...env },
      clock: { now },
      onCode: (phone: string, code: string) => codes.set(phone, code),
    });
  let running = await start('0');
  const { url, certificate } = running;

  async function signIn(phone: string) {
    const { token, user } = await running.signIn(phone);
    const client = clientOf({ url, certificate }, token);
    clients.push(client);
    /** Calls a route such as `POST /ratings`, and gives the reply's body. A refusal throws. */
    const api = async (route: string, body?: unknown, headers?: Record<string, string>) => {
      const [method = '', path = ''] = route.split(' ');
      const reply = await client.call(method, path, body, headers);
      if (reply.status >= 400) throw new Error(`${route}: ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
    return { token, id: user.id as string, phone, client, api };
  }

  const verifier = await signIn(VERIFIER_PHONE);

  async function addUser(role: Exclude<Role, 'verifier'> | null, name?: string) {
    const person = await signIn(String(++lastPhone));
    if (role) await person.api('PATCH /me', { role, name });
    return person;
  }

  const setRate = (change: object) =>
    verifier.api('PUT /rates', { region: DEFAULT_REGION, ...change });

  return {
    url,
    verifier,
    now,
    addUser,
    setRate,
    codeFor: (phone: string) => codes.get(phone) ?? '',
    addFarmer: (name = 'Ramesh Patil') => addUser('farmer', name),

    /** Approved and with every machine unless said otherwise, and online when given a place. */
    async addDriver({
      name = 'Suresh Jadhav',
      machineTypes = MACHINE_TYPES as readonly MachineType[],
      approved = true,
      at = null as LngLat | null,
    } = {}) {
      const driver = await addUser('driver');
      const form = new FormData();
      form.set('name', name);
      form.set('village', 'Kedgaon');
      form.set('machineTypes', machineTypes.join());
      form.set('vehicleReg', `MH 12 AB ${driver.phone.slice(-4)}`);
      form.set('licenceNo', `MH12 201100${driver.phone.slice(-5)}`);
      form.set('licence', new Blob([LICENCE_PHOTO], { type: 'image/png' }), 'licence.png');
      await driver.api('POST /drivers/me', form);
      if (approved) await verifier.api(`POST /verifier/drivers/${driver.id}/approve`);
      if (at) await driver.api('POST /drivers/me/online', { online: true, lng: at[0], lat: at[1] });
      return driver;
    },

    /** A rate for each of the nine machines. */
    async addRates(region = DEFAULT_REGION) {
      for (const [machineType, [pricePerUnit, minCharge]] of Object.entries(TARIFFS)) {
        await setRate({ region, machineType, pricePerUnit, minCharge });
      }
    },

    /** Books 2 acres, 12 km or 3 hours at the sample place, at the present rate. */
    async book(farmer: typeof verifier, machineType: MachineType = 'rotavator', changes = {}) {
      const body = { machineType, village: 'Yavat', region: DEFAULT_REGION };
      const site = { ...sampleSite(machineType), ...changes };
      const rates = await farmer.api(`GET /rates?region=${{ ...body, ...site }.region}`);
      const rate = rates.find((one: typeof body) => one.machineType === machineType);
      const { total } = priceOf(measureSite(machineType, site).measure!, rate);
      const headers = { 'Idempotency-Key': randomUUID() };
      return farmer.api('POST /bookings', { ...body, ...site, expectedTotal: total }, headers);
    },

    /** Moves the server's clock and runs its sweeps. A page learns the time from its next reply. */
    async advance(milliseconds: number) {
      offset += milliseconds;
      await running.sweep();
    },

    /** Stops the server while `during` runs, then starts it at the same address. */
    async whileDown(during: () => Promise<unknown>) {
      await running.close();
      try {
        await during();
      } finally {
        running = await start(new URL(url).port);
      }
    },

    async close() {
      await Promise.all(clients.map((client) => client.close()));
      await running.close();
      await storage.remove();
    },
  };
}

export type Server = Awaited<ReturnType<typeof startSeedableServer>>;
export type Person = Server['verifier'];

import { randomUUID } from 'node:crypto';
import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { bookableDays, HOUR, MACHINE_TYPES, placeAway } from '@farm/shared';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { startTestServer, type Person, type TestServer } from './server';

export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

/** At the ₹1,000 that `openMarket` sets for every machine. */
export const TWO_ACRES = {
  machineType: 'rotavator',
  fieldPolygon: squareField(2),
  village: 'Test village',
  expectedTotal: 2000,
};

export const refused = (status, code) => ({ status, body: { code } });

/** A position this far east of the sample field. */
export function kmAway(km: number) {
  const [lng, lat] = placeAway(SAMPLE_PLACE, 90, km * 1000);
  return { lat, lng };
}

export function applicationForm({ licence = PDF, ...changes } = {}) {
  const form = new FormData();
  const fields = {
    name: 'Test driver',
    village: 'Test village',
    machineTypes: 'rotavator,trolley',
    vehicleReg: 'MH 12 AB 1234',
    licenceNo: 'MH12 20110012345',
    ...changes,
  };
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  if (licence) form.set('licence', new Blob([licence], { type: 'image/png' }), 'licence.png');
  return form;
}

/** The body of a reply that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export const step = (person: Person, job, action: string, body?) =>
  person.post(`/bookings/${job.id}/${action}`, body);

export const book = (farmer: Person, changes = {}, key = randomUUID()) =>
  farmer.post('/bookings', { ...TWO_ACRES, ...changes }, { 'idempotency-key': key });

export const read = (person: Person, job) => ok(person.get(`/bookings/${job.id}`));

export const requestIds = async (driver: Person) =>
  (await ok(driver.get('/drivers/me/requests'))).map(({ id }) => id);

export class Market {
  server: TestServer;
  verifier: Person;

  farmer = () => this.server.signIn('farmer');

  setRate = (machineType, pricePerUnit, minCharge = 0, region = DEFAULT_REGION) =>
    ok(this.verifier.put('/rates', { region, machineType, pricePerUnit, minCharge }));

  /** The start of a slot, `days` from today. */
  slot = (days: number, index = 0) =>
    new Date(bookableDays(this.server.clock.now())[days].slots[index]).toISOString();

  async applicant(details = {}) {
    const driver = await this.server.signIn('driver');
    await ok(driver.post('/drivers/me', applicationForm(details)));
    return driver;
  }

  approve = (driver: Person, body?) =>
    this.verifier.post(`/verifier/drivers/${driver.user.id}/approve`, body);

  /** Approved and online. */
  async driver(km = 5, details = {}) {
    const driver = await this.applicant(details);
    await ok(this.approve(driver));
    await ok(driver.post('/drivers/me/online', { online: true, ...kmAway(km) }));
    return driver;
  }

  /** A new farmer's booking, on which a new driver has taken these steps. */
  async jobAfter(actions: string[], changes = {}) {
    const [farmer, driver] = [await this.farmer(), await this.driver()];
    let job = await ok(book(farmer, changes));
    for (const action of actions) {
      job = await ok(step(driver, job, action, { paymentMethod: 'cash' }));
    }
    return { farmer, driver, job };
  }
}

/** One server for the file. Each test starts an hour on, when earlier drivers and searches have lapsed. */
export function openMarket(options = {}) {
  const market = new Market();
  beforeAll(async () => {
    market.server = await startTestServer(options);
    market.verifier = await market.server.signIn('verifier');
  });
  beforeEach(async () => {
    await market.server.advance(HOUR);
    for (const machineType of MACHINE_TYPES) await market.setRate(machineType, 1000);
  });
  afterAll(() => market.server.close());
  return market;
}

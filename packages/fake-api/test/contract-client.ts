import { randomUUID } from 'node:crypto';
import { placeAway } from '@farm/shared';
import { expect, onTestFinished } from 'vitest';
import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '../src';

export const TWO_ACRES = {
  machineType: 'rotavator',
  fieldPolygon: squareField(2),
  village: 'Test village',
  expectedTotal: 2600,
};

let phones = 0;

/** People who use only the public API, so that they work against the fake and the server alike. */
export function contractClient(target) {
  function caller(token?) {
    return async (method, path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const reply = await target.fetch(path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const text = await reply.text();
      return { status: reply.status, body: text ? JSON.parse(text) : undefined };
    };
  }

  function person(token, user) {
    const call = caller(token);
    return {
      user,
      call,
      read: async (path) => (await call('GET', path)).body,
      step: (job, action, body?) => call('POST', `/bookings/${job.id}/${action}`, body),
      book: (changes = {}, key = randomUUID()) =>
        call('POST', '/bookings', { ...TWO_ACRES, ...changes }, { 'idempotency-key': key }),
      async listen() {
        const socket = target.connect(token);
        onTestFinished(() => void socket.disconnect());
        const heard = [];
        for (const event of [
          'booking:status',
          'booking:progress',
          'driver:location',
          'request:new',
          'request:gone',
        ]) {
          socket.on(event, (payload) => heard.push({ event, ...payload }));
        }
        await new Promise((resolve) => socket.on('connect', resolve));
        return {
          send: (event, payload) => new Promise((resolve) => socket.emit(event, payload, resolve)),
          hears: (event) =>
            expect
              .poll(() => heard, { timeout: 5000 })
              .toContainEqual(expect.objectContaining(event)),
        };
      },
    };
  }

  async function signIn(role, phone = String(6_100_000_000 + (phones += 1))) {
    await caller()('POST', '/auth/otp/request', { phone });
    const { body } = await caller()('POST', '/auth/otp/verify', {
      phone,
      code: await target.codeFor(phone),
    });
    if (role) await caller(body.token)('PATCH', '/me', { role });
    return person(body.token, body.user);
  }

  async function verifier() {
    return person(await target.verifierToken(), null);
  }

  async function applicant(machineTypes = 'rotavator,trolley') {
    const driver = await signIn('driver');
    const form = new FormData();
    const details = {
      name: 'Test driver',
      village: 'Test village',
      vehicleReg: 'MH 12 AB 1234',
      licenceNo: 'MH12 20110012345',
    };
    for (const [name, value] of Object.entries({ ...details, machineTypes })) form.set(name, value);
    form.set(
      'licence',
      new Blob(['%PDF-1.4\n%%EOF\n'], { type: 'application/pdf' }),
      'licence.pdf',
    );
    expect((await driver.call('POST', '/drivers/me', form)).body).toMatchObject({
      verifyStatus: 'pending',
    });
    return driver;
  }

  async function onlineDriver(km = 5, machineTypes?) {
    const approved = await applicant(machineTypes);
    await (await verifier()).call('POST', `/verifier/drivers/${approved.user.id}/approve`);
    const [lng, lat] = placeAway(SAMPLE_PLACE, 90, km * 1000);
    await approved.call('POST', '/drivers/me/online', { online: true, lat, lng });
    return approved;
  }

  async function setRate(machineType, pricePerUnit, minCharge) {
    const change = { region: DEFAULT_REGION, machineType, pricePerUnit, minCharge };
    expect((await (await verifier()).call('PUT', '/rates', change)).body).toMatchObject(change);
  }

  /** A farmer's new booking, with a driver nearby who has taken these steps. */
  async function jobAfter(...actions) {
    const [farmer, hired] = [await signIn('farmer'), await onlineDriver()];
    const { body: job } = await farmer.book();
    for (const action of actions) {
      const body = action === 'complete' ? { paymentMethod: 'upi' } : undefined;
      expect((await hired.step(job, action, body)).status).toBe(200);
    }
    return { farmer, driver: hired, job };
  }

  return {
    anonymous: caller(),
    signIn,
    verifier,
    applicant,
    driver: onlineDriver,
    setRate,
    jobAfter,
  };
}

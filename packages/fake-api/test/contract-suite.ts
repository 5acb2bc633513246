import { randomUUID } from 'node:crypto';
import { bookableDays, DURATIONS, placeAway, toPoint, toPolygon } from '@farm/shared';
import { booking, driverRequest } from '@farm/shared/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_REGION, SAMPLE_PLACE, squareField } from '../src';
import { contractClient, TWO_ACRES } from './contract-client';

const refused = (status, code) => ({
  status,
  body: { code, message: expect.stringMatching(/\w \w/) },
});

/**
 * What the app relies on, run against both the fake and the server. The target has
 * `fetch(path, init)`, `connect(token)`, `codeFor(phone)`, `verifierToken()`, `now()` and
 * `advance(milliseconds)`, which also runs the sweeps.
 */
export function describeContract(name, getTarget) {
  describe(`${name} keeps the API contract`, () => {
    let target;
    let api;
    beforeEach(async () => {
      target = getTarget();
      api = contractClient(target);
      await api.setRate('rotavator', 1300, 700);
    });

    it('signs in with a pasted number and a code, and signs out', async () => {
      await api.anonymous('POST', '/auth/otp/request', { phone: '+91 61999 00001' });
      const code = await target.codeFor('6199900001');
      const verify = (typed) =>
        api.anonymous('POST', '/auth/otp/verify', { phone: '061999-00001', code: typed });
      expect(await verify(code === '000000' ? '111111' : '000000')).toMatchObject(
        refused(400, 'wrong_code'),
      );
      expect((await verify(code)).body.user).toMatchObject({ phone: '6199900001', role: null });
      expect((await verify(code)).status).toBe(400);

      const farmer = await api.signIn('farmer');
      await farmer.call('POST', '/auth/sign-out');
      expect(await farmer.call('GET', '/me')).toMatchObject(refused(401, 'signed_out'));
    });

    it('books at the rate, or at the minimum charge', async () => {
      const farmer = await api.signIn('farmer');
      const { status, body } = await farmer.book();
      expect(status).toBe(201);
      expect(booking.parse(body)).toMatchObject({
        status: 'searching',
        quantity: 2,
        rateSnapshot: 1300,
        total: 2600,
        region: DEFAULT_REGION,
      });
      expect(body.scheduledFor).toBe(body.createdAt);
      const small = await farmer.book({ fieldPolygon: squareField(0.25), expectedTotal: 700 });
      expect(small.body).toMatchObject({ quantity: 0.25, total: 700 });
      expect((await farmer.read('/bookings')).map(({ id }) => id)).toEqual([
        small.body.id,
        body.id,
      ]);
      expect(await farmer.read(`/bookings?limit=1&before=${small.body.id}`)).toMatchObject([
        { id: body.id },
      ]);
    });

    it('ignores the heights in a field from a GPS tool', async () => {
      const ring = TWO_ACRES.fieldPolygon.coordinates[0].map((corner) => [...corner, 560]);
      const farmer = await api.signIn('farmer');
      const { body } = await farmer.book({
        fieldPolygon: { type: 'Polygon', coordinates: [ring] },
      });
      expect(body).toMatchObject({ total: 2600, fieldPolygon: TWO_ACRES.fieldPolygon });
    });

    it('books nothing at a total that the farmer did not see', async () => {
      const farmer = await api.signIn('farmer');
      await api.setRate('rotavator', 1200, 700);
      const reply = await farmer.book();
      expect(reply).toMatchObject(refused(409, 'price_changed'));
      expect(reply.body.params).toEqual({
        region: DEFAULT_REGION,
        quantity: 2,
        unit: 'acre',
        rateSnapshot: 1200,
        minCharge: 700,
        total: 2400,
      });
      expect(await farmer.read('/bookings')).toEqual([]);
    });

    it('refuses a crossing field, a missing rate, an ended slot and a fourth search', async () => {
      const farmer = await api.signIn('farmer');
      const [a, b, c, d] = TWO_ACRES.fieldPolygon.coordinates[0];
      expect(await farmer.book({ fieldPolygon: toPolygon([a, c, b, d]) })).toMatchObject(
        refused(400, 'field_crosses_itself'),
      );
      expect(await farmer.book({ machineType: 'seeder' })).toMatchObject(refused(409, 'no_rate'));
      expect(await farmer.book({ scheduledFor: '2020-01-01T00:30:00Z' })).toMatchObject(
        refused(400, 'slot_unavailable'),
      );
      for (let count = 0; count < 3; count += 1) expect((await farmer.book()).status).toBe(201);
      expect(await farmer.book()).toMatchObject(refused(409, 'too_many_searching'));
    });

    it('gives the first booking for a repeated key, also after a rate change', async () => {
      const farmer = await api.signIn('farmer');
      const key = randomUUID();
      const first = await farmer.book({}, key);
      await api.setRate('rotavator', 1500, 700);
      expect((await farmer.book({}, key)).body).toMatchObject({ id: first.body.id, total: 2600 });
      expect(await farmer.book({ expectedTotal: 3000 }, key)).toMatchObject(
        refused(409, 'key_reused'),
      );
      expect(await farmer.read('/bookings')).toHaveLength(1);
    });

    it('offers a request to nearby drivers, with nothing that finds the farmer', async () => {
      const [near, far, farmer] = [
        await api.driver(5),
        await api.driver(16),
        await api.signIn('farmer'),
      ];
      const socket = await near.listen();
      const { body: job } = await farmer.book({ note: 'Behind the temple' });
      await socket.hears({ event: 'request:new', bookingId: job.id, total: 2600 });
      const request = (await near.read('/drivers/me/requests')).find(({ id }) => id === job.id);
      expect(driverRequest.strict().parse(request).distanceKm).toBeCloseTo(5, 0);
      expect((await near.call('GET', `/bookings/${job.id}`)).status).toBe(404);
      expect(await far.step(job, 'accept')).toMatchObject(refused(404, 'not_found'));

      await near.step(job, 'decline');
      expect(await near.read('/drivers/me/requests')).not.toContainEqual(
        expect.objectContaining({ id: job.id }),
      );
    });

    it('keeps a pending driver offline', async () => {
      const pending = await api.applicant();
      const reply = await pending.call('POST', '/drivers/me/online', {
        online: true,
        lat: 18.5,
        lng: 74.2,
      });
      expect(reply).toMatchObject(refused(403, 'verification_pending'));
    });

    it('lets the first accept win, and tells the others', async () => {
      const loser = await api.driver();
      const { farmer, driver, job } = await api.jobAfter();
      const [farmerSocket, loserSocket] = [await farmer.listen(), await loser.listen()];
      expect(await farmerSocket.send('join', { bookingId: job.id })).toEqual({ ok: true });
      const won = await driver.step(job, 'accept');
      expect(won.body).toMatchObject({
        status: 'accepted',
        driverId: driver.user.id,
        farmer: { phone: farmer.user.phone },
      });
      expect(await loser.step(job, 'accept')).toMatchObject(refused(409, 'already_taken'));
      expect((await driver.step(job, 'accept')).body.version).toBe(won.body.version);
      expect(await loserSocket.send('join', { bookingId: job.id })).toMatchObject({ ok: false });
      await farmerSocket.hears({ event: 'booking:status', bookingId: job.id, status: 'accepted' });
      await loserSocket.hears({ event: 'request:gone', bookingId: job.id });
    });

    it("refuses a job that overlaps the driver's calendar", async () => {
      const { farmer, driver } = await api.jobAfter('accept');
      expect(await driver.step((await farmer.book()).body, 'accept')).toMatchObject(
        refused(409, 'schedule_conflict'),
      );
      const scheduledFor = new Date(bookableDays(target.now())[2].slots[0]).toISOString();
      const later = await driver.step((await farmer.book({ scheduledFor })).body, 'accept');
      expect(later.body).toMatchObject({ scheduledFor, driverLocation: { isLive: false } });
    });

    it('relays position and progress, which only goes up', async () => {
      const { farmer, driver, job } = await api.jobAfter('accept', 'arrive', 'start');
      const [farmerSocket, driverSocket] = [await farmer.listen(), await driver.listen()];
      await farmerSocket.send('join', { bookingId: job.id });
      await driverSocket.send('ping', { bookingId: job.id, lat: 18.5501, lng: 74.2501 });
      await farmerSocket.hears({
        event: 'driver:location',
        bookingId: job.id,
        lat: 18.5501,
        lng: 74.2501,
      });
      await driver.step(job, 'progress', { progressPct: 40 });
      await farmerSocket.hears({ event: 'booking:progress', bookingId: job.id, progressPct: 40 });
      expect((await driver.step(job, 'progress', { progressPct: 40 })).status).toBe(200);
      expect(await driver.step(job, 'progress', { progressPct: 30 })).toMatchObject(
        refused(409, 'progress_cannot_decrease'),
      );
      expect(await farmer.step(job, 'cancel', { reason: 'weather' })).toMatchObject(
        refused(409, 'too_late_to_cancel'),
      );
    });

    it('records payment and one rating', async () => {
      const { farmer, driver, job } = await api.jobAfter('accept', 'arrive', 'start', 'complete');
      expect((await farmer.step(job, 'confirm-paid')).body).toMatchObject({
        status: 'completed',
        paymentMethod: 'upi',
        farmerConfirmedPaid: true,
        total: 2600,
      });
      const rate = (stars) => farmer.call('POST', '/ratings', { bookingId: job.id, stars });
      expect((await rate(4)).status).toBe(201);
      expect(await rate(5)).toMatchObject(refused(409, 'already_rated'));
      expect((await driver.read('/me')).driver).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
    });

    it("lists only the bookings of a person's present role", async () => {
      const { driver, job } = await api.jobAfter('accept', 'arrive', 'start', 'complete');
      expect(await driver.read('/bookings')).toMatchObject([{ id: job.id }]);
      await driver.call('PATCH', '/me', { role: 'farmer' });
      expect(await driver.read('/bookings')).toEqual([]);
    });

    it('hides a report from the driver it names, and the phones after a cancel', async () => {
      const { farmer, driver, job } = await api.jobAfter('accept');
      expect(await farmer.step(job, 'cancel', {})).toMatchObject(refused(400, 'reason_needed'));
      const { body } = await farmer.step(job, 'cancel', { reason: 'asked_more_money' });
      expect(body).toMatchObject({
        status: 'cancelled',
        myReports: ['asked_more_money'],
        driver: { phone: null },
      });
      expect(await driver.read(`/bookings/${job.id}`)).toMatchObject({
        cancelReason: null,
        myReports: [],
      });
    });

    it('does not offer a rebooking to the driver who cancelled', async () => {
      const { farmer, driver, job } = await api.jobAfter('accept');
      await driver.step(job, 'cancel', { reason: 'breakdown' });
      const { body: again } = await farmer.book({ replaces: job.id });
      expect((await driver.step(again, 'accept')).status).toBe(404);
    });

    it('lets only a verifier close a job, once a problem is reported', async () => {
      const { farmer, job } = await api.jobAfter('accept', 'arrive');
      const close = async (person) => person.step(job, 'close', { reason: 'Rain' });
      expect(await close(await api.verifier())).toMatchObject(refused(409, 'no_problem_reported'));
      expect((await farmer.step(job, 'report', { kind: 'problem' })).body.hasProblem).toBe(true);
      expect((await close(farmer)).status).toBe(403);
      expect((await close(await api.verifier())).body).toMatchObject({
        status: 'cancelled',
        cancelledBy: 'verifier',
      });
    });

    it("draws a trolley's route once it is accepted", async () => {
      await api.setRate('trolley', 60, 600);
      const [driver, farmer] = [await api.driver(), await api.signIn('farmer')];
      const pins = {
        pickup: toPoint(SAMPLE_PLACE),
        drop: toPoint(placeAway(SAMPLE_PLACE, 0, 12_500)),
      };
      const { body: job } = await farmer.book({
        machineType: 'trolley',
        fieldPolygon: undefined,
        ...pins,
        expectedTotal: 750,
      });
      expect(job).toMatchObject({ quantity: 12.5, routeLine: null });
      await driver.step(job, 'accept');
      await expect
        .poll(async () => (await farmer.read(`/bookings/${job.id}`)).routeLine?.coordinates)
        .toEqual([pins.pickup.coordinates, pins.drop.coordinates]);
    });

    it('expires a search after ten minutes', async () => {
      const { farmer, driver, job } = await api.jobAfter();
      await target.advance(DURATIONS.search);
      expect(await driver.step(job, 'accept')).toMatchObject(refused(409, 'booking_expired'));
      await expect
        .poll(async () => (await farmer.read(`/bookings/${job.id}`)).status, { timeout: 5000 })
        .toBe('expired');
    });
  });
}

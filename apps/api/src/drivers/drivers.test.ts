import { LIMITS } from '@farm/shared';
import { driverReview, report } from '@farm/shared/contracts';
import { describe, expect, test } from 'vitest';
import {
  applicationForm,
  book,
  kmAway,
  ok,
  openMarket,
  PDF,
  read,
  refused,
  requestIds,
  step,
} from '../../test/market';

const market = openMarket();

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const apply = (driver, details?) => driver.post('/drivers/me', applicationForm(details));
const goOnline = (driver) => driver.post('/drivers/me/online', { online: true, ...kmAway(1) });
const reject = (driver, reason?) =>
  market.verifier.post(`/verifier/drivers/${driver.user.id}/reject`, { reason });
const reviews = (query) => ok(market.verifier.get(`/verifier/drivers?${query}`));

describe('an application', () => {
  test('keeps the largest licence byte for byte, typed by its content', async () => {
    const licence = Buffer.concat([JPEG], LIMITS.licenceBytes);
    const driver = await market.applicant({ licence });
    const { licenceFileUrl } = (await ok(driver.get('/me'))).driver;
    const file = await market.verifier.get(licenceFileUrl);
    expect(file.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect(file.bytes.equals(licence)).toBe(true);
  });

  test.each([
    ['no licence', { licence: null }, refused(400, 'licence_needed')],
    [
      'a web page named as a picture',
      { licence: Buffer.from('<html>') },
      refused(400, 'licence_file_type'),
    ],
    ['an empty file', { licence: Buffer.alloc(0) }, refused(400, 'licence_file_type')],
    [
      'a file past the limit',
      { licence: Buffer.concat([PDF], LIMITS.licenceBytes + 1) },
      refused(413, 'too_large'),
    ],
    ['an unknown machine', { machineTypes: 'rotavator,drone' }, refused(400, 'bad_input')],
    ['a blank name', { name: ' ' }, refused(400, 'bad_input')],
  ])('with %s is refused, and saves nothing', async (_what, details, refusal) => {
    const driver = await market.server.signIn('driver');
    expect(await apply(driver, details)).toMatchObject(refusal);
    expect(await ok(driver.get('/me'))).toMatchObject({ name: null, driver: null });
  });

  test.each([
    ['JSON', { name: 'A' }, undefined],
    ['a form with no boundary', 'name=A', 'multipart/form-data'],
    [
      'a form cut short in a field',
      '--b\r\nContent-Disposition: form-data; name="name"\r\n\r\nA',
      'multipart/form-data; boundary=b',
    ],
    [
      'a form cut short in its file',
      '--b\r\nContent-Disposition: form-data; name="licence"; filename="a"\r\n\r\n%PDF-',
      'multipart/form-data; boundary=b',
    ],
  ])('sent as %s is bad input', async (_what, body, type) => {
    const driver = await market.server.signIn('driver');
    expect(await driver.post('/drivers/me', body, type && { 'content-type': type })).toMatchObject(
      refused(400, 'bad_input'),
    );
  });

  test('keeps numbers as typed, and flags odd or shared ones', async () => {
    await market.applicant({ licenceNo: 'DL-1420110012345', vehicleReg: '22 BH 1234 AB' });
    await market.applicant({ licenceNo: 'dl14 २०११ 0012345', vehicleReg: 'PUR 1234' });
    await market.applicant({ licenceNo: 'RJ-13/DLC/12/123456', vehicleReg: '22bh1234ab' });
    await market.applicant({ licenceNo: 'MH-12-2011-0099999', vehicleReg: 'DL 1C AA 1111' });
    const first = await reviews('status=pending&limit=2');
    const listed = [
      ...first,
      ...(await reviews(`status=pending&limit=2&before=${first[1].userId}`)),
    ];
    expect(
      Object.fromEntries(listed.map((row) => [driverReview.parse(row).licenceNo, row.flags])),
    ).toEqual({
      'DL-1420110012345': ['licence_duplicate', 'vehicle_duplicate'],
      'dl14 २०११ 0012345': ['licence_duplicate', 'vehicle_odd'],
      'RJ-13/DLC/12/123456': ['licence_odd', 'vehicle_duplicate'],
      'MH-12-2011-0099999': [],
    });
  });

  test('can be sent again after a rejection, without the file', async () => {
    const driver = await market.applicant();
    expect(await reject(driver, ' ')).toMatchObject(refused(400, 'reason_needed'));
    await ok(reject(driver, 'Blurred'));
    expect((await ok(driver.get('/me'))).driver.rejectReason).toBe('Blurred');
    expect(await goOnline(driver)).toMatchObject(refused(403, 'verification_rejected'));
    const profile = await ok(apply(driver, { licence: null }));
    expect(profile).toMatchObject({ verifyStatus: 'pending', rejectReason: null });
    expect((await driver.get(profile.licenceFileUrl)).bytes).toEqual(PDF);
  });

  test('cannot be approved once it has changed under the verifier', async () => {
    const driver = await market.applicant();
    const [{ submittedAt }] = await reviews('limit=1');
    await ok(apply(driver, { licence: JPEG }));
    expect(await market.approve(driver, { submittedAt })).toMatchObject(
      refused(409, 'application_changed'),
    );
    expect(await goOnline(driver)).toMatchObject(refused(403, 'verification_pending'));
    await ok(market.approve(driver, (await reviews('limit=1'))[0]));
  });

  test('cannot be approved by the applicant, though made a verifier', async () => {
    const driver = await market.applicant();
    await market.server.restart({ VERIFIER_PHONES: driver.user.phone });
    const reply = await driver.post(`/verifier/drivers/${driver.user.id}/approve`);
    await market.server.restart();
    expect((await ok(driver.get('/me'))).driver.verifyStatus).toBe('pending');
    expect(reply).toMatchObject(refused(403, 'not_allowed'));
  });
});

describe('approval', () => {
  test('outlasts a new name, village or way of writing the same details', async () => {
    const same = {
      name: 'New',
      village: 'New',
      machineTypes: 'trolley,rotavator',
      vehicleReg: 'mh12ab1234',
    };
    expect(await ok(apply(await market.driver(), same))).toMatchObject({
      verifyStatus: 'approved',
      online: true,
      village: 'New',
    });
  });

  test.each([
    ['a new licence file', (driver) => apply(driver, { licence: JPEG })],
    ['a new licence number', (driver) => apply(driver, { licenceNo: 'MH12 20200000001' })],
    ['a new vehicle', (driver) => apply(driver, { vehicleReg: 'MH 01 5678' })],
    ['a new machine', (driver) => apply(driver, { machineTypes: 'rotavator,trolley,jcb' })],
    ['a rejection', (driver) => reject(driver, 'Asks for more money')],
  ])('ends with %s: accepted jobs are cancelled, and the farmer is told', async (_what, end) => {
    const { farmer, driver, job } = await market.jobAfter(['accept']);
    const open = await ok(book(farmer, { scheduledFor: market.slot(2) }));
    const socket = await farmer.connect();
    expect(await ok(end(driver))).toMatchObject({ online: false });
    await expect
      .poll(() => socket.received('booking:status'))
      .toMatchObject([{ bookingId: job.id, status: 'cancelled' }]);
    expect(await read(farmer, job)).toMatchObject({
      cancelledBy: 'system',
      cancelReason: 'driver_unavailable',
      driver: { isVerified: false },
    });
    expect(await requestIds(driver)).toEqual([]);
    expect((await step(driver, open, 'accept')).body.code).toMatch(/^verification_/);
  });

  test('withdrawn at the field still lets the job be finished', async () => {
    const { driver, job } = await market.jobAfter(['accept', 'arrive', 'start']);
    await ok(reject(driver, 'Expired'));
    expect((await ok(step(driver, job, 'complete', { paymentMethod: 'cash' }))).status).toBe(
      'completed',
    );
  });
});

test('signing out or becoming a farmer takes a driver offline', async () => {
  const [leaver, switcher] = [await market.driver(), await market.driver()];
  await ok(leaver.post('/auth/sign-out'));
  await ok(switcher.patch('/me', { role: 'farmer' }));
  const { lat, lng } = kmAway(5);
  expect((await ok(switcher.get(`/drivers/nearby?lat=${lat}&lng=${lng}`))).rotavator).toBe(0);
});

test('ratings at once count once a job, and make the average', async () => {
  const driver = await market.driver();
  const rates = [];
  for (const stars of [5, 4, 3]) {
    const farmer = await market.farmer();
    const job = await ok(book(farmer));
    for (const action of ['accept', 'arrive', 'start', 'complete'])
      await ok(step(driver, job, action, { paymentMethod: 'upi' }));
    rates.push(() => farmer.post('/ratings', { bookingId: job.id, stars }));
  }
  const replies = await Promise.all([...rates, ...rates].map((rate) => rate()));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 409, 409, 409]);
  expect((await ok(driver.get('/me'))).driver).toMatchObject({ ratingAvg: 4, ratingCount: 3 });
});

test('"asked for more money" counts once a booking, and only verifiers see it', async () => {
  const { farmer, driver, job } = await market.jobAfter(['accept']);
  await ok(step(farmer, job, 'report', { kind: 'asked_more_money', note: 'Wants 300 more' }));
  expect(await read(driver, job)).toEqual(job);
  expect(await step(driver, job, 'report', { kind: 'asked_more_money' })).toMatchObject(
    refused(409, 'wrong_status'),
  );
  await ok(step(farmer, job, 'cancel', { reason: 'asked_more_money' }));
  await ok(step(driver, await ok(book(farmer)), 'accept'));

  const filed = await ok(market.verifier.get('/verifier/reports?kind=asked_more_money'));
  expect(report.array().parse(filed)).toMatchObject([
    {
      bookingId: job.id,
      by: 'farmer',
      note: 'Wants 300 more',
      total: 2000,
      driver: { userId: driver.user.id },
    },
  ]);
  expect(await ok(market.verifier.get('/verifier/reported-drivers'))).toMatchObject([
    { userId: driver.user.id, askedMoreCount: 1, jobCount: 2 },
  ]);
});

import { LIMITS } from '@farm/shared';
import * as contracts from '@farm/shared/contracts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { allIndiaRows, CSV, sheetOf } from '../../test/rate-sheets';
import { startTestServer } from '../../test/server';
import { rates } from './rates.table';

let server, verifier;

beforeAll(async () => {
  server = await startTestServer();
  verifier = await server.signIn('verifier');
});
afterAll(() => server.close());

const send = (sheet, query = '', headers = {}) =>
  verifier.post(`/rates/import${query}`, sheet, { ...CSV, ...headers });
const save = (region, pricePerUnit, machineType = 'tractor') =>
  verifier.put('/rates', { region, machineType, pricePerUnit, minCharge: 500 });
const ratesOf = async (region) => (await verifier.get(`/rates?region=${region}`)).body;
const prices = async (region) => (await ratesOf(region)).map((rate) => rate.pricePerUnit);

it('previews the differences, then saves them and leaves other rates alone', async () => {
  const region = 'maharashtra/pune';
  await Promise.all([
    save(region, 900),
    save(region, 1800, 'plough'),
    save(region, 400, 'sprayer'),
  ]);
  const sheet = `\uFEFF${sheetOf([
    'Maharashtra,Pune,tractor,950,500',
    'Maharashtra,Pune,plough,1800,500',
    'Maharashtra,Pune,jcb,1300,2500',
  ])}`;

  const preview = contracts.bulkOutcome.parse((await send(sheet, '?dryRun=true')).body);
  expect(preview).toMatchObject({ applied: false, added: 1, changed: 1, unchanged: 1 });
  expect(preview.differences).toMatchObject([
    { machineType: 'tractor', before: { pricePerUnit: 900 }, after: { pricePerUnit: 950 } },
    { machineType: 'jcb', before: null, after: { pricePerUnit: 1300, minCharge: 2500 } },
  ]);
  expect(await prices(region)).toEqual([900, 1800, 400]);

  const query = `?basedOn=${preview.fingerprint}`;
  expect((await send(sheet, query)).body).toEqual({ ...preview, applied: true });
  expect(await prices(region)).toEqual([950, 1800, 400, 1300]);
  expect(await send(sheet, query)).toMatchObject({ status: 200, body: { unchanged: 3 } });
});

it("refuses a preview only when one of the sheet's own rates was edited since", async () => {
  const sheet = sheetOf(['Bihar,Patna,tractor,900,500', 'Bihar,Gaya,tractor,900,500']);
  const preview = async () => `?basedOn=${(await send(sheet, '?dryRun=true')).body.fingerprint}`;

  const stale = await preview();
  await save('bihar/patna', 1000);
  expect(await send(sheet, stale)).toMatchObject({ status: 409, body: { code: 'rate_edited' } });
  expect(await prices('bihar/gaya')).toEqual([]);

  const fresh = await preview();
  await save('bihar/buxar', 1000);
  expect((await send(sheet, fresh)).status).toBe(200);
});

it("saves nothing of a sheet with a fault, and names it in the caller's language", async () => {
  const sheet = sheetOf(['Kerala,Kollam,tractor,900,500', 'Kerala,Kollam,jcb,1250.50,500']);
  const { status, body } = await send(sheet);
  expect([status, body.code]).toEqual([400, 'bad_sheet']);
  expect(body.message).toContain('Row 3, price per unit “1250.50”: Write whole rupees');
  expect(body.params.faults).toMatchObject([{ row: 3, column: 'price per unit', cause: 'paise' }]);
  expect((await send(sheet, '', { 'accept-language': 'hi' })).body.message).toContain('पंक्ति 3');
  expect(await prices('kerala/kollam')).toEqual([]);
});

it('refuses a sheet that is too big, a body that is no sheet, and an unclear dryRun', async () => {
  expect((await send('x'.repeat(LIMITS.rateSheetBytes + 1))).body.code).toBe('too_large');
  expect((await verifier.post('/rates/import', { rows: [] })).body.code).toBe('bad_input');
  expect((await send(sheetOf([]), '?dryRun=maybe')).body.code).toBe('bad_input');
});

it("labels samples, which never replace a verifier's rate or withdrawal", async () => {
  const region = 'punjab/moga';
  const sheet = sheetOf(['tractor', 'plough', 'jcb'].map((type) => `Punjab,Moga,${type},900,500`));
  await send(sheet, '?sample=true');
  await save(region, 900);
  await verifier.post('/rates/withdraw', { region, machineType: 'plough' });
  await send(sheet.replaceAll('900', '950'), '?sample=true');
  expect(await ratesOf(region)).toMatchObject([
    { machineType: 'tractor', pricePerUnit: 900, isSample: false },
    { machineType: 'jcb', pricePerUnit: 950, isSample: true },
  ]);
});

it('takes all of India, and importing its export changes nothing', async () => {
  const rows = allIndiaRows(777);
  const { body } = await send(sheetOf(rows));
  expect(body.added + body.changed).toBe(rows.length);

  const stored = await server.db.$count(rates);
  const exported = await verifier.get('/rates/export');
  expect(exported.headers['content-type']).toContain('text/csv');
  expect((await send(exported.bytes)).body).toMatchObject({ unchanged: rows.length });
  expect(await server.db.$count(rates)).toBe(stored);

  const goa = await verifier.get('/rates/export?state=goa');
  expect(goa.body.trim().split('\r\n').slice(1).sort()).toEqual(
    rows.flatMap((row) => (row.startsWith('"Goa"') ? row.replaceAll('"', '') : [])).sort(),
  );
});

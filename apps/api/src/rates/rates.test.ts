import { MACHINE_TYPES, MINUTE } from '@farm/shared';
import * as contracts from '@farm/shared/contracts';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, VERIFIER_PHONES } from '../../test/server';
import { users } from '../auth/users.table';
import { RatesService } from './rates.service';
import { rates } from './rates.table';

let server, first, second, farmer;

beforeAll(async () => {
  server = await startTestServer();
  first = await server.signIn('verifier', { name: 'First' });
  second = await server.signIn('verifier', { phone: VERIFIER_PHONES[1] });
  farmer = await server.signIn('farmer');
});
afterAll(() => server.close());

const tractor = { machineType: 'tractor', minCharge: 500 };
const save = (region, pricePerUnit, more = {}, person = first) =>
  person.put('/rates', { ...tractor, region, pricePerUnit, ...more });
const withdraw = (region, more = {}) =>
  first.post('/rates/withdraw', { region, machineType: 'tractor', ...more });
const prices = async (region, person = farmer) =>
  (await person.get(`/rates?region=${region}`)).body.map((rate) => rate.pricePerUnit);
const history = async (region, query = '') =>
  (await first.get(`/rates/history?region=${region}&machineType=tractor${query}`)).body;

describe('reading', () => {
  it('gives each saved rate at once, in its own district only', async () => {
    const region = 'bihar/aurangabad';
    expect(await prices(region)).toEqual([]);
    await save(region, 900);
    const { body } = await save(region, 60, { machineType: 'trolley' });
    expect(contracts.rate.strict().parse(body)).toMatchObject({
      unit: 'km',
      isSample: false,
      createdAt: new Date(server.clock.now()).toISOString(),
    });
    expect(await prices(region)).toEqual([900, 60]);
    await save(region, 90_000);
    expect(await prices(region)).toEqual([90_000, 60]);
    expect(await prices('bihar/patna')).toEqual([]);
  });

  it('answers 304 until the rates change', async () => {
    const path = '/rates?region=bihar/gaya';
    await save('bihar/gaya', 900);
    const known = { 'if-none-match': (await farmer.get(path)).headers.etag };
    expect((await farmer.get(path, known)).status).toBe(304);
    await save('bihar/gaya', 950);
    expect((await farmer.get(path, known)).status).toBe(200);
  });

  it('prices from the database, whatever was last sent', async () => {
    const region = 'bihar/nalanda';
    await save(region, 900);
    await prices(region);
    const createdAt = new Date();
    await server.db.insert(rates).values({ ...tractor, region, pricePerUnit: 1000, createdAt });
    expect((await server.get(RatesService).current(region, 'tractor')).pricePerUnit).toBe(1000);
  });

  it("shows a state's districts, and which rates are missing", async () => {
    await save('goa/north-goa', 900);
    const { body } = await first.get('/rates/table?state=goa');
    expect(body.slice(-2)).toMatchObject([
      { region: 'goa/north-goa', rates: [{ pricePerUnit: 900 }], missing: MACHINE_TYPES.slice(1) },
      { region: 'goa/south-goa', rates: [], missing: MACHINE_TYPES },
    ]);
    expect((await first.get('/rates/states')).body).toContainEqual({
      state: 'goa',
      rateCount: 1,
      missingCount: body.length * MACHINE_TYPES.length - 1,
    });
  });

  const needsPostgres = !process.env.TEST_DATABASE_URL;
  it.skipIf(needsPostgres)('is never behind another node (needs TEST_DATABASE_URL)', async () => {
    const other = await startTestServer({ env: { DATABASE_URL: server.storage.env.DATABASE_URL } });
    onTestFinished(() => other.close());
    const there = await other.signIn('farmer');
    for (let price = 900; price < 930; price++) {
      const reading = prices('bihar/buxar', there);
      await save('bihar/buxar', price);
      expect(await prices('bihar/buxar', there)).toEqual([price]);
      await reading;
    }
  });
});

describe('editing', () => {
  it.each([
    [{ pricePerUnit: 0 }, 'out_of_range', /^pricePerUnit.* 1 to 100000/],
    [{ pricePerUnit: 900.5 }, 'out_of_range', /whole number/],
    [{ pricePerUnit: 100_001 }, 'out_of_range', /^pricePerUnit.* 1 to 100000/],
    [{ minCharge: -1 }, 'out_of_range', /^minCharge.* 0 to 100000/],
    [{ minCharge: '500' }, 'bad_input', /minCharge/],
    [{ region: 'bihar/atlantis' }, 'unknown_region', /district/],
  ])('refuses %j', async (change, code, message) => {
    expect(await save('bihar/patna', 900, change)).toMatchObject({
      status: 400,
      body: { code, message: expect.stringMatching(message) },
    });
    expect(await history('bihar/patna')).toEqual([]);
  });

  it('lets one of several edits of the same rate win, and shows it to the others', async () => {
    const region = 'kerala/kollam';
    const basedOn = (await save(region, 900, { basedOn: null })).body.id;
    const replies = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((n) => save(region, 900 + n, { basedOn }, n % 2 ? first : second)),
    );
    const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);
    expect(winner.status).toBe(200);
    for (const { body } of losers) {
      expect(body).toMatchObject({ code: 'rate_edited', params: { current: winner.body } });
    }
    expect((await save(region, 800, { basedOn: null })).status).toBe(409);
    expect((await withdraw(region, { basedOn })).status).toBe(409);
    expect(await history(region)).toHaveLength(2);
  });

  it('takes a repeat after a lost reply as the same save', async () => {
    const region = 'kerala/idukki';
    const saved = await save(region, 900, { basedOn: null });
    expect((await save(region, 900, { basedOn: null })).body).toEqual(saved.body);
    expect(await history(region)).toHaveLength(1);
  });

  it('keeps who and when through a withdrawal and a revert', async () => {
    const region = 'kerala/wayanad';
    await save(region, 900);
    await server.advance(MINUTE);
    await save(region, 1200, {}, second);
    expect((await withdraw(region)).status).toBe(204);
    expect(await prices(region)).toEqual([]);
    expect(await server.get(RatesService).current(region, 'tractor')).toBeNull();
    await save(region, 900, { basedOn: null });

    const records = await history(region);
    expect(records.map(({ tariff, author }) => [tariff?.pricePerUnit, author.phone])).toEqual([
      [900, first.user.phone],
      [undefined, first.user.phone],
      [1200, second.user.phone],
      [900, first.user.phone],
    ]);
    expect(Date.parse(records[0].createdAt) - Date.parse(records[3].createdAt)).toBe(MINUTE);
    expect(await history(region, `&limit=2&before=${records[0].id}`)).toEqual(records.slice(1, 3));
    expect(await history(region, `&before=${records[0].createdAt}`)).toEqual(records.slice(3));
  });

  it('cannot rewrite history in SQL, but forgets an erased author', async () => {
    const region = 'kerala/kannur';
    const leaver = await server.signIn('verifier', { phone: VERIFIER_PHONES[2] });
    await save(region, 900, {}, leaver);
    const refused = { cause: { message: 'rates are append-only' } };
    await expect(server.db.update(rates).set({ pricePerUnit: 1 })).rejects.toMatchObject(refused);
    await expect(server.db.delete(rates)).rejects.toMatchObject(refused);
    await server.db.delete(users).where(eq(users.id, leaver.user.id));
    expect(await history(region)).toMatchObject([{ author: null, tariff: { pricePerUnit: 900 } }]);
  });
});

describe('copying', () => {
  const [from, priced, empty] = ['punjab/moga', 'punjab/mansa', 'punjab/patiala'];

  it('previews, fills gaps only when asked to, and otherwise replaces', async () => {
    await save(from, 900);
    await save(priced, 700);
    await save(priced, 1300, { machineType: 'jcb' });
    const to = [priced, empty, empty, from];

    const preview = await first.post('/rates/copy?dryRun=true', { from, to });
    expect(preview.body).toMatchObject({ applied: false, added: 1, changed: 1, unchanged: 0 });
    expect(await prices(empty)).toEqual([]);

    await first.post('/rates/copy', { from, to, onlyMissing: true });
    expect([await prices(priced), await prices(empty)]).toEqual([[700, 1300], [900]]);
    await first.post('/rates/copy', { from, to });
    expect(await prices(priced)).toEqual([900, 1300]);
  });

  it('refuses a source with no rates, and an unknown district', async () => {
    const copy = async (body) => (await first.post('/rates/copy', body)).body.code;
    expect(await copy({ from: 'punjab/sangrur', to: [empty] })).toBe('no_rate');
    expect(await copy({ from, to: [empty, 'punjab/atlantis'] })).toBe('unknown_region');
  });
});

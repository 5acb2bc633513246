import { readFile } from 'node:fs/promises';
import { DEFAULT_REGION, expect, test } from './support';

const HEADER = 'state,district,machine,price per unit,min charge';
const ROTAVATOR = { path: `/verifier/rate?region=${DEFAULT_REGION}&machineType=rotavator` };
const DESK = { width: 1280, height: 800 };

const button = (scope, name) => scope.getByRole('button', { name });

async function priceOf(server, machineType, region = DEFAULT_REGION) {
  const rates = await server.verifier.api(`GET /rates?region=${region}`);
  return rates.find((rate) => rate.machineType === machineType)?.pricePerUnit;
}

async function choose(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('a rate is edited with a sample quote, and a big change asks first', async ({
  server,
  open,
}) => {
  await server.addRates();
  const page = await open(server.verifier);
  await page.getByLabel('Find a district').fill('poona');
  await button(page, /^Pune/).click();
  await button(page, /^Rotavator/).click();

  const price = page.getByLabel('Price per acre');
  await price.fill('1400.50');
  await expect(page.getByText('Write whole rupees, with no paise.')).toBeVisible();
  await price.fill('14,000');
  await expect(page.getByRole('group', { name: 'A farmer would pay' })).toContainText('₹28,000');
  await button(page, 'Save ₹14,000 per acre').click();
  await expect(page.getByRole('dialog')).toContainText('A change of over 30%');
  await button(page, 'Not now').click();
  expect(await priceOf(server, 'rotavator')).toBe(1300);

  await price.fill('१४००');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await button(page, 'Not now').click();
  await button(page, 'Save ₹1,400 per acre').click();
  await expect(button(page, /^Rotavator/)).toContainText('₹1,400 per acre');
  expect(await priceOf(server, 'rotavator')).toBe(1400);
});

test("saving over someone else's newer edit is refused, and shows it", async ({ server, open }) => {
  await server.addRates();
  const page = await open(server.verifier, ROTAVATOR);
  await page.getByLabel('Price per acre').fill('1350');
  await server.setRate({ machineType: 'rotavator', pricePerUnit: 1500, minCharge: 700 });

  await button(page, /^Save/).click();
  await expect(page.getByText('It is now: ₹1,500 per acre')).toBeVisible();
  expect(await priceOf(server, 'rotavator')).toBe(1500);
  await button(page, 'Save ₹1,350 per acre').click();
  await expect.poll(() => priceOf(server, 'rotavator')).toBe(1350);
});

test('a rate is withdrawn from the desk grid, and reverted from its history', async ({
  server,
  open,
}) => {
  await server.addRates();
  const page = await open(server.verifier, { viewport: DESK });
  await button(page, /^Maharashtra/).click();
  await page.getByText('Ahilyanagar').hover();
  await page.mouse.wheel(0, 1200);
  await button(page, 'Pune, Trolley, ₹60 per km').click();
  await button(page, 'Withdraw rate').click();
  await button(page.getByRole('dialog'), 'Withdraw rate').click();

  await button(page, 'Pune, Trolley, No rate').click();
  expect(await priceOf(server, 'trolley')).toBeUndefined();
  await expect(page.getByRole('listitem').first()).toContainText('90000 00001');
  await button(page, 'Revert').click();
  await button(page, 'Yes, change it').click();
  await expect(button(page, 'Pune, Trolley, ₹60 per km')).toBeVisible();
});

test('a district shows how its requests ended, and is copied to others', async ({
  server,
  open,
}) => {
  await server.addRates();
  await server.book(await server.addFarmer());
  await server.advance(11 * 60_000);
  const page = await open(server.verifier, { path: `/verifier/district?region=${DEFAULT_REGION}` });
  await expect(button(page, /^Rotavator/)).toContainText('100% expired');

  await button(page, 'Copy to other districts').click();
  await page.getByRole('checkbox', { name: 'Satara' }).click();
  await page.getByRole('checkbox', { name: 'Solapur' }).click();
  await button(page, 'See the changes').click();
  await button(page, 'Save 18 rates').click();
  await expect.poll(() => priceOf(server, 'plough', 'maharashtra/solapur')).toBe(1800);
});

test('a sheet is refused by row, then previewed, applied and exported', async ({
  server,
  open,
}) => {
  await server.addRates();
  const page = await open(server.verifier);
  await button(page, 'Import').click();
  await choose(page, 'first.csv', `${HEADER}\nMaharashtra,Pune,tractor,950.50,500`);
  await expect(page.getByRole('alert')).toContainText('Row 2, price per unit “950.50”');

  const rows = ['Maharashtra,Pune,tractor,"₹9,500",500', 'Maharashtra,Ahmednagar,JCB,Rs. 1250/-,0'];
  await choose(page, 'second.csv', `\uFEFFKharif rates\r\n${[HEADER, ...rows].join('\r\n')}`);
  await expect(page.getByText('Was ₹900 per acre, minimum ₹500')).toBeVisible();
  await expect(page.getByText('Rates that change by over 30%: 1.')).toBeVisible();
  expect(await priceOf(server, 'tractor')).toBe(900);

  await server.setRate({ machineType: 'tractor', pricePerUnit: 1000, minCharge: 500 });
  await button(page, 'Save 2 rates').click();
  await expect(page.getByText('Was ₹1,000 per acre, minimum ₹500')).toBeVisible();
  expect(await priceOf(server, 'jcb', 'maharashtra/ahilyanagar')).toBeUndefined();
  await button(page, 'Save 2 rates').click();
  await expect(button(page, /^Maharashtra/)).toContainText('314 missing');

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('Maharashtra,Ahilyanagar,jcb,1250,0');
  await button(page, 'Import').click();
  await choose(page, 'export.csv', exported);
  await expect(page.getByText('Nothing would change')).toBeVisible();
});

test('a save that fails offline keeps the typed rate', async ({ server, open }) => {
  const page = await open(server.verifier, ROTAVATOR);
  await page.getByLabel('Price per acre').fill('1350');
  await button(page, 'Save').click();
  await expect(page.getByText('Write 0 for no minimum charge.')).toBeVisible();
  await page.getByLabel('Minimum charge').fill('0');

  await page.context().setOffline(true);
  await button(page, 'Save ₹1,350 per acre').click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await page.context().setOffline(false);
  await button(page, 'Save ₹1,350 per acre').click();
  await expect.poll(() => priceOf(server, 'rotavator')).toBe(1350);
});

test("none of the console's code runs when a farmer opens the app", async ({ server, open }) => {
  const ranFor = async (person) => {
    const page = await open(person);
    await page.coverage.startJSCoverage();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
    const ran = (await page.coverage.stopJSCoverage()).flatMap(({ source, functions }) =>
      functions
        .map(({ ranges: [whole] }) => whole)
        .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
        .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
    );
    return ran.some((code) => /\/rates\/states|verifier\.[a-z]/.test(code));
  };
  expect(await ranFor(await server.addFarmer())).toBe(false);
  expect(await ranFor(server.verifier)).toBe(true);
});

test('a farmer who follows a link to the console is sent home', async ({ server, open }) => {
  const page = await open(await server.addFarmer(), ROTAVATOR);
  await expect(page).toHaveURL(/\/app\/farmer/);
});

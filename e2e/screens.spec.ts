// Every screen and state, at 320 and 360 wide. TEST_LANGUAGES=all covers the eleven languages,
// and TEST_LANGUAGES=ml@2 Malayalam with text at 200%. Contact sheets go to output/sheets.
import { DURATIONS, placeAway } from '@farm/shared';
import { DEFAULT_REGION, SAMPLE_PLACE, expect, test } from './support';
import { layoutFaults } from './support/layout-faults';
import {
  clearing,
  drawField,
  mapReady,
  nextButton,
  placePins,
  rectangle,
  tapAll,
} from './support/marking';
import { READERS, tourOf } from './support/tour';

const NEARBY = placeAway(SAMPLE_PLACE, 90, 5000);
/** Between Pune and Ahilyanagar. */
const ON_THE_BORDER = [74.38, 18.87];
const SHEET = 'state,district,machine,price per unit,min charge\nMaharashtra,Pune,jcb,2600,0';
const LONG_NAME = 'Venkatanarasimha Raju Chintalapudi';

test.describe.configure({ timeout: 600_000 });

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px">Spilling</p>
    <p style="height: 4px; overflow: hidden">Cut</p>
    <p style="width: 30px; overflow-wrap: anywhere">Snapped</p>
    <p><span style="position: absolute">Over</span>Under</p>
    <button>Tiny</button>`);
  expect(await layoutFaults(page)).toEqual([
    'overflows: Spilling',
    'clipped: Cut',
    'broken word: Snapped',
    'overlap: Over | Under',
    'small target: Tiny',
  ]);
});

for (const reader of READERS) {
  const phone = { language: reader.language, textScale: reader.textScale };

  test(`account screens in ${reader.name}`, async ({ server, open }) => {
    const page = await open(null, phone);
    const { t, go, tap, tab, look, finish } = tourOf(page, reader);
    await look('language', 'account.chooseLanguage');
    await tap('common.continue');
    await tap('account.sendCode');
    await look('sign-in', 'refusals.bad_phone');
    await page.getByLabel(t('account.phone')).fill('9876543210');
    await tap('account.sendCode');
    await look('code', 'account.enterCode');
    await page.getByLabel(t('account.code', { digits: 6 })).fill(server.codeFor('9876543210'));
    await page.getByLabel(t('account.name')).fill(LONG_NAME);
    await look('role', 'account.whoAreYou');
    await tap('common.continue');
    await look('home-no-rates', 'home.noRate');
    await tab('common.history');
    await look('history-empty', 'booking.history.emptyTitle');
    await tab('common.settings');
    await look('settings', 'account.signOut');
    for (const key of ['changeName', 'switchTo.driver', 'credits', 'signOut', 'deleteData']) {
      await tap(`account.${key}`);
      await look(`settings-${key}`, page.getByRole('dialog'));
      await tap('common.close');
    }
    await go('/nowhere');
    await look('not-found', 'common.notFound.title');
    await finish('account');
  });

  test(`booking screens in ${reader.name}`, async ({ server, open }) => {
    await server.addRates();
    const page = await open(await server.addFarmer(LONG_NAME), phone);
    const { t, go, tap, look, whileOffline, finish } = tourOf(page, reader);
    await look('home', 'home.per.acre');
    await go('/quote');
    await look('quote-unmarked', 'quote.unmarked');
    await go('/machine/harvester');
    await look('machine', 'home.whatItDoes');
    for (const [machine, mark] of [
      ['trolley', placePins],
      // The JCB takes the trolley's pickup as its pin.
      ['jcb', mapReady],
      ['rotavator', drawField],
    ] as const) {
      await go('/farmer');
      await page.getByTestId(`machine-${machine}`).click();
      await mapReady(page);
      await look(`mark-${machine}-start`, nextButton(page));
      await mark(page);
      await look(`mark-${machine}`, 'marker.nextWithTotal');
      await nextButton(page).click();
      await look(`quote-${machine}`, 'quote.book');
    }
    await server.setRate({ machineType: 'rotavator', pricePerUnit: 61_500, minCharge: 700 });
    await tap('quote.book');
    await look('quote-changed', 'quote.changed.title');
    await whileOffline(() => look('quote-offline', 'quote.blocked.offline'));
    await go('/mark');
    await page.getByRole('button', { name: t('quote.editPlace') }).click();
    await look('place', 'quote.note');
    await tap('common.close');
    await tap('marker.search');
    await page.getByRole('textbox', { name: t('villages.name') }).fill('Kedgaon');
    await look('village-search', 'villages.km');
    await page.getByRole('textbox', { name: t('villages.name') }).fill('Ralegan Siddhi');
    await page.getByRole('button', { name: /^Ralegan Siddhi/ }).click();
    await tap('marker.clear');
    await look('mark-rough-village', 'marker.roughly');
    await finish('booking');
  });

  test(`a crossing and a border in ${reader.name}`, async ({ server, open }) => {
    await server.addRates();
    const page = await open(await server.addFarmer(), { ...phone, at: ON_THE_BORDER });
    const { t, tap, look, finish } = tourOf(page, reader);
    await page.getByTestId('machine-plough').click();
    const [a, b, c, d] = rectangle(await clearing(page), 100);
    await tapAll(page, [a, b, d, c]);
    await look('mark-crossing', 'marker.fixOrder');
    await tap('marker.fixOrder');
    await expect(nextButton(page)).toHaveText(t('common.next'));
    await nextButton(page).click();
    await look('quote-district', 'quote.whichDistrict');
    await finish('border');
  });

  test(`tracking screens in ${reader.name}`, async ({ server, open }) => {
    await server.addRates();
    const farmer = await server.addFarmer();
    const driver = await server.addDriver({ name: LONG_NAME, at: NEARBY });
    const { id } = await server.book(farmer, 'sprayer');
    const step = (action, body?) => driver.api(`POST /bookings/${id}/${action}`, body);
    const page = await open(farmer, { ...phone, path: `/booking/${id}` });
    const { t, go, tap, tab, look, whileOffline, finish } = tourOf(page, reader);
    await look('searching', 'booking.searching.message');
    await step('accept');
    await look('tracking', 'tracking.verified');
    await whileOffline(() => look('tracking-offline', 'tracking.verified'));
    await tap('booking.cancel.open');
    await look('cancel', 'booking.cancel.question');
    await page.getByRole('radio', { name: t('booking.reason.other') }).click();
    await look('cancel-other', page.getByRole('textbox'));
    await tap('common.close');
    for (const action of ['arrive', 'start', 'progress']) await step(action, { progressPct: 40 });
    await page.reload();
    await look('tracking-working', 'tracking.sprayed');
    await step('complete', { paymentMethod: 'upi' });
    await look('completion', 'tracking.completion.recorded.upi');
    await tap('tracking.completion.paid');
    await look('rating', page.getByRole('radio'));
    await go(`/slip/${id}`);
    await look('slip', 'price.slip.share');
    const unanswered = await server.book(farmer, 'trolley');
    await server.advance(DURATIONS.search);
    await go(`/booking/${unanswered.id}`);
    await look('expired', 'booking.ended.retry');
    await driver.api('POST /drivers/me/ping', { lng: NEARBY[0], lat: NEARBY[1] });
    const dropped = await server.book(farmer, 'plough');
    await driver.api(`POST /bookings/${dropped.id}/accept`);
    await driver.api(`POST /bookings/${dropped.id}/cancel`, { reason: 'breakdown' });
    await go(`/booking/${dropped.id}`);
    await look('cancelled', 'booking.ended.findAnother');
    await page.getByRole('button', { name: t('booking.reason.asked_more_money') }).click();
    await look('report', 'booking.report.send');
    await server.book(farmer, 'harvester');
    await go('/farmer');
    await look('home-live', page.getByText(t('common.status.searching')));
    await tab('common.history');
    await look('history', 'common.status.expired');
    await finish('tracking');
  });

  test(`onboarding screens in ${reader.name}`, async ({ server, open }) => {
    const driver = await server.addDriver({ approved: false });
    const page = await open(driver, { ...phone, at: null });
    const { go, tap, look, finish } = tourOf(page, reader);
    await look('pending', 'driver.pending.message');
    await server.verifier.api(`POST /verifier/drivers/${driver.id}/reject`, { reason: 'Blurred' });
    await go('/driver');
    await look('rejected', 'driver.rejected.fix');
    await tap('driver.rejected.fix');
    await look('onboarding', 'driver.details.send');
    await page.context().grantPermissions(['camera']);
    await tap('driver.licence.takePhoto');
    await look('camera', page.getByRole('dialog'));
    await server.verifier.api(`POST /verifier/drivers/${driver.id}/approve`);
    await go('/driver');
    await tap('driver.home.goOnline');
    await look('location-denied', 'driver.location.denied.title');
    await finish('onboarding');
  });

  test(`driver screens in ${reader.name}`, async ({ server, open }) => {
    await server.addRates();
    const page = await open(await server.addDriver({ name: LONG_NAME }), { ...phone, at: NEARBY });
    const { go, tap, tab, look, finish } = tourOf(page, reader);
    await look('driver-resting', 'driver.home.restingTitle');
    await tab('common.tabs.jobs');
    await look('jobs-empty', 'driver.jobs.noneTitle');
    await tab('common.home');
    await tap('driver.home.goOnline');
    await look('driver-waiting', 'driver.requests.noneTitle');
    await server.book(await server.addFarmer(), 'harvester', { note: 'Gate by the well' });
    await look('driver-request', 'driver.requests.accept');
    await tap('driver.requests.accept');
    await look('job', 'driver.job.arrive');
    const job = new URL(page.url()).pathname.replace('/app', '');
    await go('/driver/jobs');
    await look('jobs', 'machines.harvester');
    await go(job);
    await tap('driver.job.arrive');
    await look('job-far', 'driver.job.askArrived');
    await tap('driver.job.yesArrived');
    await page.context().setOffline(true);
    await tap('driver.job.start');
    await look('job-offline', 'driver.queue.willSend');
    await tap('driver.job.complete');
    await look('job-complete', 'driver.job.howPaid');
    await finish('driver');
  });

  test(`verifier screens in ${reader.name}`, async ({ server, open }) => {
    await server.addRates();
    const page = await open(server.verifier, phone);
    const { go, tap, tab, look, finish } = tourOf(page, reader);
    await look('rates', 'verifier.import');
    await tab('common.tabs.reports');
    await look('reports-empty', 'verifier.noReports');
    await tab('common.tabs.drivers');
    await look('drivers-empty', 'verifier.noDrivers');
    await tab('common.tabs.deletions');
    await look('deletions-empty', 'verifier.noDeletions');

    const farmer = await server.addFarmer(LONG_NAME);
    const driver = await server.addDriver({ at: NEARBY });
    const { id } = await server.book(farmer);
    for (const action of ['accept', 'arrive']) await driver.api(`POST /bookings/${id}/${action}`);
    await driver.api(`POST /bookings/${id}/report`, { kind: 'problem', note: 'The axle broke' });
    await farmer.api('POST /me/deletion');
    await server.addDriver({ name: LONG_NAME, approved: false });

    const district = `region=${DEFAULT_REGION}`;
    for (const [name, query, ready] of [
      ['state', 'state=maharashtra', page.getByText('Pune')],
      ['district', district, 'machines.rotavator'],
      ['rate', `${district}&machineType=rotavator`, 'verifier.sampleQuote'],
      ['copy', district, 'verifier.keepExisting'],
      ['import', '', 'verifier.sheetHelp'],
      ['reports', '', 'verifier.closeJob'],
      ['deletions', '', 'verifier.erase'],
      ['drivers', '', page.getByText(LONG_NAME)],
    ] as const) {
      await go(`/verifier/${name}?${query}`);
      await look(`verifier-${name}`, ready);
    }
    await page.getByText(LONG_NAME).click();
    await look('verifier-driver', 'verifier.approve');
    await tap('verifier.reject');
    await look('verifier-reject', page.getByRole('textbox'));
    await go('/verifier/import');
    const chooser = page.waitForEvent('filechooser');
    await tap('verifier.chooseFile');
    await (
      await chooser
    ).setFiles({ name: 'rates.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
    await look('verifier-preview', 'verifier.apply_one');
    await finish('verifier');
  });
}

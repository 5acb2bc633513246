// Every route on a phone that has saved nothing yet: with the server failing, and then with no signal.
import { readdirSync } from 'node:fs';
import { squareField } from '@farm/fake-api';
import { DEFAULT_REGION, SAMPLE_PLACE, expect, test } from './support';
import { savedSlice } from './support/browser';
import { READERS, tourOf } from './support/tour';

const ID = '00000000-0000-4000-8000-000000000000';
const PHONE = '9876543210';
const FAILED = 'refusals.server_error';

/** Each route's file, and words that it shows once its calls have failed. */
const STOPS = {
  farmer: {
    'farmer/index': FAILED,
    'farmer/history': FAILED,
    'farmer/settings': 'account.signOut',
    'machine/[type]': FAILED,
    mark: 'marker.search',
    quote: 'quote.noPrice',
    'booking/[id]': FAILED,
    'slip/[id]': FAILED,
  },
  driver: {
    'driver/index': FAILED,
    'driver/jobs': FAILED,
    'driver/history': FAILED,
    'driver/settings': 'account.signOut',
    'job/[id]': FAILED,
    onboarding: 'driver.details.send',
    settings: 'account.signOut',
  },
  verifier: {
    'verifier/(tabs)/index': FAILED,
    'verifier/(tabs)/drivers': FAILED,
    'verifier/(tabs)/reports': FAILED,
    'verifier/(tabs)/deletions': FAILED,
    'verifier/(tabs)/settings': 'account.signOut',
    'verifier/state': FAILED,
    'verifier/district': FAILED,
    'verifier/rate': FAILED,
    'verifier/copy': 'verifier.keepExisting',
    'verifier/import': 'verifier.sheetHelp',
  },
};

/** These fail only when something is sent, so the sign-in test walks them. */
const SIGN_IN = ['index', 'language', 'sign-in', 'code', 'role'];

function addressOf(route) {
  const path = route.replace(/\(tabs\)\/|\/?index$/g, '').replace('[id]', ID);
  const query = `state=maharashtra&region=${DEFAULT_REGION}&machineType=rotavator`;
  return `/${path.replace('[type]', 'rotavator')}?${query}`;
}

const DRAFT = savedSlice('draft', 'person', {
  attempt: null,
  draft: {
    machineType: 'rotavator',
    corners: squareField(2).coordinates[0].slice(1),
    pickup: null,
    drop: null,
    note: '',
    scheduledFor: null,
  },
});

test('every route has a stop', () => {
  const routes = readdirSync(new URL('../apps/mobile/app', import.meta.url), { recursive: true })
    .map(String)
    .filter((file) => file.endsWith('.tsx') && !/_layout|not-found/.test(file))
    .map((file) => file.replace('.tsx', ''));
  const stops = [...SIGN_IN, ...Object.values(STOPS).flatMap(Object.keys)];
  expect(stops.sort()).toEqual(routes.sort());
});

test.describe.configure({ timeout: 600_000 });

for (const reader of READERS) {
  const phone = { language: reader.language, textScale: reader.textScale };

  for (const [role, stops] of Object.entries(STOPS)) {
    test(`a ${role}'s screens in trouble, in ${reader.name}`, async ({ server, open }) => {
      const person = await {
        farmer: () => server.addFarmer(),
        driver: () => server.addDriver({ at: SAMPLE_PLACE }),
        verifier: () => server.verifier,
      }[role]();
      const page = await open(person, { ...phone, path: null, saved: [DRAFT] });
      const { go, tap, look, fail, whileOffline, finish } = tourOf(page, reader);
      await fail();
      for (const [route, ready] of Object.entries(stops)) {
        const name = route.replace(/\W+/g, '-');
        await go(addressOf(route));
        await look(`${name}-failed`, ready);
        await whileOffline(async () => {
          if (ready === FAILED) await tap('common.retry');
          await look(`${name}-offline`, ready === FAILED ? 'common.failure.offline' : ready);
        });
      }
      await finish(`trouble-${role}`);
    });
  }

  test(`signing in and crashing, in ${reader.name}`, async ({ server, open }) => {
    const page = await open(null, phone);
    const { t, go, tap, look, fail, whileOffline, finish } = tourOf(page, reader);
    // What was typed is kept through both failures, so the third tap works.
    const sendInTrouble = async (name, field, value, button) => {
      await expect(field).toBeVisible();
      await fail();
      await field.fill(value);
      await tap(button);
      await look(`${name}-failed`, FAILED);
      await whileOffline(async () => {
        await tap(button);
        await look(`${name}-offline`, 'common.failure.offline');
      });
      await page.unrouteAll();
      await tap(button);
    };
    await look('language', 'account.chooseLanguage');
    await whileOffline(() => look('language-offline', 'account.chooseLanguage'));
    await tap('common.continue');
    await sendInTrouble('sign-in', page.getByLabel(t('account.phone')), PHONE, 'account.sendCode');
    const code = page.getByLabel(t('account.code', { digits: 6 }));
    await expect(code).toBeVisible();
    await sendInTrouble('code', code, server.codeFor(PHONE), 'account.signIn');
    await sendInTrouble('role', page.getByLabel(t('account.name')), 'Ramesh', 'common.continue');
    await expect(page.getByTestId('machine-plough')).toBeVisible();

    await page.route(`**/bookings/${ID}`, (route) =>
      route.fulfill({ json: { id: ID, status: 'completed' } }),
    );
    await go(`/booking/${ID}`);
    await look('crash', 'common.crashed.title');
    await finish('trouble-sign-in');
  });
}

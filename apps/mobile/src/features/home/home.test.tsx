import { SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { bookableDays } from '@farm/shared';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { homePlaceChosen } from '@/features/draft';
import { selectDraft } from '@/features/draft/draft-slice';
import { store } from '@/store';
import { currentPath, fake, renderApp, restartApp, signInAs } from '../../../test/app';
import { openWithDraft, ROTAVATOR_RATE, tap } from '../../../test/drafts';

const RAHU = { name: 'Rahu', subdistrict: 'Daund', region: 'maharashtra/pune', at: SAMPLE_PLACE };

async function openInRahu(at = '/farmer') {
  await signInAs(fake.addUser('farmer', 'Asha'));
  store.dispatch(homePlaceChosen(RAHU));
  await renderApp({ at });
}

beforeEach(() => fake.setRate(ROTAVATOR_RATE));

test('nine tiles carry the local rate, and one leads straight to the map', async () => {
  await openInRahu();
  await screen.findByText('₹1,300/acre');
  expect(screen.getByText('Namaste, Asha')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^machine-/)).toHaveLength(9);
  expect(screen.getAllByText('No rate yet')).toHaveLength(8);
  await tap('Rotavator');
  await waitFor(() => expect(currentPath()).toBe('/mark'));
  expect(selectDraft(store.getState()).machineType).toBe('rotavator');
});

test('with no place, Home asks for the village and shows no rate', async () => {
  await renderApp({ as: fake.addUser('farmer'), at: '/farmer' });
  await screen.findByText('Choose your village to see the rates.');
  expect(screen.queryByText(/₹/)).toBeNull();
});

test('a kind of work leads to its machines, and one with no rate says so', async () => {
  await openInRahu();
  await tap('Ploughing');
  await screen.findByRole('button', { name: /^Loosens the top soil/ });
  await tap(/^Cuts deep/);
  await screen.findByText('This machine has no rate in this district yet.');
  expect(currentPath()).toBe('/machine/plough');
});

test('details count the drivers online, and with none still allow booking', async () => {
  await openInRahu('/machine/rotavator');
  await screen.findByText(/No driver with this machine is online/);
  expect(screen.getByRole('button', { name: 'Mark on the map' })).toBeEnabled();

  fake.addDriver({ at: SAMPLE_PLACE });
  fake.addDriver({ at: SAMPLE_PLACE });
  await restartApp('/machine/rotavator');
  await screen.findByText('2 drivers online nearby');
});

test('a draft is offered again after a restart, and is discarded only on a yes', async () => {
  await openWithDraft({}, '/farmer');
  await restartApp('/farmer');
  await screen.findByText('Rotavator · 2.0 acres');
  await tap('Discard');
  await tap('Not now');
  await tap('Discard');
  await fireEventAsync.press(screen.getByText('Discard'));
  expect(screen.queryByText('Finish your booking')).toBeNull();
});

test('a saved field can be renamed, used for a JCB and deleted', async () => {
  await openWithDraft();
  await screen.findByText('Rahu, Pune');
  await tap('Save this field');
  await tap('Save');
  await restartApp('/farmer');

  await tap('Rahu, 2.0 acres');
  await tap('Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Field name'), ' ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await fireEventAsync.changeText(screen.getByLabelText('Field name'), 'Well field');
  await tap('Save');

  await tap(/Well field/);
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'JCB' })[0]);
  const { machineType, pickup } = selectDraft(store.getState());
  expect(machineType).toBe('jcb');
  expect(pickup).toEqual(SAMPLE_PLACE.map((degrees) => expect.closeTo(degrees, 5)));

  await restartApp('/farmer');
  await tap(/Well field/);
  await tap('Delete');
  await tap('Delete');
  expect(screen.queryByText('Your fields')).toBeNull();
});

test('sample rates are labelled on Home and on Quote, and real ones are not', async () => {
  const label = 'These are sample rates, not market rates.';
  await openWithDraft();
  await screen.findByText('2.0 acres × ₹1,300');
  expect(screen.queryByText(label)).toBeNull();

  fake.setRate(ROTAVATOR_RATE).isSample = true;
  await restartApp('/quote');
  await screen.findByText(label);
  store.dispatch(homePlaceChosen(RAHU));
  await restartApp('/farmer');
  await screen.findByText(label);
});

test("a village found by search moves Home to its district's rates, and is remembered", async () => {
  fake.setRate({ ...ROTAVATOR_RATE, region: 'maharashtra/ahilyanagar', pricePerUnit: 1100 });
  await openInRahu();
  await screen.findByText('₹1,300/acre');
  await tap(/Rahu, Pune/);
  await fireEventAsync.changeText(await screen.findByLabelText('Village name'), 'Ralegan Siddhi');
  await fireEventAsync.press(await screen.findByText('Ralegan Siddhi'));
  await screen.findByText('₹1,100/acre');
  expect(screen.queryByText('₹1,300/acre')).toBeNull();

  await restartApp('/farmer');
  await screen.findByText('Ralegan Siddhi, Ahilyanagar');
});

test('live bookings are listed soonest first, whatever order they were made in', async () => {
  const farmer = fake.addUser('farmer');
  const days = bookableDays(fake.now());
  for (const [machineType, ahead] of [
    ['seeder', 2],
    ['tractor', 1],
    ['plough', 3],
  ]) {
    fake.setRate({ ...ROTAVATOR_RATE, machineType });
    await fake.as(farmer, 'POST /bookings', '', {
      machineType,
      fieldPolygon: squareField(2),
      village: 'Rahu',
      scheduledFor: new Date(days[ahead].slots[0]).toISOString(),
      expectedTotal: 2600,
    });
  }
  await renderApp({ as: farmer, at: '/farmer' });
  const [first, second, third] = await screen.findAllByTestId('booking-strip');
  expect(first).toHaveTextContent(/^Tractor/);
  expect(second).toHaveTextContent(/^Seeder/);
  expect(third).toHaveTextContent(/^Plough/);
});

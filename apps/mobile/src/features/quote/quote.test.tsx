import { DAY, HOUR } from '@farm/shared';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { draftEdited } from '@/features/draft';
import { store } from '@/store';
import { currentPath, fake, replaceFake, restartApp, setNetwork } from '../../../test/app';
import {
  cornersOf,
  interceptCalls,
  openWithDraft,
  ROTAVATOR_RATE,
  tap,
} from '../../../test/drafts';

const PUNE = 'maharashtra/pune';
const NAGAR = 'maharashtra/ahilyanagar';
const ON_THE_BORDER = [74.38, 18.87];
const IN_NAGAR = [74.4, 18.9];

const bookFor = (total) => screen.findByRole('button', { name: `Book for ${total}` });

async function booked(farmer, total) {
  await fireEventAsync.press(await bookFor(total));
  await waitFor(() => expect(currentPath()).toMatch(/^\/booking\//));
  return (await fake.as(farmer, 'GET /bookings'))[0];
}

beforeEach(() => {
  fake.setRate(ROTAVATOR_RATE);
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'hindi', language: 'hi-IN' }]);
});

test('shows the place, the sum, the total and how to pay, with no speaker when there is no voice', async () => {
  await openWithDraft();
  await bookFor('₹2,600');
  for (const text of ['Rahu, Pune', '2.0 acres × ₹1,300', 'Pay driver in cash/UPI after work']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('Takes about 2 hours')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
});

test('reads the quote with an Indian voice, and stops when the total changes', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'american', language: 'en-US' },
    { identifier: 'indian', language: 'en-IN' },
  ]);
  await openWithDraft();
  await tap('Read aloud');
  expect(Speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/Rotavator, 2.0 acres, at Rahu.*2600 rupees/),
    expect.objectContaining({ language: 'en', voice: 'indian' }),
  );
  await act(async () => store.dispatch(draftEdited({ corners: cornersOf(3) })));
  expect(Speech.stop).toHaveBeenCalled();
  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('one tap switches to another priced machine, and that is not a change of rate', async () => {
  fake.setRate({ machineType: 'plough', pricePerUnit: 1800, minCharge: 900 });
  const farmer = await openWithDraft();
  await tap('₹3,600');
  expect(screen.queryByText('Seeder')).toBeNull();
  expect(screen.queryByTestId('price-change')).toBeNull();
  expect(await booked(farmer, '₹3,600')).toMatchObject({ machineType: 'plough', total: 3600 });
});

test('after a restart offline, the saved rate gives a dated price, refreshed on reconnecting', async () => {
  await openWithDraft();
  await bookFor('₹2,600');
  await setNetwork(false);
  await restartApp('/quote');
  expect(await bookFor('₹2,600')).toBeDisabled();
  expect(screen.getByText('You are offline. Connect to book.')).toBeOnTheScreen();
  expect(screen.getByText(/^Rates as of/)).toBeOnTheScreen();

  fake.setRate({ ...ROTAVATOR_RATE, pricePerUnit: 1500 });
  await setNetwork(true);
  expect(await bookFor('₹3,000')).toBeEnabled();
  expect(within(screen.getByTestId('price-change')).getByText('₹2,600')).toBeOnTheScreen();
});

test('with no saved rate there is no price', async () => {
  await setNetwork(false);
  await openWithDraft();
  await screen.findByText(/We cannot show the rent/);
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.queryByText(/₹/)).toBeNull();
});

test('a slow reply for one district never prices a field in another', async () => {
  fake.setRate({ ...ROTAVATOR_RATE, region: NAGAR, pricePerUnit: 1000 });
  let answerPune;
  const gate = new Promise((resolve) => (answerPune = resolve));
  let slow;
  interceptCalls((request, send) =>
    request.url.includes('pune') ? (slow = gate.then(() => send(request))) : send(request),
  );
  await openWithDraft();
  await screen.findByText('Rahu, Pune');
  await act(async () => store.dispatch(draftEdited({ corners: cornersOf(2, IN_NAGAR) })));
  await bookFor('₹2,000');

  answerPune();
  await act(() => slow);
  await waitFor(() => expect(store.getState().rates[PUNE]).toBeDefined());
  expect(await bookFor('₹2,000')).toBeEnabled();
});

describe('near a border', () => {
  function rates(nagarRate) {
    replaceFake({ regionsAt: () => [PUNE, NAGAR] });
    fake.setRate(ROTAVATOR_RATE);
    fake.setRate({ ...ROTAVATOR_RATE, region: NAGAR, pricePerUnit: nagarRate });
  }

  test('different rents need the district first, and a saved field remembers it', async () => {
    rates(1000);
    const farmer = await openWithDraft({ corners: cornersOf(2, ON_THE_BORDER) });
    const nagar = await screen.findByRole('radio', { name: /Ahilyanagar/ });
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
    await tap('Save this field');
    await tap('Save');
    await fireEventAsync.press(nagar);
    expect(await booked(farmer, '₹2,000')).toMatchObject({ region: NAGAR });

    await restartApp('/farmer');
    await tap(/, 2.0 acres$/);
    await tap('₹2,000');
    expect(await bookFor('₹2,000')).toBeEnabled();
  });

  test("another machine's total is shown only if the district cannot change it", async () => {
    rates(1300);
    for (const [region, machineType, pricePerUnit] of [
      [PUNE, 'seeder', 1000],
      [NAGAR, 'seeder', 1000],
      [PUNE, 'plough', 1800],
      [NAGAR, 'plough', 2100],
    ]) {
      fake.setRate({ region, machineType, pricePerUnit, minCharge: 0 });
    }
    await openWithDraft({ corners: cornersOf(2, ON_THE_BORDER) });
    await screen.findByText('₹2,000');
    expect(screen.queryByText(/₹3,600|₹4,200/)).toBeNull();
  });

  test('equal rents ask nothing', async () => {
    rates(1300);
    await openWithDraft({ corners: cornersOf(2, ON_THE_BORDER) });
    expect(await bookFor('₹2,600')).toBeEnabled();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

test('the same field, machine and day is warned of, and another day is not', async () => {
  const farmer = await openWithDraft();
  await booked(farmer, '₹2,600');
  await act(async () =>
    store.dispatch(draftEdited({ machineType: 'rotavator', corners: cornersOf(2.1) })),
  );
  await restartApp('/quote');
  await screen.findByText(/already have this machine booked/);
  expect(await bookFor('₹2,730')).toBeEnabled();
  await tap('Tomorrow');
  expect(screen.queryByText(/already have this machine booked/)).toBeNull();
});

test('a slot that has ended is never turned into now', async () => {
  const today = Date.parse('2030-06-03T00:00:00+05:30');
  replaceFake({ now: () => today + 13 * HOUR }).setRate(ROTAVATOR_RATE);
  const farmer = await openWithDraft({ scheduledFor: today + 9 * HOUR });
  expect(await bookFor('₹2,600')).toBeDisabled();
  expect(screen.getByText('That time cannot be booked. Choose another.')).toBeOnTheScreen();

  await tap('Tomorrow');
  const { scheduledFor } = await booked(farmer, '₹2,600');
  expect(Date.parse(scheduledFor)).toBe(today + DAY + 9 * HOUR);
});

test("the village's name can be edited, and a note that is too long blocks Book", async () => {
  const farmer = await openWithDraft();
  await tap('Rahu, Pune');
  await fireEventAsync.changeText(await screen.findByLabelText('Village'), ' राहू ');
  await fireEventAsync.changeText(screen.getByLabelText('Note for the driver'), 'क'.repeat(301));
  expect(screen.getByTestId('book')).toBeDisabled();
  await fireEventAsync.changeText(screen.getByLabelText('Note for the driver'), 'क'.repeat(300));
  await tap('Done');
  expect(await booked(farmer, '₹2,600')).toMatchObject({ village: 'राहू', region: PUNE });
});

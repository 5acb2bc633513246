import { SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { bookableDays } from '@farm/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { store } from '@/store';
import { currentPath, fake, renderApp, restartApp, signInAs } from '../../../test/app';
import { cornersOf, ROTAVATOR_RATE, tap } from '../../../test/drafts';
import { draftEdited, selectDraft } from './draft-slice';

const FIND_ANOTHER = 'Find another driver for ₹2,600';

/** Tomorrow's booking, which a driver has accepted. */
async function acceptedBooking() {
  fake.setRate(ROTAVATOR_RATE);
  const farmer = fake.addUser('farmer');
  const driver = fake.addDriver({ at: SAMPLE_PLACE });
  const booking = await fake.as(farmer, 'POST /bookings', '', {
    machineType: 'rotavator',
    fieldPolygon: squareField(2),
    village: 'Wadi',
    scheduledFor: new Date(bookableDays(fake.now())[1].slots[1]).toISOString(),
    expectedTotal: 2600,
  });
  await fake.as(driver, 'POST /bookings/:id/accept', booking.id);
  return { farmer, driver, booking };
}

test.each([
  ['is one tap at the same total', 1300, [FIND_ANOTHER]],
  ['is confirmed at a new total', 1000, [FIND_ANOTHER, 'Book for ₹2,000']],
])('rebooking after a cancel %s, and skips that driver', async (_, pricePerUnit, taps) => {
  const { farmer, driver, booking } = await acceptedBooking();
  await fake.as(driver, 'POST /bookings/:id/cancel', booking.id, { reason: 'breakdown' });
  const other = fake.addDriver({ at: SAMPLE_PLACE });
  fake.setRate({ ...ROTAVATOR_RATE, pricePerUnit });
  await renderApp({ as: farmer, at: `/booking/${booking.id}` });
  for (const name of taps) await tap(name);
  await screen.findByLabelText(/^Time left/);

  expect(await fake.as(other, 'GET /drivers/me/requests')).toMatchObject([
    { total: 2 * pricePerUnit, village: 'Wadi', scheduledFor: booking.scheduledFor },
  ]);
  expect(await fake.as(driver, 'GET /drivers/me/requests')).toEqual([]);
});

test('more work opens the map on the same field, as a new booking for now', async () => {
  const { farmer, booking } = await acceptedBooking();
  await renderApp({ as: farmer, at: `/slip/${booking.id}` });
  await tap('Book more work');
  await waitFor(() => expect(currentPath()).toBe('/mark'));
  expect(selectDraft(store.getState())).toMatchObject({
    corners: cornersOf(2),
    village: 'Wadi',
    scheduledFor: null,
    replaces: null,
  });
});

test('a rebooking gives back the field that the farmer was marking', async () => {
  const { farmer, driver, booking } = await acceptedBooking();
  await fake.as(driver, 'POST /bookings/:id/cancel', booking.id, { reason: 'breakdown' });
  await signInAs(farmer);
  store.dispatch(
    draftEdited({ machineType: 'plough', corners: cornersOf(5), note: 'By the well' }),
  );
  await renderApp({ at: `/booking/${booking.id}` });
  await tap(FIND_ANOTHER);
  await screen.findByLabelText(/^Time left/);

  await restartApp('/farmer');
  await screen.findByText('Plough · 5.0 acres');
  expect(selectDraft(store.getState()).note).toBe('By the well');
});

test('a second rebooking of one cancel is warned of, and is not sent', async () => {
  const { farmer, driver, booking } = await acceptedBooking();
  await fake.as(driver, 'POST /bookings/:id/cancel', booking.id, { reason: 'breakdown' });
  await renderApp({ as: farmer, at: `/booking/${booking.id}` });
  await tap(FIND_ANOTHER);
  await screen.findByLabelText(/^Time left/);

  await restartApp(`/booking/${booking.id}`);
  await tap(FIND_ANOTHER);
  await screen.findByText(/already have this machine booked/);
  expect(fake.calls.filter((call) => call === 'POST /bookings')).toHaveLength(1);
});

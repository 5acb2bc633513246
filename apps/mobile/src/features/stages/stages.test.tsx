import { SAMPLE_PLACE, squareField } from '@farm/fake-api';
import { bookingReference, DURATIONS, placeAway } from '@farm/shared';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { bookingReceived, selectBooking } from '@/features/booking/bookings-store';
import { store } from '@/store';
import { currentPath, fake, renderApp, restartApp, setNetwork } from '../../../test/app';

const tap = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

async function booked(...actions) {
  fake.setRate({ machineType: 'sprayer', pricePerUnit: 400, minCharge: 300 });
  const farmer = fake.addUser('farmer');
  const driver = fake.addDriver({ at: placeAway(SAMPLE_PLACE, 90, 5000) });
  const request = {
    machineType: 'sprayer',
    fieldPolygon: squareField(2),
    village: 'Testpur',
    expectedTotal: 800,
  };
  const job = await fake.as(farmer, 'POST /bookings', '', request);
  const step = (action, body?) => fake.as(driver, `POST /bookings/:id/${action}`, job.id, body);
  for (const action of actions) await step(action, { paymentMethod: 'upi' });
  const seenBy = (person) => fake.as(person, 'GET /bookings/:id', job.id);
  return { farmer, driver, job, step, seenBy, at: `/booking/${job.id}` };
}

test('the farmer follows a job from the search to the rating', async () => {
  const { farmer, step, seenBy, at } = await booked();
  await renderApp({ as: farmer, at });
  await screen.findByText('Finding a driver');
  await act(() => step('accept'));
  await screen.findByText('Licence verified');
  expect(screen.getByText('About 23 min away')).toBeVisible();

  await act(async () => {
    await step('arrive');
    await step('start');
    await step('progress', { progressPct: 40 });
  });
  await screen.findByText('0.8 of 2.0 acres sprayed');
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();

  await act(() => step('complete', { paymentMethod: 'upi' }));
  await screen.findByText('The driver recorded: UPI');
  await tap('I paid ₹800');
  await tap('4 of 5 stars', 'radio');
  await tap('Send rating');
  await waitFor(() => expect(currentPath()).toBe('/farmer'));
  expect(await seenBy(farmer)).toMatchObject({ farmerConfirmedPaid: true, rating: { stars: 4 } });
});

test.each([
  ['an accept', [], 'accept', 'Your driver is coming'],
  ["a driver's cancel", ['accept'], 'cancel', 'Cancelled by the driver'],
  ['a completion', ['accept', 'arrive', 'start'], 'complete', 'The driver recorded: cash'],
])(
  'a farmer who was offline during %s sees it on reconnecting',
  async (_, before, action, truth) => {
    const { farmer, step, at } = await booked(...before);
    await renderApp({ as: farmer, at });
    await screen.findByTestId('fixed-price');
    await setNetwork(false);
    await step(action, { reason: 'breakdown', paymentMethod: 'cash' });
    expect(screen.queryByText(truth)).toBeNull();
    await setNetwork(true);
    expect(await screen.findByText(truth)).toBeVisible();
  },
);

test('the last ping is no longer shown as live once tracking stops', async () => {
  const { farmer, driver, step, at } = await booked('accept', 'arrive');
  await renderApp({ as: farmer, at });
  await screen.findByText('Live');
  fake.advance(DURATIONS.pingEvery);
  const [lng, lat] = SAMPLE_PLACE;
  await act(() => fake.as(driver, 'POST /drivers/me/ping', '', { lng, lat }));
  await act(() => step('report', { kind: 'problem' }));
  await waitFor(() => expect(screen.queryByText(/^(Live|Last seen.*)$/)).toBeNull());
});

test('an older version of a booking never replaces a newer one', async () => {
  const { farmer, job, seenBy } = await booked('accept');
  store.dispatch(bookingReceived(await seenBy(farmer)));
  store.dispatch(bookingReceived(job));
  expect(selectBooking(store.getState(), job.id).status).toBe('accepted');
});

test('an expired search is retried with one tap', async () => {
  const { farmer, at } = await booked();
  await renderApp({ as: farmer, at });
  await screen.findByText('Finding a driver');
  await act(async () => fake.advance(DURATIONS.search));
  await tap('Retry for ₹800');
  await screen.findByText('Finding a driver');
  expect(currentPath()).not.toBe(at);
});

test('cancelling an accepted job needs a reason', async () => {
  const { farmer, seenBy, at } = await booked('accept');
  await renderApp({ as: farmer, at });
  await tap('Cancel booking');
  expect(screen.getByRole('button', { name: 'Yes, cancel' })).toBeDisabled();
  await tap('Driver asked for more money', 'radio');
  await tap('Yes, cancel');
  await screen.findByText('Cancelled by the farmer');
  expect(await seenBy(farmer)).toMatchObject({ total: 800, myReports: ['asked_more_money'] });
});

test('a farmer can report a driver who asked for more and then cancelled', async () => {
  const { farmer, step, seenBy, at } = await booked('accept');
  await step('cancel', { reason: 'breakdown' });
  await renderApp({ as: farmer, at });
  await tap('Driver asked for more money');
  expect(screen.getByText(/^We will tell our office/)).toBeVisible();
  await tap('Send report');
  await screen.findByText('Our office has your report');
  expect(await seenBy(farmer)).toMatchObject({ total: 800, myReports: ['asked_more_money'] });
});

test('a search that was cancelled has no driver to report', async () => {
  const { farmer, job, at } = await booked();
  await fake.as(farmer, 'POST /bookings/:id/cancel', job.id, {});
  await renderApp({ as: farmer, at });
  await screen.findByText('Cancelled by the farmer');
  expect(screen.queryByText('Driver asked for more money')).toBeNull();
});

test('the slip opens offline after a restart, and is shared as text', async () => {
  const { driver, job } = await booked('accept', 'arrive', 'start', 'complete');
  await renderApp({ as: driver, at: '/driver/history' });
  await screen.findByTestId('history-card');
  await setNetwork(false);
  await restartApp(`/slip/${job.id}`);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share slip');
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    `Booking ${bookingReference(job.id)}`,
    'Sprayer',
    'Testpur, Pune',
    '2.0 acres × ₹400 = ₹800',
    'Fixed price: ₹800',
    expect.stringContaining('diesel'),
    expect.stringContaining('Finishing early costs the same'),
    expect.stringMatching(/^Price fixed on /),
    'Paid by UPI',
  ]);
});

test('History fetches older pages, and a failed load does not look empty', async () => {
  const { farmer, job } = await booked();
  for (let count = 0; count < 20; count += 1) {
    fake.advance(DURATIONS.search);
    await fake.as(farmer, 'POST /bookings', '', { ...job, scheduledFor: null, expectedTotal: 800 });
  }
  await setNetwork(false);
  await renderApp({ as: farmer, at: '/farmer/history' });
  await screen.findByText('This did not load');
  expect(screen.queryByText('No bookings yet')).toBeNull();
  await setNetwork(true);
  await tap('Show older');
  await waitFor(() => expect(screen.queryByText('Show older')).toBeNull());
  expect(screen.getByTestId('history').props.data).toHaveLength(21);
});

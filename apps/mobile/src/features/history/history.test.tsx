import { squareField } from '@farm/fake-api';
import { act, screen } from '@testing-library/react-native';
import { resumed } from '@/api';
import { store } from '@/store';
import { fake, renderApp } from '../../../test/app';
import { farmerBooks, jobFor, NEARBY, onlineDriver, tap } from '../../../test/driving';

test('a driver who becomes a farmer is not shown their jobs as their own bookings', async () => {
  const driver = onlineDriver();
  const { id } = await jobFor(driver, ['accept', 'arrive', 'start']);
  await fake.as(driver, 'POST /bookings/:id/complete', id, { paymentMethod: 'cash' });
  await renderApp({ as: driver, at: '/driver/history' });
  await screen.findByTestId('history-card');
  expect(screen.queryByText('Book again')).toBeNull();

  await fake.as(driver, 'PATCH /me', '', { role: 'farmer' });
  await act(async () => store.dispatch(resumed()));
  await screen.findByTestId('machine-plough');
  expect(screen.queryByTestId('booking-strip')).toBeNull();
  expect(screen.queryByText('Book again')).toBeNull();
  await tap('History', 'tab');
  await screen.findByText('No bookings yet');
});

test('an older job is booked again in three taps from Home', async () => {
  const { id, farmer } = await farmerBooks();
  await fake.as(farmer, 'POST /bookings/:id/cancel', id, {});
  await fake.as(farmer, 'POST /bookings', '', {
    machineType: 'rotavator',
    fieldPolygon: squareField(1, NEARBY),
    village: 'Wadi',
    expectedTotal: 1300,
  });
  await renderApp({ as: farmer, at: '/farmer' });

  await tap('History', 'tab');
  await tap('Book again');
  await tap('Book for ₹2,600');
  await screen.findByLabelText(/^Time left/);
  const [newest] = await fake.as(farmer, 'GET /bookings');
  expect(newest).toMatchObject({ status: 'searching', village: 'Pimpalgaon', total: 2600 });
});

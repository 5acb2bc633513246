import { act, screen } from '@testing-library/react-native';
import { resumed } from '@/api';
import { store } from '@/store';
import { fake, renderApp } from '../../../test/app';
import { jobFor, onlineDriver, tap } from '../../../test/driving';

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

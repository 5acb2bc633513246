import { act, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { signOut } from '@/features/session';
import { store } from '@/store';
import { currentPath, fake, renderApp } from '../../../test/app';
import { device } from '../../../test/device';
import { farmerBooks, jobFor, onlineDriver } from '../../../test/driving';
import { LocalPushChannel } from './local-push-channel';

const rings = (id, content) =>
  waitFor(() => expect(device.tray.get(id)?.content).toMatchObject(content));

test('the test trigger reaches handlers and the tray only while registered', async () => {
  const channel = new LocalPushChannel();
  const message = { id: 'test', title: 'Title', body: 'Body', path: '/' };
  const handler = jest.fn();
  channel.onMessage(handler);
  channel.trigger(message);
  await channel.register();
  channel.trigger(message);
  expect(device.tray.get('test').trigger).toEqual({ channelId: 'bookings' });
  await channel.unregister();
  channel.trigger(message);
  expect(handler.mock.calls).toEqual([[message]]);
  expect(device.tray.size).toBe(0);
});

test('a driver on any screen hears of a request, and a tap leads to it', async () => {
  await renderApp({ as: onlineDriver(), at: '/driver/jobs' });
  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalled());
  const { id } = await act(() => farmerBooks());
  await rings(id, { title: 'New request in Pimpalgaon', body: 'Rotavator · 2.0 acres · ₹2,600' });
  const notification = { request: device.tray.get(id) };
  await act(async () => device.tapListeners.forEach((listener) => listener({ notification })));
  expect(currentPath()).toBe('/driver');
});

test("a driver hears of the farmer's cancel, but not of their own steps", async () => {
  const driver = onlineDriver();
  const { id, farmer } = await jobFor(driver);
  await renderApp({ as: driver, at: '/driver' });
  await screen.findByTestId('booking-strip');
  await act(() => fake.as(driver, 'POST /bookings/:id/set-off', id));
  expect(device.tray.size).toBe(0);
  await act(() => fake.as(farmer, 'POST /bookings/:id/cancel', id, { reason: 'weather' }));
  await rings(id, { title: 'A booking was cancelled' });
});

test('a farmer hears of each move, and sign-out clears the tray', async () => {
  const driver = onlineDriver();
  const { id, farmer } = await farmerBooks();
  await renderApp({ as: farmer, at: '/farmer' });
  await screen.findByTestId('booking-strip');
  await act(() => fake.as(driver, 'POST /bookings/:id/accept', id));
  await rings(id, { title: 'A driver took your booking', data: { path: `/booking/${id}` } });
  await act(() => fake.as(driver, 'POST /bookings/:id/arrive', id));
  await rings(id, { title: 'Your driver has arrived' });
  await act(() => store.dispatch(signOut()));
  await waitFor(() => expect(device.tray.size).toBe(0));
});

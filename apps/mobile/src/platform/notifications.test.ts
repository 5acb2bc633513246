import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { device, notifications } from '../../test/device';
import { askToNotify, prepareNotifications, showNotification } from './notifications';

test('a notice goes at once to the channel that rings', async () => {
  await prepareNotifications('Bookings');
  await showNotification({ id: 'one', title: 'New request', body: 'Rahu', path: '/driver' });
  const [channelId, channel] = notifications.setNotificationChannelAsync.mock.lastCall;
  expect(channel.importance).toBe(notifications.AndroidImportance.HIGH);
  expect(parseTrigger(device.tray.get('one').trigger)).toEqual({ type: 'channel', channelId });
});

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('with %j the question is shown %i times', async (permission, times) => {
  jest.spyOn(notifications, 'getPermissionsAsync').mockResolvedValueOnce(permission);
  notifications.requestPermissionsAsync.mockClear();
  await askToNotify();
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(times);
});

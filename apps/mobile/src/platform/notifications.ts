import { colour } from '@farm/shared/tokens';
import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const CHANNEL = 'bookings';

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** Makes ready to notify. Android asks for permission only once a channel exists. */
export async function prepareNotifications(channelName: string): Promise<void> {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  await setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
    lightColor: colour.leaf,
  });
}

/** Shows the system's question, unless it has been answered. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}

export async function showNotification({ id, title, body, path }: Notice): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    // A trigger with only a channel means now.
    trigger: { channelId: CHANNEL },
  });
}

export function dismissNotification(id: string): Promise<void> {
  return dismissNotificationAsync(id);
}

export function dismissAllNotifications(): Promise<void> {
  return dismissAllNotificationsAsync();
}

export function onNotificationTap(open: (path: string) => void): () => void {
  const subscription = addNotificationResponseReceivedListener(({ notification }) => {
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') open(path);
  });
  return () => subscription.remove();
}

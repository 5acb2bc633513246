import { isLive } from '@farm/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectBookings } from '@/features/booking/bookings-store';
import { selectUser } from '@/features/session';
import { askToNotify, onNotificationTap } from '@/platform/notifications';
import { useAppSelector, type RootState } from '@/store';
import { LocalPushChannel } from './local-push-channel';
import type { PushChannel } from './push-channel';

const channel: PushChannel = new LocalPushChannel();

function selectExpectsNews(state: RootState): boolean {
  const isOnline = selectUser(state)?.driver?.online ?? false;
  return isOnline || selectBookings(state).some(({ status }) => isLive(status));
}

/** Notifies the signed-in person. Permission is asked for only once there is news to wait for. */
export function usePush(): void {
  const expectsNews = useAppSelector(selectExpectsNews);

  useEffect(() => {
    void channel.register();
    const stopReading = channel.onMessage(({ title }) =>
      AccessibilityInfo.announceForAccessibility(title),
    );
    const stopOpening = onNotificationTap((path) => router.navigate(path));
    return () => {
      stopReading();
      stopOpening();
      void channel.unregister();
    };
  }, []);

  useEffect(() => {
    if (expectsNews) void channel.register().then(askToNotify);
  }, [expectsNews]);
}

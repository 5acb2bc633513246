import { anchorOf, DURATIONS, MINUTE, minutesToReach, SECOND, type LngLat } from '@farm/shared';
import type { Booking, DriverLocation } from '@farm/shared/contracts';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactNode } from 'react';
import { useConnection, useServerNow } from '@/api';
import { SiteMap } from '@/features/map/site-map';
import { useTranslation, useWords } from '@/i18n';
import { useBookingRoom, useServerEvent } from '@/realtime';
import { Column, Row, StatusChip, Text } from '@/ui';

/** The newer of the last ping heard and the position that came with the booking. */
function useDriverLocation({ id, driverLocation: fetched }: Booking): DriverLocation | null {
  const [heard, setHeard] = useState<{ ping: DriverLocation; after: DriverLocation | null }>();
  useBookingRoom(id);
  useServerEvent('driver:location', ({ bookingId, ...place }) => {
    if (bookingId === id) setHeard({ ping: { ...place, isLive: true }, after: fetched });
  });
  if (!heard) return fetched;
  if (fetched?.isLive)
    return Date.parse(heard.ping.at) > Date.parse(fetched.at) ? heard.ping : fetched;
  // A fixed marker that came after the ping means that tracking has stopped.
  return heard.after === fetched ? heard.ping : fetched;
}

/** Only this redraws each second. */
function Freshness({ at }: { at: number }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const age = Math.max(useServerNow(SECOND) - at, 0);
  if (useConnection() === 'online' && age < 2 * DURATIONS.pingEvery) {
    return <StatusChip tone="green" icon={Radio} label={t('tracking.live')} />;
  }
  const label =
    age < 2 * MINUTE
      ? t('tracking.lastSeenSeconds', { seconds: Math.floor(age / SECOND) })
      : t('tracking.lastSeen', { duration: words.duration(age / MINUTE) });
  return <StatusChip tone="neutral" label={label} />;
}

/** The map, the time to arrive and how fresh they are. A ping redraws nothing outside this. */
export function DriverPosition({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const location = useDriverLocation(booking);
  const driver: LngLat | null = location && [location.lng, location.lat];
  const site = anchorOf(booking);
  const isOnTheWay = booking.status === 'accepted';
  return (
    <Column gap="sm">
      {location?.isLive && (
        <Row wrap>
          {isOnTheWay && driver && site && (
            <StatusChip
              tone="gold"
              icon={Clock}
              label={t('tracking.eta', { duration: words.duration(minutesToReach(driver, site)) })}
            />
          )}
          <Freshness at={Date.parse(location.at)} />
        </Row>
      )}
      <SiteMap site={booking} routeLine={booking.routeLine} driver={driver} height={180} />
      {isOnTheWay && location?.isLive === false && (
        <Text variant="small" tone="muted">
          {t('tracking.notLive')}
        </Text>
      )}
      {booking.routeKind === 'direct' && (
        <Text variant="small" tone="muted">
          {t('tracking.directRoute')}
        </Text>
      )}
    </Column>
  );
}

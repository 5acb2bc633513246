import { isLive } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { space } from '@farm/shared/tokens';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BookingSummary } from '@/features/booking/booking-summary';
import { bookingsApi } from '@/features/booking/bookings-api';
import { openBooking } from '@/features/booking/open-booking';
import { useKnownBookings } from '@/features/booking/use-bookings';
import { useRebooking } from '@/features/draft';
import { useUser } from '@/features/session';
import { useTranslation } from '@/i18n';
import {
  BookingStatusChip,
  Button,
  Card,
  EmptyState,
  FailedState,
  Row,
  Screen,
  SkeletonCards,
  Touchable,
} from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';

/** The rest are drawn once these are showing. */
const FIRST_SCREENFUL = 5;

function BookAgain({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { bookAgain } = useRebooking();
  if (useUser()?.role !== 'farmer' || isLive(booking.status)) return null;
  return (
    <Button
      compact
      kind="outlined"
      label={t('booking.bookAgain')}
      onPress={() => bookAgain(booking)}
    />
  );
}

const HistoryCard = memo(function HistoryCard({ booking }: { booking: Booking }): ReactNode {
  return (
    <Card>
      <Touchable
        testID="history-card"
        style={styles.summary}
        onPress={() => openBooking(booking.id)}
      >
        <BookingSummary booking={booking} />
        <Row wrap spread>
          <BookingStatusChip status={booking.status} />
          <FixedPrice price={booking} variant="compact" />
        </Row>
      </Touchable>
      <BookAgain booking={booking} />
    </Card>
  );
});

/** The phone's own copies are the fresher, and are all there is when offline. */
function merge(known: readonly Booking[], fetched: readonly Booking[]): Booking[] {
  const byId = new Map([...fetched, ...known].map((booking) => [booking.id, booking]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const known = useKnownBookings();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    bookingsApi.useGetHistoryInfiniteQuery(undefined, { refetchCachedPages: false });
  const bookings = useMemo(() => merge(known, data?.pages.flat() ?? []), [known, data]);

  let foot: ReactNode = null;
  if (error && !isFetching) {
    foot = <FailedState error={error} onRetry={hasNextPage ? fetchNextPage : refetch} />;
  } else if (!data) {
    foot = <SkeletonCards />;
  } else if (hasNextPage) {
    foot = (
      <Button
        kind="outlined"
        label={t('booking.history.older')}
        busy={isFetching}
        onPress={() => void fetchNextPage()}
      />
    );
  } else if (bookings.length === 0) {
    foot = (
      <EmptyState
        icon={ReceiptIndianRupee}
        title={t('booking.history.emptyTitle')}
        message={t('booking.history.emptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('common.history')} scroll={false} padded={false}>
      <FlatList
        testID="history"
        data={bookings}
        initialNumToRender={FIRST_SCREENFUL}
        renderItem={({ item }) => <HistoryCard booking={item} />}
        ListFooterComponent={<>{foot}</>}
        ListFooterComponentStyle={styles.foot}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.md },
  summary: { gap: space.md },
  foot: { flexGrow: 1 },
});

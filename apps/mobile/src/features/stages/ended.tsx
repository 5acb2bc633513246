import { CANCEL_REASONS } from '@farm/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useConnection } from '@/api';
import { BookingFrame } from '@/features/booking/booking-frame';
import { BookingSummary } from '@/features/booking/booking-summary';
import { ReportButtons } from '@/features/booking/report-buttons';
import type { StageProps } from '@/features/booking/with-booking';
import { useRebooking } from '@/features/draft/use-rebooking';
import { useTranslation } from '@/i18n';
import { Button, Card } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { Outcome } from './outcome';

const REASON_CODES = Object.values(CANCEL_REASONS).flat();

function TryAgain({ booking }: Pick<StageProps, 'booking'>): ReactNode {
  const { t } = useTranslation();
  const { bookAgain, retry, isRetrying } = useRebooking();
  const isOnline = useConnection() === 'online';
  const { status, cancelledBy, total } = booking;
  if (cancelledBy === 'farmer' || cancelledBy === 'verifier') {
    return <Button label={t('booking.bookAgain')} onPress={() => bookAgain(booking)} />;
  }
  return (
    <Button
      label={t(status === 'expired' ? 'booking.ended.retry' : 'booking.ended.findAnother', {
        total,
      })}
      busy={isRetrying}
      disabled={!isOnline}
      onPress={() => retry(booking)}
    />
  );
}

/** A booking that expired or was cancelled. */
export function Ended({ booking, isFarmer }: StageProps): ReactNode {
  const { t } = useTranslation();
  const { cancelledBy, cancelReason, startedAt } = booking;
  const code = REASON_CODES.find((known) => known === cancelReason);
  return (
    <BookingFrame booking={booking} footer={isFarmer && <TryAgain booking={booking} />}>
      <Outcome
        danger
        icon={cancelledBy ? CircleX : Hourglass}
        title={t(`booking.ended.${cancelledBy ?? 'expired'}`)}
        lines={[
          code ? t(`booking.reason.${code}`) : cancelReason,
          isFarmer && !startedAt ? t('booking.ended.nothingToPay') : null,
        ]}
      />
      <Card>
        <BookingSummary booking={booking} />
        <FixedPrice price={booking} variant="line" />
      </Card>
      {booking.acceptedAt && (
        <ReportButtons booking={booking} side={isFarmer ? 'farmer' : 'driver'} />
      )}
    </BookingFrame>
  );
}

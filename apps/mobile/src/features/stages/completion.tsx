import type { Booking } from '@farm/shared/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { BookingFrame } from '@/features/booking/booking-frame';
import { BookingSummary } from '@/features/booking/booking-summary';
import { bookingsApi } from '@/features/booking/bookings-api';
import { PersonRow } from '@/features/booking/person-row';
import { ReportButtons } from '@/features/booking/report-buttons';
import { SlipLink } from '@/features/booking/slip-link';
import type { StageProps } from '@/features/booking/with-booking';
import { useRebooking } from '@/features/draft/use-rebooking';
import { useTranslation, useWords } from '@/i18n';
import { Button, Card, Column, Text, toast } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { DriverCard } from './driver-card';
import { Outcome } from './outcome';
import { RateDriver } from './rate-driver';
import { GivenStars } from './stars';
import { Timeline } from './timeline';

function FarmersNextStep({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { bookAgain } = useRebooking();
  const [confirmPaid, { isLoading }] = bookingsApi.useConfirmPaidMutation();
  if (booking.farmerConfirmedPaid) {
    return <Button label={t('booking.bookAgain')} onPress={() => bookAgain(booking)} />;
  }
  const confirm = async (): Promise<void> => {
    const { error } = await confirmPaid(booking.id);
    if (error) toast.error(words.failure(error));
  };
  return (
    <Button
      label={t('tracking.completion.paid', { total: booking.total })}
      busy={isLoading}
      onPress={() => void confirm()}
    />
  );
}

/** A finished job. The farmer confirms the payment and then rates, now or later from History. */
export function Completion({ booking, isFarmer }: StageProps): ReactNode {
  const { t } = useTranslation();
  const { paymentMethod, farmerConfirmedPaid, rating } = booking;
  if (isFarmer && farmerConfirmedPaid && !rating) return <RateDriver booking={booking} />;
  const payment = farmerConfirmedPaid ? 'price.paidBy' : 'tracking.completion.recorded';
  return (
    <BookingFrame booking={booking} footer={isFarmer && <FarmersNextStep booking={booking} />}>
      <Outcome
        icon={CircleCheck}
        title={t('tracking.step.finished')}
        lines={[paymentMethod && t(`${payment}.${paymentMethod}`)]}
      />
      <FixedPrice price={booking} />
      {isFarmer ? <DriverCard booking={booking} /> : <PersonRow side="farmer" booking={booking} />}
      {rating && (
        <Column gap="xs">
          <GivenStars stars={rating.stars} />
          {rating.comment ? <Text centred>{rating.comment}</Text> : null}
        </Column>
      )}
      <Card>
        <BookingSummary booking={booking} />
      </Card>
      <Timeline booking={booking} />
      <Column>
        <SlipLink bookingId={booking.id} />
        <ReportButtons booking={booking} side={isFarmer ? 'farmer' : 'driver'} />
      </Column>
    </BookingFrame>
  );
}

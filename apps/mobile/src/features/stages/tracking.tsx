import type { Booking } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { BookingFrame } from '@/features/booking/booking-frame';
import { BookingSummary } from '@/features/booking/booking-summary';
import { CancelButton } from '@/features/booking/cancel-button';
import { ReportButtons } from '@/features/booking/report-buttons';
import { SlipLink } from '@/features/booking/slip-link';
import { useTranslation } from '@/i18n';
import { priceWords } from '@/i18n/price-words';
import { Card, Column, Note, Text } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { DriverCard } from './driver-card';
import { DriverPosition } from './driver-position';
import { Timeline } from './timeline';
import { WorkProgress } from './work-progress';

function headlineOf({
  status,
  driverLocation,
}: Booking): 'booked' | 'coming' | 'arrived' | 'in_progress' {
  if (status === 'arrived' || status === 'in_progress') return status;
  return driverLocation?.isLive ? 'coming' : 'booked';
}

export function Tracking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  return (
    <BookingFrame booking={booking} footer={<FixedPrice price={booking} variant="line" />}>
      <Text variant="section" heading aria-live="polite">
        {t(`tracking.headline.${headlineOf(booking)}`)}
      </Text>
      {booking.hasProblem && <Note tone="danger">{t('tracking.problem')}</Note>}
      {booking.status === 'in_progress' && <WorkProgress booking={booking} />}
      <DriverPosition booking={booking} />
      <DriverCard booking={booking} />
      <Card>
        <BookingSummary booking={booking} />
        <Text variant="small" tone="muted">
          {priceWords(booking).terms}
        </Text>
      </Card>
      <Timeline booking={booking} />
      <Column>
        <SlipLink bookingId={booking.id} />
        <ReportButtons booking={booking} side="farmer" />
      </Column>
      <CancelButton booking={booking} side="farmer" />
    </BookingFrame>
  );
}

import { bookingReference } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Screen } from '@/ui';

interface BookingFrameProps {
  booking: Booking;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page round each stage of a booking. */
export function BookingFrame({ booking, ...rest }: BookingFrameProps): ReactNode {
  const { t } = useTranslation();
  const title = useWords().machine(booking.machineType);
  const subtitle = t('price.slip.reference', { reference: bookingReference(booking.id) });
  return <Screen back title={title} subtitle={subtitle} {...rest} />;
}

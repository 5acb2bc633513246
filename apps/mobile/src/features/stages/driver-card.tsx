import type { Booking } from '@farm/shared/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { PersonRow } from '@/features/booking/person-row';
import { useTranslation } from '@/i18n';
import { Row, StatusChip } from '@/ui';

export function DriverCard({ driver }: { driver: NonNullable<Booking['driver']> }): ReactNode {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, isVerified, vehicleReg } = driver;
  const rating =
    ratingCount > 0 ? `${ratingAvg.toFixed(1)} (${ratingCount})` : t('tracking.newDriver');
  return (
    <PersonRow side="driver" person={driver}>
      <Row wrap>
        {isVerified && <StatusChip tone="green" icon={BadgeCheck} label={t('tracking.verified')} />}
        <StatusChip tone="gold" icon={Star} label={rating} />
        <StatusChip tone="neutral" label={vehicleReg} />
      </Row>
    </PersonRow>
  );
}

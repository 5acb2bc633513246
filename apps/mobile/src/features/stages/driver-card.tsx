import type { Booking } from '@farm/shared/contracts';
import { space } from '@farm/shared/tokens';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import Tractor from 'lucide-react-native/icons/tractor';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PersonRow } from '@/features/booking/person-row';
import { useTranslation } from '@/i18n';
import { Icon, Row, Text, type IconShape } from '@/ui';

function Fact({ icon, text, tone }: { icon: IconShape; text: string; tone?: 'green' }): ReactNode {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

export function DriverCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  if (!booking.driver) return null;
  const { ratingAvg, ratingCount, isVerified, vehicleReg } = booking.driver;
  const rating =
    ratingCount > 0 ? `${ratingAvg.toFixed(1)} (${ratingCount})` : t('tracking.newDriver');
  return (
    <PersonRow side="driver" booking={booking}>
      <Row wrap gap="md" style={styles.facts}>
        {isVerified && <Fact icon={BadgeCheck} text={t('tracking.verified')} tone="green" />}
        <Fact icon={Star} text={rating} />
        <Fact icon={Tractor} text={vehicleReg} />
      </Row>
    </PersonRow>
  );
}

const styles = StyleSheet.create({ fact: { maxWidth: '100%' }, facts: { rowGap: space.xs } });

import { LIVE_STATUSES } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { colour, radius, space } from '@farm/shared/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '@/api';
import { useWords } from '@/i18n';
import { Card, Column, Icon, Row, Text } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { openBooking } from './open-booking';

const STAGES = [...LIVE_STATUSES, 'completed'];

/** A booking on Home: what it is, when, and how far it has got. */
export function BookingStrip({ booking }: { booking: Booking }): ReactNode {
  const words = useWords();
  const now = useServerNow();
  const reached = STAGES.indexOf(booking.status);
  return (
    <Card testID="booking-strip" style={styles.strip} onPress={() => openBooking(booking.id)}>
      <Row gap="md">
        <MachineDrawing machineType={booking.machineType} size={48} />
        <Column grow>
          <Text variant="strong">
            {words.machine(booking.machineType)} · {words.status(booking.status)}
          </Text>
          <Text variant="small" tone="muted">
            {words.when(booking, now)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <Row gap="xs" aria-hidden>
        {STAGES.map((stage, index) => (
          <View key={stage} style={[styles.segment, index <= reached && styles.reached]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, padding: space.md },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colour.hairline },
  reached: { backgroundColor: colour.leaf },
});

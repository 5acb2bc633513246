import { outlineOf } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '@/api';
import { useWords } from '@/i18n';
import { Column, Detail, Row, Text } from '@/ui';
import { FieldOutline } from '@/ui/field-outline';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { placeName } from './place-name';

interface BookingSummaryProps {
  booking: Booking;
  /** Shows a field's own shape, large, in place of the machine. */
  outlined?: boolean;
}

/** What was booked, where and when. */
export function BookingSummary({ booking, outlined }: BookingSummaryProps): ReactNode {
  const words = useWords();
  const now = useServerNow();
  const { machineType, fieldPolygon, quantity, unit } = booking;
  const place = placeName(booking);
  return (
    <Row top gap="md">
      {outlined && fieldPolygon ? (
        <FieldOutline outline={outlineOf(fieldPolygon.coordinates[0])} size={96} />
      ) : (
        <MachineDrawing machineType={machineType} size={56} />
      )}
      <Column grow>
        <Row wrap style={styles.title}>
          <Text variant="strong">{words.machine(machineType)}</Text>
          <Text>{words.quantity(quantity, unit)}</Text>
        </Row>
        <Detail text={place} />
        <Text variant="small" tone="muted">
          {words.when(booking, now)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { rowGap: 0 } });

import { outlineOf } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { useWords } from '@/i18n';
import { Column, Row, Text } from '@/ui';
import { FieldOutline } from '@/ui/field-outline';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { placeName } from './place-name';

interface BookingSummaryProps {
  booking: Booking;
  pictureSize?: number;
}

/** What was booked, where and when. The picture is the field's own shape when there is one. */
export function BookingSummary({ booking, pictureSize = 56 }: BookingSummaryProps): ReactNode {
  const words = useWords();
  const now = useServerNow();
  const { machineType, fieldPolygon, quantity, unit } = booking;
  const place = placeName(booking);
  return (
    <Row top gap="md">
      {fieldPolygon ? (
        <FieldOutline outline={outlineOf(fieldPolygon.coordinates[0])} size={pictureSize} />
      ) : (
        <MachineDrawing machineType={machineType} size={pictureSize} />
      )}
      <Column grow>
        <Text variant="strong">
          {words.machine(machineType)} · {words.quantity(quantity, unit)}
        </Text>
        {place ? (
          <Text variant="small" tone="muted">
            {place}
          </Text>
        ) : null}
        <Text variant="small" tone="muted">
          {words.when(booking, now)}
        </Text>
      </Column>
    </Row>
  );
}

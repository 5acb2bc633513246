import { DURATIONS, SECOND } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '@/api';
import { BookingFrame } from '@/features/booking/booking-frame';
import { BookingSummary } from '@/features/booking/booking-summary';
import { CancelButton } from '@/features/booking/cancel-button';
import { useTranslation, useWords } from '@/i18n';
import { Card, Column, Text } from '@/ui';
import { FixedPrice } from '@/ui/fixed-price';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { ProgressRing } from '@/ui/progress-ring';

/** Only this redraws each second. */
function TimeLeft({ endsAt, children }: { endsAt: number; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const left = Math.min(Math.max(endsAt - useServerNow(SECOND), 0), DURATIONS.search);
  const seconds = Math.ceil(left / SECOND);
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <ProgressRing percent={(100 * left) / DURATIONS.search} size={148}>
      {children}
      <Text
        role="timer"
        aria-label={`${t('booking.searching.timeLeft')} ${clock}`}
        variant="section"
        maxFontSizeMultiplier={1.3}
        style={styles.clock}
      >
        {clock}
      </Text>
    </ProgressRing>
  );
}

export function Searching({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <BookingFrame booking={booking} footer={<CancelButton booking={booking} side="farmer" />}>
      <Column gap="xs" style={styles.middle}>
        <TimeLeft endsAt={Date.parse(booking.searchEndsAt)}>
          <MachineDrawing machineType={booking.machineType} size={76} disc={false} />
        </TimeLeft>
        <Text variant="section" heading centred>
          {words.status('searching')}
        </Text>
        <Text variant="small" tone="muted" centred>
          {t('booking.searching.message')}
        </Text>
      </Column>
      <Card>
        <FixedPrice price={booking} variant="line" />
        <BookingSummary booking={booking} />
      </Card>
    </BookingFrame>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center' },
  clock: { fontVariant: ['tabular-nums'] },
});

import { countCharacters, LIMITS } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { isRefusal } from '@/api';
import { BookingFrame } from '@/features/booking/booking-frame';
import { bookingsApi } from '@/features/booking/bookings-api';
import { refreshBooking } from '@/features/booking/bookings-store';
import { ReportSheet } from '@/features/booking/report-buttons';
import { useTranslation, useWords } from '@/i18n';
import { askForStoreReview } from '@/platform/store-review';
import { useAppDispatch } from '@/store';
import { Button, Card, Column, Note, Row, Text, TextField, toast } from '@/ui';
import { StarChoice } from './stars';

function AskedForMore({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<'yes' | 'no' | null>(null);
  if (booking.myReports.includes('asked_more_money'))
    return <Note>{t('booking.report.sent')}</Note>;
  if (answer === 'no') return null;
  return (
    <Card sunken>
      <Text variant="strong">{t('tracking.completion.askedMore', { total: booking.total })}</Text>
      <Row>
        <Button
          kind="outlined"
          compact
          grow
          label={t('common.no')}
          onPress={() => setAnswer('no')}
        />
        <Button
          kind="outlined"
          compact
          grow
          label={t('common.yes')}
          onPress={() => setAnswer('yes')}
        />
      </Row>
      {answer === 'yes' && (
        <ReportSheet booking={booking} kind="asked_more_money" onClose={() => setAnswer(null)} />
      )}
    </Card>
  );
}

export function RateDriver({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [rate, { isLoading }] = bookingsApi.useRateDriverMutation();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');

  const send = async (): Promise<void> => {
    const { error } = await rate({ bookingId: booking.id, stars, comment });
    // After a lost reply, the first try was the one that counted.
    if (error && !isRefusal(error, 'already_rated')) {
      toast.error(words.failure(error));
      return;
    }
    void dispatch(refreshBooking(booking.id));
    toast.success(t('tracking.completion.thanks'));
    router.dismissTo('/farmer');
    void askForStoreReview();
  };

  const footer = (
    <Button
      label={t('tracking.completion.send')}
      busy={isLoading}
      disabled={stars === 0 || countCharacters(comment) > LIMITS.textCharacters}
      onPress={() => void send()}
    />
  );
  return (
    <BookingFrame booking={booking} footer={footer}>
      <Column gap="xs">
        <Text variant="section" heading centred>
          {t('tracking.completion.rate')}
        </Text>
        <Text tone="muted" centred>
          {booking.driver?.name}
        </Text>
        <StarChoice stars={stars} onChoose={setStars} />
      </Column>
      <AskedForMore booking={booking} />
      <TextField
        multiline
        label={t('tracking.completion.comment')}
        hint={t('common.optional')}
        value={comment}
        onChangeText={setComment}
        maxCharacters={LIMITS.textCharacters}
      />
    </BookingFrame>
  );
}

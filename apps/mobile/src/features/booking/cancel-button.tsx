import { CANCEL_REASONS, countCharacters, LIMITS, mayTake, type Side } from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Button, ChoiceRow, Column, ConfirmSheet, TextField } from '@/ui';
import { bookingsApi } from './bookings-api';

interface CancelProps {
  booking: Booking;
  side: Side;
}

const OTHER = 'other';

function CancelSheet({ booking, side, onClose }: CancelProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [cancel, { isLoading, error }] = bookingsApi.useCancelBookingMutation();
  const [choice, setChoice] = useState<string>();
  const [typed, setTyped] = useState('');
  const reason = choice === OTHER ? typed.trim() : choice;
  const needsReason = booking.status !== 'searching';
  return (
    <ConfirmSheet
      visible
      danger
      title={t('booking.cancel.question')}
      confirmLabel={t('booking.cancel.confirm')}
      cancelLabel={t('common.no')}
      busy={isLoading}
      disabled={needsReason && (!reason || countCharacters(reason) > LIMITS.textCharacters)}
      error={error && words.failure(error)}
      onConfirm={() => void cancel({ id: booking.id, reason })}
      onClose={onClose}
    >
      {needsReason && (
        <Column gap="sm" role="radiogroup" aria-label={t('booking.cancel.reason')}>
          {([...CANCEL_REASONS[side], OTHER] as const).map((code) => (
            <ChoiceRow
              key={code}
              label={t(`booking.reason.${code}`)}
              selected={choice === code}
              onPress={() => setChoice(code)}
            />
          ))}
        </Column>
      )}
      {choice === OTHER && (
        <TextField
          autoFocus
          multiline
          label={t('booking.cancel.reason')}
          value={typed}
          onChangeText={setTyped}
          maxCharacters={LIMITS.textCharacters}
        />
      )}
    </ConfirmSheet>
  );
}

/** Cancel, with its reason, for as long as this side may. */
export function CancelButton({ booking, side }: CancelProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  if (!mayTake(booking.status, side, 'cancel')) return null;
  return (
    <>
      <Button kind="danger" label={t('booking.cancel.open')} onPress={() => setAsking(true)} />
      {isAsking && <CancelSheet booking={booking} side={side} onClose={() => setAsking(false)} />}
    </>
  );
}

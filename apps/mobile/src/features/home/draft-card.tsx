import { isLive } from '@farm/shared';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useKnownBookings, useUnsettledBooking } from '@/features/booking/use-bookings';
import {
  draftDiscarded,
  isMarked,
  useBook,
  useDraft,
  useQuoteOf,
  useRebooking,
} from '@/features/draft';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { ConfirmSheet, IconButton, Note } from '@/ui';
import { ShortcutCard } from './shortcut-card';

function RepeatCard(): ReactNode {
  const { t } = useTranslation();
  const { bookAgain } = useRebooking();
  const [latest] = useKnownBookings();
  const unsettled = useUnsettledBooking();
  if (!latest || isLive(latest.status) || latest === unsettled) return null;
  return (
    <ShortcutCard
      title={t('booking.bookAgain')}
      machineType={latest.machineType}
      measure={latest}
      onPress={() => bookAgain(latest)}
    />
  );
}

/** The way back into an unanswered Book or a half-made draft. With neither, it offers the last job. */
export function DraftCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useDraft();
  const { measure } = useQuoteOf(draft);
  const { unanswered } = useBook();
  const [isAsking, setAsking] = useState(false);

  if (unanswered) {
    const action = { label: t('common.continue'), onPress: () => router.navigate('/quote') };
    return <Note tone="danger" title={t('quote.unanswered.title')} action={action} />;
  }
  if (!isMarked(draft)) return <RepeatCard />;

  return (
    <ShortcutCard
      title={t('home.resume')}
      machineType={draft.machineType}
      measure={measure}
      onPress={() => router.navigate(measure ? '/quote' : '/mark')}
    >
      <IconButton icon={X} label={t('home.discard')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('home.discardAsk')}
        confirmLabel={t('home.discard')}
        onConfirm={() => {
          setAsking(false);
          dispatch(draftDiscarded());
        }}
        onClose={() => setAsking(false)}
      />
    </ShortcutCard>
  );
}
